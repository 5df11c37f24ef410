import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import {
  INITIAL_VIEWPORT,
  panViewport,
  zoomViewport,
  type Viewport,
  type ViewportLayout,
} from '../logic/viewport/viewport';

export interface ViewportProps {
  viewport: SharedValue<Viewport>;
  layout: ViewportLayout;
}

/** Pinch and drag on the UI thread. `layout` must be memoised: a new layout resets the viewport. */
export function useViewport(layout: ViewportLayout, minDragDistancePt: number) {
  const viewport = useSharedValue(INITIAL_VIEWPORT);

  useEffect(() => {
    viewport.set(INITIAL_VIEWPORT);
  }, [layout, viewport]);

  const viewportGesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange((event) => {
      // When a finger lifts, the focal point jumps to the remaining finger.
      if (event.numberOfPointers >= 2) {
        viewport.set(zoomViewport(viewport.get(), layout, event.scaleChange, { x: event.focalX, y: event.focalY }));
      }
    });
    const pan = Gesture.Pan()
      .averageTouches(true)
      .minDistance(minDragDistancePt)
      .onChange((event) => {
        viewport.set(panViewport(viewport.get(), layout, { x: event.changeX, y: event.changeY }));
      });
    return Gesture.Simultaneous(pinch, pan);
  }, [layout, minDragDistancePt, viewport]);

  return { viewport, viewportGesture };
}
