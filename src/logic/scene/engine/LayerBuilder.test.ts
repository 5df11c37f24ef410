import { LayerBuilder } from './LayerBuilder';

const TRIANGLE = 'M0 0H100V100Z';

describe('LayerBuilder', () => {
  const builder = new LayerBuilder({ density: 0.5, weather: [] });

  it.each([
    [{ minDensity: 0.5 }, 1],
    [{ minDensity: 0.6 }, 0],
    [{ maxDensity: 0.5 }, 0],
    [{ maxDensity: 0.6 }, 1],
  ])('at density 0.5 turns a part with %j into %i layers', (limits, expectedCount) => {
    expect(builder.buildLayers([{ pathData: TRIANGLE, ...limits }])).toHaveLength(expectedCount);
  });

  it('passes the palette slot of a group to its parts', () => {
    const [layer] = builder.buildLayers([{ paletteSlot: 'gold', parts: [{ pathData: TRIANGLE }] }]);

    expect(layer.attributes.paletteSlot).toBe('gold');
  });
});
