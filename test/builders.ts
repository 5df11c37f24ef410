import type { CheckIn } from '../src/types/checkIn';
import type { Drawing, DrawingProgress } from '../src/types/drawing';
import { PAGE_SIZE, type LineArt, type Region } from '../src/types/lineArt';
import { PALETTE_SIZE, type Palette } from '../src/types/palette';

export const TEST_COLOURS = ['#FF0000', '#00FF00', '#0000FF', '#FFFF00', '#FF00FF', '#00FFFF', '#FF8000', '#800080'];

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  const localDate = overrides.localDate ?? '2027-01-08';
  return {
    id: 'check-in-1',
    createdAt: `${localDate}T12:00:00.000Z`,
    localDate,
    feelings: ['tired'],
    note: null,
    bodyAreas: ['head'],
    need: 'rest',
    ...overrides,
  };
}

export function buildPalette(overrides: Partial<Palette> = {}): Palette {
  return { id: 'palette-1', name: 'Test palette', colours: TEST_COLOURS, isSuggested: false, ...overrides };
}

type DrawingOverrides = Partial<Omit<Drawing, 'progress'>> & { progress?: Partial<DrawingProgress> };

/** Derives the check-in and palette ids from `id`, so drawings with different ids can share a store. */
export function buildDrawing({ progress, ...overrides }: DrawingOverrides = {}): Drawing {
  const { id = 'drawing-1', localDate = '2027-01-08', source = 'checkin' } = overrides;
  const suggestedPalette =
    overrides.suggestedPalette ?? buildPalette({ id: `${id}-palette`, name: 'Suggested', isSuggested: true });
  const hasCheckIn = source === 'checkin';
  return {
    id,
    source,
    createdAt: `${localDate}T12:00:00.000Z`,
    localDate,
    checkIn: hasCheckIn ? buildCheckIn({ id: `${id}-check-in`, localDate }) : null,
    seed: 1,
    sentence: hasCheckIn ? 'A little rest is a fine thing to ask for.' : null,
    suggestedPalette,
    progress: {
      fillState: { fills: {}, history: [], cursor: 0 },
      paletteId: suggestedPalette.id,
      customPalette: null,
      numberedMode: false,
      finishedAt: null,
      ...progress,
    },
    ...overrides,
  };
}

/** Returns a grid of rectangular regions named "Cell 0", "Cell 1" and so on, in row-major order. */
export function buildGridLineArt(columnCount = 5, rowCount = 5): LineArt {
  const width = PAGE_SIZE / columnCount;
  const height = PAGE_SIZE / rowCount;
  const regions = Array.from({ length: columnCount * rowCount }, (_, index): Region => {
    const left = (index % columnCount) * width;
    const top = Math.floor(index / columnCount) * height;
    return {
      index,
      pathD: `M${left} ${top}h${width}v${height}h${-width}z`,
      suggestedColourIndex: index % PALETTE_SIZE,
      labelPoint: { x: left + width / 2, y: top + height / 2 },
      inscribedRadius: Math.min(width, height) / 2,
      name: `Cell ${index}`,
    };
  });
  return { regions, detailPathD: '', solidPathD: '' };
}
