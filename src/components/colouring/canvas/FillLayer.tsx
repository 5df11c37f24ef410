import { createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { getHighlightedRegions } from '../../../logic/drawing/numberedMode';
import { drawFills } from '../../../rendering/drawPage';
import type { PagePaths } from '../../../rendering/pagePaths';
import { pageColours } from '../../../theme/tokens';
import type { Fills } from '../../../types/drawing';
import type { Region } from '../../../types/lineArt';

interface Props {
  paths: PagePaths;
  regions: Region[];
  fills: Fills;
  highlightedColourIndex: number | null;
}

export function FillLayer({ paths, regions, fills, highlightedColourIndex }: Props) {
  const picture = useMemo(() => {
    const displayedFills = { ...fills };
    for (const region of getHighlightedRegions(regions, fills, highlightedColourIndex)) {
      displayedFills[region.index] = pageColours.numberHighlight;
    }
    return createPicture((canvas) => drawFills(canvas, paths, displayedFills));
  }, [paths, regions, fills, highlightedColourIndex]);

  return <Picture picture={picture} />;
}
