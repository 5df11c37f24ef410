import { drawComposition } from './drawComposition';
import { generateScene, type SceneCheckIn } from './generateScene';

jest.mock('./drawComposition', () => {
  const actual = jest.requireActual<{ drawComposition: typeof drawComposition }>('./drawComposition');
  return { drawComposition: jest.fn(actual.drawComposition) };
});

const CHECK_IN: SceneCheckIn = { id: 'hello', feelings: ['tired'], bodyAreas: ['head'], need: 'rest' };
const DRAWING_ERROR = new Error('Clipper64.execute failed');

describe('generateScene, when drawing fails once', () => {
  beforeEach(() => {
    jest.mocked(drawComposition).mockImplementationOnce(() => {
      throw DRAWING_ERROR;
    });
  });

  it('returns a page', () => {
    expect(generateScene(CHECK_IN).lineArt.regions.length).toBeGreaterThanOrEqual(25);
  });

  it('returns the error for the caller to report', () => {
    expect(generateScene(CHECK_IN).recoveredErrors).toEqual([DRAWING_ERROR]);
  });
});
