// Draws every picture in assets/ from mark.svg. Run it with `npx tsx apps/mobile/scripts/drawIcons.mts`.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

interface Picture {
  readonly name: string;
  readonly size: number;
  /** The mark's width as a share of the picture's. */
  readonly markShare: number;
  /** The corner radius of the blue ground, in percent. Without it the ground is transparent. */
  readonly cornerPercent?: number;
}

const PICTURES: readonly Picture[] = [
  { name: 'icon', size: 1024, markShare: 0.6, cornerPercent: 0 },
  { name: 'logo', size: 512, markShare: 0.6, cornerPercent: 22 },
  { name: 'favicon', size: 96, markShare: 0.7, cornerPercent: 22 },
  // Android launchers crop an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', size: 1024, markShare: 0.41 },
  { name: 'notification-icon', size: 96, markShare: 0.9 },
];

const VECTOR_DENSITY = 1000;

function assetPath(name: string): string {
  return fileURLToPath(new URL(`../assets/${name}`, import.meta.url));
}

function ground({ size, cornerPercent }: Picture): Buffer {
  const fill = cornerPercent === undefined ? 'none' : 'url(#blue)';
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      <linearGradient id="blue" x2="1" y2="1">
        <stop stop-color="#3A7DB6" /><stop offset="1" stop-color="#1F5685" />
      </linearGradient>
      <rect width="100" height="100" rx="${cornerPercent ?? 0}" fill="${fill}" />
    </svg>`);
}

async function draw(picture: Picture): Promise<void> {
  const mark = await sharp(assetPath('mark.svg'), { density: VECTOR_DENSITY })
    .resize(Math.round(picture.size * picture.markShare))
    .toBuffer();
  await sharp(ground(picture))
    .composite([{ input: mark }])
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(assetPath(`${picture.name}.png`));
}

await Promise.all(PICTURES.map(draw));
