import { drawBackground, drawCat, drawPortrait, drawPuppy, drawRandomShapes } from '../../../../test/photo/drawnPhotos';
import { renderColourGrid } from '../../../../test/photo/grids';
import { getAngle, getDistance } from '../../geometry/point';
import { createToneTables } from '../analysis/toneTables';

import { findPeople, type Person } from './people';

async function findDrawnPeople(svgElements: string): Promise<Person[]> {
  return findPeople(createToneTables(await renderColourGrid(svgElements)));
}

async function findPerson(svgElements: string): Promise<Person> {
  return (await findDrawnPeople(svgElements))[0];
}

describe('a person', () => {
  it.each(['#F6D7C3', '#C68863', '#8D5524', '#4A2C1D'])(
    'is found at the eyes with skin of colour %s',
    async (skinColour) => {
      const { face } = await findPerson(drawPortrait({ skinColour }));

      expect(getDistance(face.leftEye, { x: 105, y: 103 })).toBeLessThan(3);
      expect(getDistance(face.rightEye, { x: 151, y: 103 })).toBeLessThan(3);
    },
  );

  it('is found with the head tilted', async () => {
    const { face } = await findPerson(
      `${drawBackground('#9CC5A1')}<g transform="rotate(12 128 118)">${drawPortrait()}</g>`,
    );

    expect(Math.abs(getAngle(face.leftEye, face.rightEye) - 12)).toBeLessThan(3);
  });

  it('is found beside another', async () => {
    const portraits = [0, 115].map((x) => `<g transform="translate(${x} 40) scale(.55)">${drawPortrait()}</g>`);

    expect(await findDrawnPeople(drawBackground('#9CC5A1') + portraits.join(''))).toHaveLength(2);
  });

  it('is outlined along the hairline and jaw', async () => {
    const { outline } = await findPerson(drawPortrait());

    const errors = outline.map(({ x, y }) => Math.abs(Math.hypot((x - 128) / 50, (y - 118) / 66) - 1));

    expect(Math.max(...errors)).toBeLessThan(0.05);
  });

  it('is not found when the lower face has another colour, as a muzzle does', async () => {
    const muzzle = '<rect x="78" y="137" width="100" height="50" fill="#E0F0FF" opacity=".6"/>';

    expect(await findPerson(drawPortrait({ skinColour: '#8D5524' }) + muzzle)).toBeUndefined();
  });

  it('is not found in eyes and a nose without a mouth', async () => {
    expect(await findPerson(drawPortrait({ mouth: 'none' }))).toBeUndefined();
  });
});

it.each([
  ['dog', drawPuppy()],
  ['cat', drawCat()],
])('does not take a %s for a person', async (_name, svgElements) => {
  expect(await findDrawnPeople(svgElements)).toEqual([]);
});

it.each([1, 2, 3, 4, 5, 6])('finds nobody among the random shapes of seed %i', async (seed) => {
  expect(await findDrawnPeople(drawRandomShapes(seed, 150))).toEqual([]);
});
