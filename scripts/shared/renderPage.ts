import sharp from 'sharp';

import { pageColours, pageStrokeWidths } from '../../src/theme/tokens';
import { PAGE_SIZE, type ColouringPage } from '../../src/types/lineArt';

/** `filled` paints each region with its suggested colour. */
export type PageStyle = 'outline' | 'filled';

export interface PageRenderOptions {
  style: PageStyle;
  sizePx?: number;
}

/** Renders one page as a square PNG. */
export function renderPage(page: ColouringPage, { style, sizePx = PAGE_SIZE }: PageRenderOptions): Promise<Buffer> {
  const { regions, detailPathD, solidPathD } = page.lineArt;
  const { canvasBackground, outlineColour } = pageColours;
  const fills = regions.map(
    (region) => `<path d="${region.pathD}" fill="${page.colours[region.suggestedColourIndex]}"/>`,
  );
  const outlines = regions.map((region) => `<path d="${region.pathD}"/>`);

  const svgText = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${PAGE_SIZE} ${PAGE_SIZE}">
    <rect width="${PAGE_SIZE}" height="${PAGE_SIZE}" fill="${canvasBackground}"/>
    <g fill-rule="evenodd">${style === 'filled' ? fills.join('') : ''}</g>
    <g fill="none" stroke="${outlineColour}" stroke-linecap="round" stroke-linejoin="round">
      <g stroke-width="${pageStrokeWidths.outline}">${outlines.join('')}</g>
      <path d="${detailPathD}" stroke-width="${pageStrokeWidths.detail}"/>
    </g>
    <path d="${solidPathD}" fill="${outlineColour}" fill-rule="evenodd"/>
  </svg>`;
  return sharp(Buffer.from(svgText)).png().toBuffer();
}
