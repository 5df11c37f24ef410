import { createPicture, Picture, type SkTypeface } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { ViewportProps } from '../../../hooks/useViewport';
import { getNumberedRegions } from '../../../logic/drawing/numberedMode';
import { getPointsPerUnit } from '../../../logic/viewport/pageMetrics';
import { createNumberFont, createNumberLabels, drawNumbers } from '../../../rendering/drawNumbers';
import type { Fills } from '../../../types/drawing';
import type { Region } from '../../../types/lineArt';
import type { HexColour } from '../../../types/palette';

interface Props extends ViewportProps {
  regions: Region[];
  fills: Fills;
  colours: HexColour[];
  typeface: SkTypeface;
}

export function NumberLayer({ regions, fills, colours, typeface, viewport, layout }: Props) {
  const font = useMemo(() => createNumberFont(typeface), [typeface]);
  const labels = useMemo(
    () => createNumberLabels(getNumberedRegions(regions, fills, colours), fills),
    [regions, fills, colours],
  );
  const pointsPerUnit = useDerivedValue(() => getPointsPerUnit(layout, viewport.get().zoom));
  const picture = useDerivedValue(() =>
    createPicture((canvas) => drawNumbers(canvas, labels, font, pointsPerUnit.get())),
  );

  return <Picture picture={picture} />;
}
