import { useImperativeHandle, useMemo, type Ref } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useViewport } from '../../hooks/useViewport';
import { createCropLayout, getCropRectangle } from '../../logic/viewport/crop';
import type { ImageFile } from '../../services/Services';
import { photoColours } from '../../theme/tokens';
import type { Rectangle } from '../../types/geometry';
import { ViewportContent } from '../common/ViewportContent';

/** Less than the 8 to 10 pt after which the enclosing scroll view would claim a vertical drag. */
const MIN_DRAG_DISTANCE_PT = 0;

export interface CropHandle {
  /** Returns the framed square, in pixels of the image. */
  getCrop: () => Rectangle;
}

interface Props {
  ref: Ref<CropHandle>;
  image: ImageFile;
  isLocked: boolean;
}

/** Fills a square parent. */
export function CropView({ ref, image, isLocked }: Props) {
  const [size, handleLayout] = useMeasuredSize();
  const frameSide = size?.width ?? 1;
  const layout = useMemo(() => createCropLayout(image, frameSide), [image, frameSide]);
  const { viewport, viewportGesture } = useViewport(layout, MIN_DRAG_DISTANCE_PT);

  useImperativeHandle(ref, () => ({ getCrop: () => getCropRectangle(image, viewport.get(), layout) }));

  return (
    <GestureDetector gesture={viewportGesture}>
      <View
        accessible
        role="img"
        aria-label="Your photo, cropped to a square"
        collapsable={false}
        onLayout={handleLayout}
        style={[styles.frame, isLocked && styles.locked]}
      >
        <ViewportContent viewport={viewport} layout={layout}>
          {/* Android would otherwise decode the file at the view's size, which blurs when zoomed. */}
          <Image aria-hidden source={{ uri: image.uri }} resizeMethod="none" style={styles.image} />
        </ViewportContent>
        {!isLocked && (
          <View style={StyleSheet.absoluteFill}>
            <View style={[styles.guides, styles.verticalGuides]} />
            <View style={[styles.guides, styles.horizontalGuides]} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, backgroundColor: photoColours.matte },
  locked: { pointerEvents: 'none' },
  image: { flex: 1 },
  guides: { position: 'absolute', borderColor: photoColours.guide },
  verticalGuides: { top: 0, bottom: 0, left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
  horizontalGuides: { top: '33.3%', bottom: '33.3%', left: 0, right: 0, borderTopWidth: 1, borderBottomWidth: 1 },
});
