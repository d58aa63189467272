import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { cropRows } from './crops';

const ROW = { x: 0.1, y: 0.1, width: 0.8, height: 0.02 };
const word = (x, width, fill = 'black') =>
  `<path d="M${x} 110h${width}" stroke="${fill}" stroke-width="12" stroke-dasharray="4"/>`;

async function cropOf(shapes, box = ROW) {
  const svg = `<svg width="1000" height="1000"><rect width="1000" height="1000" fill="white"/>${shapes}</svg>`;
  const [crop] = await cropRows(await sharp(Buffer.from(svg)).jpeg().toBuffer(), [box]);
  return crop;
}

describe("a row's crop", () => {
  const columns = word(100, 100) + word(500, 40) + word(820, 80);

  it('keeps every column, and closes up the blank between them, also over a ruled line', async () => {
    const { width } = await cropOf(`${columns}<rect y="118" width="1000" height="2"/>`);

    expect(width).toBeGreaterThan(220);
    expect(width).toBeLessThan(320);
  });

  it('keeps a faint mark that the reader may have missed', async () => {
    const [plain, marked] = [await cropOf(columns), await cropOf(columns + word(400, 3, '#bbb'))];

    expect(marked.width).toBeGreaterThan(plain.width);
  });

  it('breaks a long line in two between its columns', async () => {
    const [short, long] = [await cropOf(columns), await cropOf(word(100, 350) + word(550, 350))];

    expect(long.height).toBe(2 * short.height);
    expect(long.width).toBeGreaterThan(350);
    expect(long.width).toBeLessThan(400);
  });

  it('is still a picture for a box at the very edge of a blank page', async () => {
    const { jpeg, width, height } = await cropOf('', { x: 1, y: 1, width: 0.1, height: 0 });

    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width, height });
  });
});
