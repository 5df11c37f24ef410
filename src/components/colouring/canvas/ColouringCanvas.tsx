import { Canvas } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useCanvasGesture } from '../../../hooks/colouring/useCanvasGesture';
import type { Colouring } from '../../../hooks/colouring/useColouring';
import { useFillAnimations } from '../../../hooks/colouring/useFillAnimations';
import { useRuntime } from '../../../hooks/useRuntime';
import { MAX_ZOOM, type ViewportLayout } from '../../../logic/viewport/viewport';
import { findRegionIndex } from '../../../rendering/hitTest';
import type { Point, Size } from '../../../types/geometry';
import type { LoadedDrawing } from '../../../workflows/loadDrawing';
import { ViewportContent } from '../../common/ViewportContent';

import { CanvasOverlay } from './CanvasOverlay';
import { FillAnimationLayer } from './FillAnimationLayer';
import { FillLayer } from './FillLayer';
import { LineLayer } from './LineLayer';
import { NumberLayer } from './NumberLayer';
import { PageTransform } from './PageTransform';
import { RegionControls } from './RegionControls';

interface Props {
  size: Size;
  loadedDrawing: LoadedDrawing;
  colouring: Colouring;
  shouldRevealLines: boolean;
}

export function ColouringCanvas({ size: { width, height }, loadedDrawing, colouring, shouldRevealLines }: Props) {
  const { drawing, regions, paths } = loadedDrawing;
  const { fills, history } = drawing.progress.fillState;
  const { typeface } = useRuntime();
  const { animations, addAnimation, removeAnimation } = useFillAnimations();

  const layout = useMemo((): ViewportLayout => {
    const pageSide = Math.min(width, height);
    return { frame: { width, height }, content: { width: pageSide, height: pageSide }, maxZoom: MAX_ZOOM };
  }, [width, height]);

  function fillRegionFrom(regionIndex: number, origin: Point) {
    const operation = colouring.fillRegion(regionIndex);
    if (operation) {
      addAnimation(operation, origin);
    }
  }

  const { viewport, gesture } = useCanvasGesture(layout, (pagePoint) => {
    const regionIndex = findRegionIndex(paths.regionPaths, pagePoint);
    if (regionIndex !== null) {
      fillRegionFrom(regionIndex, pagePoint);
    }
  });

  const highlightedColourIndex = colouring.isNumbered && !colouring.isErasing ? colouring.swatchIndex : null;
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View testID="colouring-canvas" collapsable={false} style={styles.frame}>
          <Canvas style={layout.frame}>
            <PageTransform viewport={viewport} layout={layout}>
              <FillLayer
                paths={paths}
                regions={regions}
                fills={fills}
                highlightedColourIndex={highlightedColourIndex}
              />
              {animations.map((animation) => (
                <FillAnimationLayer
                  key={animation.id}
                  animation={animation}
                  path={paths.regionPaths[animation.operation.region]}
                  currentFill={fills[animation.operation.region]}
                  onEnd={removeAnimation}
                />
              ))}
              <LineLayer paths={paths} viewport={viewport} layout={layout} shouldReveal={shouldRevealLines} />
              {colouring.isNumbered && (
                <NumberLayer
                  regions={regions}
                  fills={fills}
                  colours={colouring.colours}
                  typeface={typeface}
                  viewport={viewport}
                  layout={layout}
                />
              )}
            </PageTransform>
          </Canvas>
          <ViewportContent viewport={viewport} layout={layout}>
            <RegionControls
              regions={regions}
              fills={fills}
              onActivate={(region) => fillRegionFrom(region.index, region.labelPoint)}
            />
          </ViewportContent>
        </View>
      </GestureDetector>
      <CanvasOverlay viewport={viewport} layout={layout} hasFilledRegion={history.length > 0} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
