import type { BodyArea } from '../types/checkIn';

export const BODY_AREA_LABELS: Record<BodyArea, string> = {
  head: 'Head',
  throat: 'Throat',
  chest: 'Chest',
  stomach: 'Stomach',
  hands: 'Hands',
  whole_body: 'Whole body',
  not_sure: 'Not sure',
};
