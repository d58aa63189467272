import { turning } from '../../src/ocr/frame';
import type { Point } from '../../src/ocr/grey';
import { resample } from '../../src/ocr/resample';
import { renderPage } from '../../src/pages/pdf/renderPage';
import { edit, type Raster, scaleFor, scaleSize, toRaster } from '../../src/pages/raster';
import { type Random, seededRandom } from '../layouts/random';

interface Shot {
  seed?: number;
  /** Clockwise. By default, a slight tilt. */
  degrees?: number;
  megapixels?: number;
  /** How far the right edge droops, as a share of the sheet's width. */
  curl?: number;
  /** How far the thirds of a sheet that was folded stand out of line, as a share of its width. */
  folds?: number;
  /** Photographed from a screen, whose pixels beat against the camera's. */
  moire?: boolean;
  /** In pixels. */
  blur?: number;
}

const DESK = { top: 4, bottom: 4, left: 4, right: 4, background: '#5f6a58' };

/** The sheet as a camera held askew sees it, with some desk around it. */
function aim(
  sheet: Raster,
  { degrees, megapixels, curl, folds }: Required<Omit<Shot, 'seed' | 'moire' | 'blur'>>,
  random: Random,
) {
  const angle = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const scene = {
    width: sheet.width * cos + sheet.height * sin,
    height: sheet.width * sin + sheet.height * cos,
  };
  const size = scaleSize(scene, scaleFor(scene, megapixels));
  const scale = 0.9 * scaleFor(scene, megapixels);
  const [yaw, pitch] = [random.between(-0.12, 0.12), random.between(-0.18, 0.18)];
  const { toPage: level } = turning(angle);
  const toPicture = (point: Point) => {
    const { x, y } = level({ x: (point.x - size.width / 2) / scale, y: (point.y - size.height / 2) / scale });
    const depth = 1 + (yaw * x) / sheet.width + (pitch * y) / sheet.height;
    const [across, down] = [x / depth / sheet.width + 0.5, y / depth / sheet.height + 0.5];
    const droop = curl * sheet.width * Math.max(0, across) ** 4 * (1.5 - down);
    const lift = folds * sheet.width * Math.abs(((3 * down + 4) % 2) - 1);
    return {
      x: across * sheet.width + lift * (across - 0.2),
      y: down * sheet.height - droop + lift * (across - 0.5),
    };
  };
  return resample(sheet, { ...size, scale, toPicture });
}

/** Light that fades across the picture, the hard shadow of the phone, and sensor noise. */
function light(photo: Raster, moire: boolean, random: Random): Raster {
  const { width, height, channels } = photo;
  const data = new Uint8ClampedArray(photo.data);
  const [edge, slant] = [random.between(0.3, 0.8), random.between(-0.6, 0.6)];
  for (let pixel = 0; pixel < width * height; pixel++) {
    const x = (pixel % width) / width;
    const y = pixel / width / height;
    const shade = Math.min(1, Math.max(0, (x + slant * y - edge) * 80));
    const beat = moire
      ? 0.09 * Math.sin(width * (0.9 * x + 0.25 * y + 0.3 * x * y)) +
        0.06 * Math.sin(1.9 * height * (y + 0.04 * x))
      : 0;
    const gain = (0.92 - 0.2 * y) * (1 - 0.4 * shade) * (1 + beat);
    const noise = random.between(-7, 7);
    for (let at = pixel * channels; at < (pixel + 1) * channels; at++)
      data[at] = (data[at]! * 0.88 + 30) * gain + noise;
  }
  return { ...photo, data: new Uint8Array(data.buffer) };
}

/** A simulated phone photo of the first page, as a JPEG. The same seed gives the same photo. */
export async function photoOf(pdf: Uint8Array, shot: Shot = {}): Promise<Uint8Array> {
  const random = seededRandom(shot.seed ?? 1);
  const {
    degrees = random.between(-7, 7),
    megapixels = 3,
    curl = 0,
    folds = 0,
    moire = false,
    blur = 0.7,
  } = shot;
  const sheet = await toRaster(
    edit(await renderPage(pdf, 1, 0, megapixels))
      .extend(DESK)
      .blur(blur),
  );
  const photo = light(await aim(sheet, { degrees, megapixels, curl, folds }, random), moire, random);
  return edit(photo).jpeg({ quality: 65 }).toBuffer();
}
