import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ViewportProps } from '../../hooks/useViewport';
import { getContentBounds, INITIAL_VIEWPORT } from '../../logic/viewport/viewport';

interface Props extends ViewportProps {
  children: ReactNode;
}

/** A view with the bounds of the viewport's content. Its parent is the frame. */
export function ViewportContent({ viewport, layout, children }: Props) {
  const { x, y, width, height } = getContentBounds(INITIAL_VIEWPORT, layout);
  const animatedStyle = useAnimatedStyle(() => {
    const { zoom, offsetX, offsetY } = viewport.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: zoom }] };
  });

  return (
    <Animated.View style={[{ position: 'absolute', left: x, top: y, width, height }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
