import { range } from 'es-toolkit';
import sharp from 'sharp';

import { createRandom } from '../../src/logic/random';

/** Drawn photos are SVG elements on a square of this size, so that one unit is one cell of the conversion grid. */
const VIEW_SIZE = 256;

/** Returns RGBA pixels. A slight blur stands in for a lens. */
export function renderPhoto(svgElements: string, sizePx = VIEW_SIZE): Promise<Buffer> {
  const svgText = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${VIEW_SIZE} ${VIEW_SIZE}">${svgElements}</svg>`;
  return sharp(Buffer.from(svgText))
    .blur((0.6 * sizePx) / VIEW_SIZE)
    .ensureAlpha()
    .raw()
    .toBuffer();
}

/** Returns a copy of opaque RGBA pixels with uniform noise of up to `amplitude` in each colour channel. */
export function addNoise(rgbaPixels: Uint8Array, amplitude: number, seed = 1): Uint8Array {
  const { getNumber } = createRandom(seed);
  const noisyPixels = Uint8ClampedArray.from(rgbaPixels, (value, offset) =>
    offset % 4 === 3 ? value : value + getNumber(-amplitude, amplitude),
  );
  return new Uint8Array(noisyPixels.buffer);
}

export function drawBackground(colour: string): string {
  return `<rect width="${VIEW_SIZE}" height="${VIEW_SIZE}" fill="${colour}"/>`;
}

/** Twelve separate discs of radius 20, in four colours, on no background. */
export function drawDiscs(): string {
  const colours = ['#D7263D', '#1B6CA8', '#2E933C', '#F49D37'];
  return range(12)
    .map(
      (index) =>
        `<circle cx="${38 + 60 * (index % 4)}" cy="${58 + 70 * Math.floor(index / 4)}" r="20" fill="${colours[index % 4]}"/>`,
    )
    .join('');
}

/** Overlapping ellipses and bars of random colour, some of them very thin. */
export function drawRandomShapes(seed: number, shapeCount: number): string {
  const { getBoolean, getInteger } = createRandom(seed);
  const pickColour = () => `rgb(${getInteger(0, 255)},${getInteger(0, 255)},${getInteger(0, 255)})`;
  const maxSize = Math.ceil(400 / Math.sqrt(shapeCount));
  const shapes = range(shapeCount).map(() => {
    const [width, height] = [getInteger(1, maxSize), getInteger(1, maxSize)];
    const shape = getBoolean()
      ? `ellipse rx="${width}" ry="${height}"`
      : `rect width="${3 * width}" height="${height / 2}"`;
    const placement = `translate(${getInteger(0, VIEW_SIZE)} ${getInteger(0, VIEW_SIZE)}) rotate(${getInteger(0, 359)})`;
    return `<${shape} transform="${placement}" fill="${pickColour()}"/>`;
  });
  return drawBackground(pickColour()) + shapes.join('');
}

const MOUTHS = {
  closed: '<path d="M108 148Q128 160 148 148" fill="none" stroke="#2A0A0A" stroke-width="3.5"/>',
  open: '<path d="M106 146Q128 152 150 146Q128 174 106 146Z" fill="#F4F0E8" stroke="#2A0A0A" stroke-width="3"/>',
  none: '',
};

interface PortraitOptions {
  skinColour?: string;
  mouth?: keyof typeof MOUTHS;
}

/** The eyes are at (105, 103) and (151, 103), and the face is an ellipse about (128, 118) with radii 50 and 66. */
export function drawPortrait({ skinColour = '#E3AE8E', mouth = 'closed' }: PortraitOptions = {}): string {
  const eyes = [105, 151].map(
    (x) => `<ellipse cx="${x}" cy="103" rx="10" ry="4" fill="#E8E4DC" stroke="#140C08" stroke-width="2"/>
      <circle cx="${x}" cy="103" r="4" fill="#140C08"/>
      <path d="M${x - 12} 90q12-6 24 0" fill="none" stroke="#140C08" stroke-width="3" opacity=".6"/>`,
  );
  const stripes = range(8).map(
    (index) => `<rect x="${32 * index}" y="205" width="32" height="51" fill="${index % 2 ? '#F2E8CF' : '#2A6F97'}"/>`,
  );
  return `${drawBackground('#9CC5A1')}${stripes.join('')}
    <ellipse cx="128" cy="105" rx="68" ry="80" fill="#120C0A"/>
    <ellipse cx="128" cy="118" rx="50" ry="66" fill="${skinColour}"/>${eyes.join('')}
    <path d="M118 131q10 5 20 0" fill="none" stroke="#140C08" stroke-width="3" opacity=".7"/>${MOUTHS[mouth]}`;
}

/** The eyes are at (100, 100) and (156, 100), and the nose is at (128, 144). */
export function drawPuppy(): string {
  return `${drawBackground('#4E8F45')}<circle cx="128" cy="122" r="82" fill="#E0C394"/>
    <circle cx="100" cy="100" r="6" fill="#120C08"/><circle cx="156" cy="100" r="6" fill="#120C08"/>
    <ellipse cx="128" cy="144" rx="14" ry="11" fill="#161212"/>`;
}

/** The irises, of radius 22, are at (78, 100) and (178, 100), and the nose is at (128, 180). */
export function drawCat(): string {
  const eyes = [78, 178].map(
    (x) => `<circle cx="${x}" cy="100" r="22" fill="#9DA84A" stroke="#1A120C" stroke-width="4"/>
      <ellipse cx="${x}" cy="100" rx="8" ry="12" fill="#0C0C0C"/>`,
  );
  return `${drawBackground('#A98860')}${eyes.join('')}<path d="M110 170H146L128 196Z" fill="#C07F78"/>`;
}
