import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { getContentBounds, toSourcePoint, type ViewportLayout } from '../../logic/viewport/viewport';
import type { Point } from '../../types/geometry';
import { PAGE_SIZE } from '../../types/lineArt';
import { useStableCallback } from '../useStableCallback';
import { useViewport } from '../useViewport';

/** A touch that moves further than this is a drag rather than a tap. */
const TOUCH_SLOP_PT = 10;

/** Longer than the default of 500 ms, so that a slow, deliberate press still fills. */
const MAX_TAP_DURATION_MS = 1500;

/** Adds single-finger taps, reported in page units, to pinch and drag. A pinch or a drag is never a tap. */
export function useCanvasGesture(layout: ViewportLayout, onTap: (pagePoint: Point) => void) {
  const { viewport, viewportGesture } = useViewport(layout, TOUCH_SLOP_PT);
  const handleTap = useStableCallback(onTap);

  const gesture = useMemo(() => {
    const tap = Gesture.Tap()
      .maxDistance(TOUCH_SLOP_PT)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onTouchesDown((event, stateManager) => {
        if (event.numberOfTouches > 1) {
          stateManager.fail();
        }
      })
      .onEnd((event, isSuccessful) => {
        if (isSuccessful) {
          scheduleOnRN(handleTap, toSourcePoint(event, getContentBounds(viewport.get(), layout), PAGE_SIZE));
        }
      });
    return Gesture.Race(viewportGesture, tap);
  }, [handleTap, layout, viewport, viewportGesture]);

  return { viewport, gesture };
}
