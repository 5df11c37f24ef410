import fc from 'fast-check';
import tinycolor from 'tinycolor2';

import { getLegibleTextColour } from './textColour';

it('has a 4.5:1 contrast on any background', () => {
  fc.assert(
    fc.property(fc.record({ r: fc.nat(255), g: fc.nat(255), b: fc.nat(255) }), (channels) => {
      const background = tinycolor({ ...channels }).toHexString();

      expect(tinycolor.readability(getLegibleTextColour(background), background)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 500 },
  );
});
