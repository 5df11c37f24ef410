/**
 * Usage: npm run generate:icons
 *
 * Composes the SVG layers in assets/source into the PNG files that app.json names.
 */
import path from 'node:path';

import sharp from 'sharp';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const ICON_SIZE_PX = 1024;

/** A launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_VISIBLE_FRACTION = 72 / 108;

/** Keeps the mascot inside the 66 dp circle that no launcher mask clips. */
const ADAPTIVE_MASCOT_SCALE = 0.59;

interface Layer {
  sourceName: string;
  /** The side of the layer as a fraction of the side of the icon. Layers are centred. */
  scale: number;
}

interface Icon {
  outputName: string;
  layers: Layer[];
  /** Flattens the icon onto black and removes the alpha channel, which the App Store rejects. */
  isOpaque?: boolean;
}

const ICONS: Icon[] = [
  {
    outputName: 'icon',
    layers: [
      { sourceName: 'colour-wheel', scale: 1 / ADAPTIVE_VISIBLE_FRACTION },
      { sourceName: 'mascot', scale: 1 },
    ],
    isOpaque: true,
  },
  { outputName: 'mascot', layers: [{ sourceName: 'mascot', scale: 1 }] },
  { outputName: 'icon-tinted', layers: [{ sourceName: 'silhouette', scale: 1 }], isOpaque: true },
  { outputName: 'adaptive-background', layers: [{ sourceName: 'colour-wheel', scale: 1 }], isOpaque: true },
  { outputName: 'adaptive-foreground', layers: [{ sourceName: 'mascot', scale: ADAPTIVE_MASCOT_SCALE }] },
  { outputName: 'adaptive-monochrome', layers: [{ sourceName: 'silhouette', scale: ADAPTIVE_MASCOT_SCALE }] },
];

function renderLayer({ sourceName, scale }: Layer): Promise<Buffer> {
  const layerSize = Math.round(ICON_SIZE_PX * scale);
  const visibleSize = Math.min(layerSize, ICON_SIZE_PX);
  const offset = Math.floor((layerSize - visibleSize) / 2);
  return sharp(path.join(ASSETS_DIRECTORY, 'source', `${sourceName}.svg`))
    .resize(layerSize, layerSize)
    .extract({ left: offset, top: offset, width: visibleSize, height: visibleSize })
    .png()
    .toBuffer();
}

async function writeIcon({ outputName, layers, isOpaque = false }: Icon): Promise<void> {
  const layerImages = await Promise.all(layers.map(renderLayer));
  const composedImage = await sharp({
    create: { width: ICON_SIZE_PX, height: ICON_SIZE_PX, channels: 4, background: 'transparent' },
  })
    .composite(layerImages.map((input) => ({ input })))
    .png()
    .toBuffer();

  // Within one pipeline sharp flattens before it composites, so flattening needs a second one.
  const outputPath = path.join(ASSETS_DIRECTORY, 'generated', `${outputName}.png`);
  await sharp(composedImage).flatten(isOpaque).toFile(outputPath);
  console.log(`Wrote ${path.relative('.', outputPath)}`);
}

void Promise.all(ICONS.map(writeIcon));
