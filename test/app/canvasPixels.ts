import { Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { screen, within } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../src/types/lineArt';
import type { HexColour } from '../../src/types/palette';
import { buildGridLineArt } from '../builders';
import { listColours } from '../pixels';

const SAMPLE_SIDE = 100;

/** Replays the layers of the colouring canvas, and returns the colours around the centre of a grid cell. */
export function listCellColours(cellIndex: number): HexColour[] {
  const surface = Skia.Surface.Make(PAGE_SIZE, PAGE_SIZE);
  if (surface === null) {
    throw new Error(`Skia.Surface.Make returned null for side ${PAGE_SIZE}`);
  }
  for (const layer of within(screen.getByTestId('colouring-canvas')).UNSAFE_getAllByType(Picture)) {
    const picture = layer.props.picture as SkPicture | { value: SkPicture };
    surface.getCanvas().drawPicture('value' in picture ? picture.value : picture);
  }

  const { x, y } = buildGridLineArt().regions[cellIndex].labelPoint;
  const area = { x: x - SAMPLE_SIDE / 2, y: y - SAMPLE_SIDE / 2, width: SAMPLE_SIDE, height: SAMPLE_SIDE };
  return listColours(surface.makeImageSnapshot(), area);
}
