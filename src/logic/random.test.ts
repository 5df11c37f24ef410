import { range } from 'es-toolkit';

import { createRandom, hashText, type Random } from './random';

function drawIntegers({ getInteger }: Random): number[] {
  return range(8).map(() => getInteger(0, 999));
}

describe('hashText', () => {
  it('returns the MurmurHash3 value', () => {
    expect(hashText('hello')).toBe(613153351);
  });
});

describe('createRandom', () => {
  it('repeats its values for the same seed', () => {
    expect(drawIntegers(createRandom(7))).toEqual(drawIntegers(createRandom(7)));
  });

  it('gives other values for another stream name', () => {
    expect(drawIntegers(createRandom(7, 'first'))).not.toEqual(drawIntegers(createRandom(7, 'second')));
  });

  it('picks every item across a few consecutive seeds', () => {
    const pickedItems = range(24).map((seed) => createRandom(seed).pickItem(['a', 'b', 'c', 'd']));

    expect(new Set(pickedItems).size).toBe(4);
  });

  it('keeps every item when shuffling', () => {
    expect(createRandom(7).shuffleItems([1, 2, 3, 4]).sort()).toEqual([1, 2, 3, 4]);
  });
});
