import { Circle, Group, Path, type SkPath } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { Easing, ReduceMotion, useDerivedValue, useReducedMotion } from 'react-native-reanimated';

import type { FillAnimation } from '../../../hooks/colouring/useFillAnimations';
import { useMountProgress } from '../../../hooks/useMountProgress';
import { durationsMs, pageColours } from '../../../theme/tokens';
import type { Point } from '../../../types/geometry';
import type { HexColour } from '../../../types/palette';

const TIMING = { duration: durationsMs.fill, easing: Easing.out(Easing.quad), reduceMotion: ReduceMotion.Never };

interface Props {
  animation: FillAnimation;
  path: SkPath;
  /** Differs from the operation's colour when the fill is undone or replaced during the animation. */
  currentFill: HexColour | undefined;
  onEnd: (animationId: number) => void;
}

function getCoveringRadius(path: SkPath, centre: Point): number {
  const { x, y, width, height } = path.getBounds();
  return Math.hypot(Math.max(centre.x - x, x + width - centre.x), Math.max(centre.y - y, y + height - centre.y));
}

/** Spreads a region's new colour over its previous one from the tapped point. Under Reduce Motion it fades in. */
export function FillAnimationLayer({ animation: { id, operation, origin }, path, currentFill, onEnd }: Props) {
  const isMotionReduced = useReducedMotion();
  const progress = useMountProgress(TIMING);
  const finalRadius = getCoveringRadius(path, origin);
  const radius = useDerivedValue(() => finalRadius * (isMotionReduced ? 1 : progress.get()));

  useEffect(() => {
    const timer = setTimeout(() => onEnd(id), TIMING.duration);
    return () => clearTimeout(timer);
  }, [id, onEnd]);

  return (
    <Group clip={path}>
      <Path path={path} color={operation.from ?? pageColours.canvasBackground} />
      <Circle
        cx={origin.x}
        cy={origin.y}
        r={radius}
        color={currentFill ?? pageColours.canvasBackground}
        opacity={isMotionReduced ? progress : 1}
      />
    </Group>
  );
}
