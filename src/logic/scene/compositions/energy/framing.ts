import type { BodyArea } from '../../../../types/checkIn';
import { SUBJECT_RADIUS, type Focus, type SceneContext } from '../../composition';

type FramingContext = Pick<SceneContext, 'focus' | 'bodyAreas'>;

export function hasAnyArea({ bodyAreas }: FramingContext, ...areas: BodyArea[]): boolean {
  return areas.some((area) => bodyAreas.includes(area));
}

/** Returns true when no ornament lies above the subject. */
export function isSkyOpen(context: FramingContext): boolean {
  return !hasAnyArea(context, 'head', 'throat', 'chest', 'whole_body');
}

/** Scales the focus by `factor`, away from an ornament above or below it. A focus that ornaments enclose is unchanged. */
export function enlargeFocus(context: FramingContext, factor: number): Focus {
  const { focus } = context;
  const hasOrnamentAbove = hasAnyArea(context, 'head', 'throat');
  const hasOrnamentBelow = hasAnyArea(context, 'stomach');
  if (hasAnyArea(context, 'chest', 'whole_body') || (hasOrnamentAbove && hasOrnamentBelow)) {
    return focus;
  }
  const scale = focus.scale * factor;
  const direction = Number(hasOrnamentAbove) - Number(hasOrnamentBelow);
  return { x: focus.x, y: focus.y + direction * SUBJECT_RADIUS * (scale - focus.scale), scale };
}
