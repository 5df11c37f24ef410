import { createPicture, Picture } from '@shopify/react-native-skia';
import { Easing, useDerivedValue } from 'react-native-reanimated';

import { useMountProgress } from '../../../hooks/useMountProgress';
import type { ViewportProps } from '../../../hooks/useViewport';
import { getOutlineWidthPt, getPointsPerUnit } from '../../../logic/viewport/pageMetrics';
import { drawLines } from '../../../rendering/drawPage';
import type { PagePaths } from '../../../rendering/pagePaths';

const REVEAL_TIMING = { duration: 1100, easing: Easing.in(Easing.cubic) };

interface Props extends ViewportProps {
  paths: PagePaths;
  shouldReveal: boolean;
}

export function LineLayer({ paths, viewport, layout, shouldReveal }: Props) {
  const revealProgress = useMountProgress(REVEAL_TIMING, shouldReveal);
  // The picture depends on the zoom alone, so that panning does not record it again.
  const zoom = useDerivedValue(() => viewport.get().zoom);

  const picture = useDerivedValue(() => {
    const lineStyle = {
      outlineWidth: getOutlineWidthPt(zoom.get()) / getPointsPerUnit(layout, zoom.get()),
      revealProgress: revealProgress.get(),
    };
    return createPicture((canvas) => drawLines(canvas, paths, lineStyle));
  });

  return <Picture picture={picture} />;
}
