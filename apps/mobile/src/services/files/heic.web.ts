import { AppError } from '@/core/errors';

const DAMAGED =
  'This photo is damaged, or of a kind that can’t be shown. If you have the original, add it again.';

let lastShown = '';

/** Most browsers can't draw HEIC, and the decoder is large, so it is fetched when first needed. */
export async function drawableHeicUri(uri: string): Promise<string | null> {
  const decoder = await import('heic-decode').catch(() => null);
  if (!decoder) return null;
  const buffer = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  const { data, width, height } = await decoder
    .default({ buffer })
    .catch(() => Promise.reject(new AppError(DAMAGED)));

  const canvas = new OffscreenCanvas(width, height);
  const pixels = new ImageData(width, height);
  pixels.data.set(data);
  canvas.getContext('2d')?.putImageData(pixels, 0, 0);
  URL.revokeObjectURL(lastShown);
  lastShown = URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  return lastShown;
}
