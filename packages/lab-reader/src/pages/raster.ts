import sharp, { type Sharp } from 'sharp';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Opaque pixels, row by row: grey, RGB or RGBA. */
export interface Raster extends Size {
  readonly data: Uint8Array;
  readonly channels: 1 | 2 | 3 | 4;
}

const JPEG_QUALITY = 82;

export function edit({ data, width, height, channels }: Raster): Sharp {
  return sharp(data, { raw: { width, height, channels } }).removeAlpha();
}

export async function toRaster(image: Sharp): Promise<Raster> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The scale at which a picture has this many pixels. */
export function scaleFor({ width, height }: Size, megapixels: number): number {
  return Math.sqrt((megapixels * 1e6) / (width * height));
}

export function encodeJpeg(raster: Raster): Promise<Uint8Array> {
  return edit(raster).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
