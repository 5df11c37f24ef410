import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useDerivedValue } from 'react-native-reanimated';

import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useMountProgress } from '../../hooks/useMountProgress';
import { getDrawingTitle } from '../../logic/drawing/descriptions';
import { getFillOrder } from '../../logic/drawing/fillHistory';
import { drawPage } from '../../rendering/drawPage';
import { framedPageInset } from '../../theme/tokens';
import type { Fills } from '../../types/drawing';
import { PAGE_SIZE } from '../../types/lineArt';
import type { LoadedDrawing } from '../../workflows/loadDrawing';

import { PageFrame } from './PageFrame';

const REPLAY_TIMING = { duration: 1800, easing: Easing.in(Easing.quad) };

interface Props {
  loadedDrawing: LoadedDrawing;
  /** Applies the fills one by one, in the order in which they were made. */
  shouldReplay?: boolean;
}

/** The drawing at full detail, without interaction. */
export function PagePreview({ loadedDrawing: { drawing, paths }, shouldReplay = false }: Props) {
  const [size, handleLayout] = useMeasuredSize();
  const scale = (size?.width ?? 0) / (PAGE_SIZE - 2 * framedPageInset);

  const { fillState } = drawing.progress;
  const { fills } = fillState;
  const fillOrder = useMemo(() => getFillOrder(fillState), [fillState]);
  const replayProgress = useMountProgress(REPLAY_TIMING, shouldReplay);
  const visibleFillCount = useDerivedValue(() => Math.round(replayProgress.get() * fillOrder.length));

  const picture = useDerivedValue(() => {
    const visibleFills: Fills = {};
    for (const regionIndex of fillOrder.slice(0, visibleFillCount.get())) {
      visibleFills[regionIndex] = fills[regionIndex];
    }
    return createPicture((canvas) => {
      canvas.scale(scale, scale);
      canvas.translate(-framedPageInset, -framedPageInset);
      drawPage(canvas, paths, visibleFills);
    });
  });

  return (
    <PageFrame accessible role="img" aria-label={`Your picture: ${getDrawingTitle(drawing)}`}>
      <View onLayout={handleLayout} style={styles.fill}>
        {size && (
          <Canvas style={size}>
            <Picture picture={picture} />
          </Canvas>
        )}
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
