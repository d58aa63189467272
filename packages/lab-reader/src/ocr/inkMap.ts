import { blank, type Grey } from './grey';

/** Strokes up to four cells thick count as ink; anything broader is shadow or shading. */
const CELL_EMS = 0.13;
/** Keeps the noise in a blacked-out name from being raised to ink. */
const DARKEST_PAPER = 80;

function brightestOfCells(grey: Grey, cell: number): Grey {
  const cells = blank(Math.ceil(grey.width / cell), Math.ceil(grey.height / cell));
  for (let y = 0, pixel = 0; y < grey.height; y++) {
    const rowEnd = pixel + grey.width;
    for (let at = Math.floor(y / cell) * cells.width; pixel < rowEnd; at++) {
      let brightest = cells.data[at] ?? 0;
      for (const end = Math.min(rowEnd, pixel + cell); pixel < end; pixel++) {
        brightest = Math.max(brightest, grey.data[pixel] ?? 0);
      }
      cells.data[at] = brightest;
    }
  }
  return cells;
}

/** Each pixel becomes the brightest (`sign` 1) or darkest (-1) within `reach` in its row. Also transposes. */
function sweep({ data, width, height }: Grey, reach: number, sign: 1 | -1): Grey {
  const swept = blank(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let extreme = -255;
      for (let near = Math.max(0, x - reach); near <= Math.min(width - 1, x + reach); near++) {
        extreme = Math.max(extreme, sign * (data[y * width + near] ?? 0));
      }
      swept.data[x * height + y] = sign * extreme;
    }
  }
  return swept;
}

function spread(grey: Grey, reach: number, sign: 1 | -1): Grey {
  return sweep(sweep(grey, reach, sign), reach, sign);
}

/** How much darker each pixel is than the paper around it: 0 for paper, in any light, and 255 for black. */
export function inkMap(grey: Grey, em: number): Grey {
  const cell = Math.max(1, Math.round(CELL_EMS * em));
  // Dark grows back one cell further than it shrank, so that the rim of a shaded row doesn't pass for ink.
  const paper = spread(spread(brightestOfCells(grey, cell), 2, 1), 3, -1);
  const ink = blank(grey.width, grey.height);
  for (let y = 0, pixel = 0; y < grey.height; y++) {
    const rowEnd = pixel + grey.width;
    for (let at = Math.floor(y / cell) * paper.width; pixel < rowEnd; at++) {
      const ground = paper.data[at] ?? 0;
      const gain = 255 / Math.max(DARKEST_PAPER, ground);
      for (const end = Math.min(rowEnd, pixel + cell); pixel < end; pixel++) {
        ink.data[pixel] = Math.max(0, (ground - (grey.data[pixel] ?? 0)) * gain);
      }
    }
  }
  return ink;
}

export function negative({ data, width, height }: Grey): Grey {
  const inverted = blank(width, height);
  for (let pixel = 0; pixel < data.length; pixel++) inverted.data[pixel] = 255 - (data[pixel] ?? 0);
  return inverted;
}
