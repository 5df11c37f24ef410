import { NEED_LABELS } from '../../data/needs';
import type { LocalDate } from '../../types/checkIn';
import type { Drawing, DrawingSummary } from '../../types/drawing';
import type { Region } from '../../types/lineArt';
import type { HexColour } from '../../types/palette';
import { getColourName } from '../colour/colourName';
import { formatFullDate } from '../journal/dates';

import { getSwatchNumber } from './numberedMode';

export function getDrawingTitle({ source, checkIn }: Pick<Drawing, 'source' | 'checkIn'>): string {
  if (source === 'photo') {
    return 'From a photo';
  }
  return checkIn ? NEED_LABELS[checkIn.need] : 'Check-in';
}

/** Returns, for example, "Rest, Friday 8 January". */
export function describeDrawing(summary: DrawingSummary, today: LocalDate): string {
  return `${getDrawingTitle(summary)}, ${formatFullDate(summary.localDate, today)}`;
}

export function describeFill(region: Region, fill: HexColour | null): string {
  return `${region.name}, ${fill ? getColourName(fill) : 'not coloured'}`;
}

/** Returns, for example, "Moon, not coloured, number 3". */
export function describeRegion(region: Region, fill: HexColour | null): string {
  return `${describeFill(region, fill)}, number ${getSwatchNumber(region.suggestedColourIndex)}`;
}
