import sharp, { type Sharp } from 'sharp';

import { MAX_MEGAPIXELS, UnreadableFileError } from './errors';
import { mimeOf } from './mimeOf';
import { edit, type Raster, scaleFor, scaleSize, type Size, toRaster } from './raster';

/** A phone's usual photo. More pixels than that cost memory and show no more print. */
const KEPT_MEGAPIXELS = 12.6;
const PIXELS_BOX = Buffer.from('mdat').readUInt32BE();

/** heic-decode's published types lack the sizes and `dispose`. */
type HeicImages = (Size & { decode(): Promise<Size & { data: Uint8ClampedArray }> })[] & { dispose(): void };

function checkSize(size: Size): void {
  if (scaleFor(size, MAX_MEGAPIXELS) < 1) throw new UnreadableFileError('tooManyPixels');
}

function shrink(image: Sharp, size: Size): Promise<Raster> {
  const kept = scaleSize(size, Math.min(1, scaleFor(size, KEPT_MEGAPIXELS)));
  return toRaster(image.resize({ ...kept, fit: 'fill' }).toColourspace('srgb'));
}

/** A HEIC file is a row of boxes that start with their lengths. libheif would report this on standard output. */
function endsInsideBox(bytes: Uint8Array): boolean {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let at = 0;
  while (at + 16 <= bytes.length) {
    const length = file.getUint32(at) === 1 ? Number(file.getBigUint64(at + 8)) : file.getUint32(at);
    if (length < 8) return false;
    // Some phones append data of their own after the pixels.
    if (file.getUint32(at + 4) === PIXELS_BOX) return at + length > bytes.length;
    at += length;
  }
  return at > bytes.length;
}

async function withHeic<Answer>(
  bytes: Uint8Array,
  use: (image: HeicImages[number]) => Promise<Answer>,
): Promise<Answer> {
  if (endsInsideBox(bytes)) throw new UnreadableFileError('damaged');
  const { default: heic } = await import('heic-decode');
  const images = (await heic.all({ buffer: bytes })) as HeicImages;
  try {
    const [first] = images;
    if (!first) throw new UnreadableFileError('damaged');
    return await use(first);
  } finally {
    images.dispose();
  }
}

async function decodeHeic(image: HeicImages[number]): Promise<Raster> {
  checkSize(image);
  const { data, width, height } = await image.decode();
  return shrink(edit({ data: new Uint8Array(data.buffer), width, height, channels: 4 }), image);
}

/** Light print on a transparent ground would vanish on white. */
async function groundFor(image: Sharp): Promise<string> {
  const contrastOn = async (background: string): Promise<number> => {
    const small = await toRaster(
      image.clone().flatten({ background }).resize(512, 512, { fit: 'fill' }).greyscale(),
    );
    return (await edit(small).stats()).channels[0]?.stdev ?? 0;
  };
  const [onBlack, onWhite] = await Promise.all([contrastOn('black'), contrastOn('white')]);
  return onBlack > 2 * onWhite ? 'black' : 'white';
}

async function decodeJpegOrPng(bytes: Uint8Array): Promise<Raster> {
  // Some phones write JPEGs that draw warnings and are whole all the same.
  const image = sharp(bytes, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { autoOrient: size, hasAlpha } = await image.metadata();
  checkSize(size);
  return shrink(hasAlpha ? image.flatten({ background: await groundFor(image) }) : image, size);
}

export async function sizeOfPicture(bytes: Uint8Array): Promise<Size> {
  return mimeOf(bytes) === 'image/heic'
    ? withHeic(bytes, async ({ width, height }) => ({ width, height }))
    : sharp(bytes, { limitInputPixels: false }).metadata();
}

/** RGB pixels, turned as the camera was held. The size is checked before any pixel is decoded. */
export async function decodePicture(bytes: Uint8Array): Promise<Raster> {
  try {
    return await (mimeOf(bytes) === 'image/heic' ? withHeic(bytes, decodeHeic) : decodeJpegOrPng(bytes));
  } catch (error) {
    throw error instanceof UnreadableFileError ? error : new UnreadableFileError('damaged', error);
  }
}
