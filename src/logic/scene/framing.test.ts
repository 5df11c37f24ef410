import type { BodyArea } from '../../types/checkIn';

import { PAGE_BOUNDS } from './engine/page';
import { fitSubject, getOpenBounds, type SubjectFit } from './framing';

const FIT: SubjectFit = { bounds: { left: -300, top: -200, right: 300, bottom: 200 }, maxScale: 1.5 };

function createContext(...bodyAreas: BodyArea[]) {
  return { bodyAreas, frame: PAGE_BOUNDS, focus: { x: 500, y: 450, scale: 1 } };
}

describe('getOpenBounds', () => {
  it('takes the largest margin on each side', () => {
    expect(getOpenBounds(createContext('throat', 'hands'))).toEqual({ left: 200, top: 200, right: 800, bottom: 1000 });
  });

  it('has smaller margins on a crowded page', () => {
    expect(getOpenBounds(createContext('head', 'hands', 'stomach'))).toEqual({
      left: 150,
      top: 120,
      right: 850,
      bottom: 840,
    });
  });
});

describe('fitSubject', () => {
  it('enlarges a subject no further than maxScale', () => {
    expect(fitSubject(createContext('stomach'), FIT).scale).toBe(1.5);
  });

  it('limits a subject to the width between the side ornaments', () => {
    expect(fitSubject(createContext('hands'), FIT).scale).toBe(1);
  });

  it('moves a subject below the canopy', () => {
    expect(fitSubject(createContext('head'), FIT).y).toBe(490);
  });

  it('moves a subject towards its target as far as groundDepth allows', () => {
    expect(fitSubject(createContext('hands'), { ...FIT, groundDepth: 100, target: { x: 500, y: 1000 } }).y).toBe(700);
  });

  it('centres a subject that is too wide at minScaleForWidth', () => {
    expect(fitSubject(createContext('hands'), { ...FIT, minScaleForWidth: 1.2, target: { x: 0, y: 0 } }).x).toBe(500);
  });

  it('keeps an overflowing subject inside the frame', () => {
    expect(fitSubject(createContext('not_sure'), { ...FIT, minScaleForWidth: 1.5 }).x).toBe(506);
  });

  it('lets a subject that is too tall at minScale overflow downwards', () => {
    expect(fitSubject(createContext('head'), { ...FIT, minScale: 1, groundDepth: 600 }).y).toBe(390);
  });

  it('applies haloPlacement in the coordinates of the focus', () => {
    const haloPlacement = { x: -20, y: 10, scale: 0.8 };

    expect(fitSubject(createContext('chest'), { ...FIT, haloPlacement })).toEqual({ x: 480, y: 460, scale: 0.8 });
  });
});
