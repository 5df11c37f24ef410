import { Group, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { ViewportProps } from '../../../hooks/useViewport';
import { getContentBounds } from '../../../logic/viewport/viewport';
import { pageColours, radii, sizes } from '../../../theme/tokens';
import { PAGE_SIZE } from '../../../types/lineArt';

interface Props extends ViewportProps {
  /** Skia elements in page units. */
  children: ReactNode;
}

/** Applies the viewport to its children, and gives the visible part of the page a rounded border. */
export function PageTransform({ viewport, layout, children }: Props) {
  const transform = useDerivedValue(() => {
    const { x, y, width } = getContentBounds(viewport.get(), layout);
    return [{ translateX: x }, { translateY: y }, { scale: width / PAGE_SIZE }];
  });

  const visibleArea = useDerivedValue(() => {
    const { x, y, width, height } = getContentBounds(viewport.get(), layout);
    const rect = {
      x: Math.max(x, 0),
      y: Math.max(y, 0),
      width: Math.min(width, layout.frame.width),
      height: Math.min(height, layout.frame.height),
    };
    return { rect, rx: radii.page, ry: radii.page };
  });

  return (
    <Group clip={visibleArea}>
      <Group transform={transform}>{children}</Group>
      {/* The clip removes the outer half of the stroke. */}
      <RoundedRect
        rect={visibleArea}
        style="stroke"
        strokeWidth={2 * sizes.borderWidth}
        color={pageColours.outlineColour}
      />
    </Group>
  );
}
