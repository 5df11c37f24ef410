import { useCallback, useRef, useState } from 'react';

import type { FillOp } from '../../types/drawing';
import type { Point } from '../../types/geometry';

export interface FillAnimation {
  id: number;
  operation: FillOp;
  /** The tapped point, in page units. */
  origin: Point;
}

/** Tracks the fills that are still animating. They are only an overlay: the fill itself applies at once. */
export function useFillAnimations() {
  const [animations, setAnimations] = useState<FillAnimation[]>([]);
  const lastId = useRef(0);

  function addAnimation(operation: FillOp, origin: Point) {
    lastId.current += 1;
    const animation = { id: lastId.current, operation, origin };
    setAnimations((current) => [...current, animation]);
  }

  const removeAnimation = useCallback((id: number) => {
    setAnimations((current) => current.filter((animation) => animation.id !== id));
  }, []);

  return { animations, addAnimation, removeAnimation };
}
