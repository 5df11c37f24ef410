import murmurhash from 'murmurhash';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** A seeded source of random values. Its functions do not use `this`. */
export interface Random {
  /** Returns a number from `min` up to, but not including, `max`. */
  getNumber: (min: number, max: number) => number;
  /** Returns an integer from `min` to `max` inclusive. */
  getInteger: (min: number, max: number) => number;
  /** Returns true with the given probability, 0.5 by default. */
  getBoolean: (probability?: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns a copy of `items` in random order. */
  shuffleItems: <Item>(items: readonly Item[]) => Item[];
}

/** Returns an unsigned 32-bit hash of `text`, which must be ASCII. */
export function hashText(text: string, seed = 0): number {
  return murmurhash.v3(
    Uint8Array.from(text, (character) => character.charCodeAt(0)),
    seed,
  );
}

/** Sources with one `seed` and different `streamName`s are independent, so drawing from one does not shift another. */
export function createRandom(seed: number, streamName = ''): Random {
  // The generator's first outputs follow its seed closely; hashing and jumping decorrelate consecutive seeds.
  const generator = xoroshiro128plus(hashText(streamName, seed));
  generator.jump();

  return {
    getNumber: (min, max) => min + (max - min) * uniformFloat32(generator),
    getInteger: (min, max) => uniformInt(generator, min, max),
    getBoolean: (probability = 0.5) => uniformFloat32(generator) < probability,
    pickItem: (items) => items[uniformInt(generator, 0, items.length - 1)],
    shuffleItems: (items) => {
      const remainingItems = [...items];
      return items.map(() => remainingItems.splice(uniformInt(generator, 0, remainingItems.length - 1), 1)[0]);
    },
  };
}
