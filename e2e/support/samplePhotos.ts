import sharp, { type Sharp } from 'sharp';

const PETAL_COUNT = 10;

function drawFlower(x: number, y: number, scale: number, petalColours: [string, string]): string {
  const petals = Array.from(
    { length: PETAL_COUNT },
    (_, index) =>
      `<ellipse cx="135" rx="92" ry="44" fill="${petalColours[index % 2]}" transform="rotate(${(360 * index) / PETAL_COUNT})"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M0 0q30 400 0 900" stroke="#2f6b3c" stroke-width="44" fill="none"/>
    ${petals.join('')}<circle r="72" fill="#5b3520"/></g>`;
}

const FLOWER_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1400" height="1000">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#6fb3ea"/><stop offset="1" stop-color="#cfe8fa"/></linearGradient>
  <rect width="1400" height="1000" fill="url(#sky)"/>
  <path d="M0 720q350-130 700-20t700-40v340H0z" fill="#8cc063"/>
  ${drawFlower(560, 380, 1.25, ['#ffd23f', '#f28f1c'])}${drawFlower(980, 620, 0.8, ['#ffd9e6', '#e0457b'])}</svg>`;

async function encodePhoto(image: Sharp) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

export function createFlowerPhoto() {
  return encodePhoto(sharp(Buffer.from(FLOWER_SVG)));
}

export function createBlankPhoto(sidePx: number) {
  return encodePhoto(sharp({ create: { width: sidePx, height: sidePx, channels: 3, background: '#c9c2b8' } }));
}
