import type { Need } from '../types/checkIn';

export const NEED_LABELS: Record<Need, string> = {
  rest: 'Rest',
  comfort: 'Comfort',
  space: 'Space',
  energy: 'Energy',
  connection: 'Connection',
  clarity: 'Clarity',
};
