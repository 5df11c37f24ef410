import { meanBy } from 'es-toolkit';

import { drawBackground, drawCat, drawPortrait, drawPuppy, drawRandomShapes } from '../../../../test/photo/drawnPhotos';
import { renderColourGrid } from '../../../../test/photo/grids';
import { getAngle, getDistance } from '../../geometry/point';

import { findSubjects, type Animal, type Person, type Subject } from './subjects';

async function findDrawnSubjects(svgElements: string): Promise<Subject[]> {
  return findSubjects(await renderColourGrid(svgElements));
}

async function findPerson(svgElements: string): Promise<Person> {
  return (await findDrawnSubjects(svgElements)).filter((subject) => subject.kind === 'person')[0];
}

async function findAnimal(svgElements: string): Promise<Animal> {
  return (await findDrawnSubjects(svgElements)).filter((subject) => subject.kind === 'animal')[0];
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

    expect(await findDrawnSubjects(drawBackground('#9CC5A1') + portraits.join(''))).toMatchObject([
      { kind: 'person' },
      { kind: 'person' },
    ]);
  });

  it('is outlined along the hairline and jaw', async () => {
    const { outline } = await findPerson(drawPortrait());

    const errors = outline.map(({ x, y }) => Math.abs(Math.hypot((x - 128) / 50, (y - 118) / 66) - 1));

    expect(Math.max(...errors)).toBeLessThan(0.05);
  });

  it('is not found in eyes and a nose without a mouth', async () => {
    expect(await findPerson(drawPortrait({ mouth: 'none' }))).toBeUndefined();
  });
});

describe('an animal', () => {
  it('is found by two eyes and a dark nose', async () => {
    const { nose } = await findAnimal(drawPuppy());

    expect(nose?.isDark).toBe(true);
    expect(nose && getDistance(nose, { x: 128, y: 144 })).toBeLessThan(3);
  });

  it('has no irises when its eyes are dark throughout', async () => {
    expect((await findAnimal(drawPuppy())).irises).toEqual([]);
  });

  it('has irises that follow the rim of each eye', async () => {
    const [leftIris] = (await findAnimal(drawCat())).irises;

    expect(Math.round(meanBy(leftIris, (point) => getDistance(point, { x: 78, y: 100 })))).toBe(22);
  });

  it('has no nose where the muzzle is as red as paint', async () => {
    expect((await findAnimal(drawCat('#FF2010'))).nose).toBeNull();
  });

  it('may have a pink nose', async () => {
    expect((await findAnimal(drawCat())).nose?.isDark).toBe(false);
  });
});

it.each([1, 2, 3, 4, 5, 6])('finds nobody among the random shapes of seed %i', async (seed) => {
  expect(await findDrawnSubjects(drawRandomShapes(seed, 150))).toEqual([]);
});
