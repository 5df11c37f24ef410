import { meanBy, range } from 'es-toolkit';
import sharp from 'sharp';

import { convertPixelsToLab, getDeltaE, getLabAt } from '../../src/logic/colour/lab';
import { CONVERSION_SIZE_PX } from '../../src/rendering/photo/convertPhoto';
import { PAGE_SIZE, type ColouringPage } from '../../src/types/lineArt';

async function decodeToLab(encodedImage: Uint8Array) {
  return convertPixelsToLab(await sharp(encodedImage).ensureAlpha().raw().toBuffer());
}

/** Returns the mean CIE76 difference between an opaque photo and the page filled by number, without its lines. */
export async function measureDeltaE(encodedPhoto: Uint8Array, { lineArt, colours }: ColouringPage): Promise<number> {
  const paths = lineArt.regions.map(
    (region) => `<path d="${region.pathD}" fill="${colours[region.suggestedColourIndex]}"/>`,
  );
  const svgText = `<svg xmlns="http://www.w3.org/2000/svg" width="${CONVERSION_SIZE_PX}" height="${CONVERSION_SIZE_PX}"
    viewBox="0 0 ${PAGE_SIZE} ${PAGE_SIZE}" shape-rendering="crispEdges" fill-rule="evenodd">${paths.join('')}</svg>`;

  const photo = await decodeToLab(encodedPhoto);
  const poster = await decodeToLab(Buffer.from(svgText));
  return meanBy(range(CONVERSION_SIZE_PX ** 2), (index) => getDeltaE(getLabAt(photo, index), getLabAt(poster, index)));
}
