import { range } from 'es-toolkit';

import { blendSlotColour, orderSlots } from './scenePalette';

describe('blendSlotColour', () => {
  it('returns the table colour for one kind', () => {
    expect(blendSlotColour(['tired'], 'deep')).toBe('#8172A8');
  });

  it('mixes three kinds in equal parts, in upper case', () => {
    expect(blendSlotColour(['calm', 'sad', 'tired'], 'deep')).toBe('#6B83A9');
  });
});

describe('orderSlots', () => {
  it('gives the largest regions their intended slots', () => {
    const slots = orderSlots([
      { area: 500, paletteSlot: 'deep', isSubject: false },
      { area: 100, paletteSlot: 'gold', isSubject: false },
    ]);

    expect(slots.slice(0, 2)).toEqual(['deep', 'gold']);
  });

  it('gives a contested slot to the subject rather than to a larger region', () => {
    const slots = orderSlots([
      { area: 300, paletteSlot: 'gold', isSubject: false },
      { area: 100, paletteSlot: 'gold', isSubject: true },
    ]);

    expect(slots[1]).toBe('gold');
  });

  it('uses every slot once', () => {
    expect(new Set(orderSlots(range(20).map(() => ({ area: 10, paletteSlot: 'sky', isSubject: false })))).size).toBe(8);
  });
});
