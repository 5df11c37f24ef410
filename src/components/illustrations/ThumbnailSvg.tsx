import { memo } from 'react';
import { Path } from 'react-native-svg';

import { mergePathsByFill } from '../../logic/drawing/mergePathsByFill';
import { framedPageInset, pageColours, pageStrokeWidths } from '../../theme/tokens';
import type { Fills } from '../../types/drawing';
import { PAGE_SIZE, type Thumbnail } from '../../types/lineArt';

import { OutlinedSvg } from './OutlinedSvg';

const VIEW_BOX = `${framedPageInset} ${framedPageInset} ${PAGE_SIZE - 2 * framedPageInset} ${PAGE_SIZE - 2 * framedPageInset}`;

interface Props {
  thumbnail: Thumbnail;
  fills?: Fills;
}

/** Covers its container. */
export const ThumbnailSvg = memo(function ThumbnailSvg({ thumbnail, fills = {} }: Props) {
  const pathsByFill = mergePathsByFill(thumbnail.regionPaths, fills, pageColours.canvasBackground);
  return (
    <OutlinedSvg width="100%" height="100%" viewBox={VIEW_BOX} strokeWidth={pageStrokeWidths.outline} isCropped>
      {[...pathsByFill].map(([fill, pathD], layerIndex) => (
        <Path key={layerIndex} d={pathD} fill={fill} fillRule="evenodd" />
      ))}
      <Path d={thumbnail.detailPathD} strokeWidth={pageStrokeWidths.detail} />
      <Path d={thumbnail.solidPathD} fill={pageColours.outlineColour} fillRule="evenodd" stroke="none" />
    </OutlinedSvg>
  );
});
