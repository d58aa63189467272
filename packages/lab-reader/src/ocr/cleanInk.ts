import type { Grey } from './grey';

/** Longer than any character, and than the serifs of several run together. */
const ACROSS_EMS = 2.4;
const DOWN_EMS = 1.6;
/** Blurred print runs together at a faint level, so a rule close to it must be nearly as dark as ink. */
const NEAR_PRINT_SHARE = 0.4;
const FAINT_SHARE = 0.22;
/** A rule across is looked for only above and below the letters' bodies. */
const BODY_EMS = 0.45;
/** Anything paler is grain, or print showing through from the back. */
const PALEST_SHARE = 0.3;
const WORD_REACH_EMS = 0.6;

interface Track {
  readonly start: number;
  readonly stride: number;
  readonly length: number;
}

function eraseLongRuns(data: Uint8Array, track: Track, threshold: number, minLength: number): void {
  const { start, stride, length } = track;
  for (let i = 0, from = 0, total = 0; i <= length; i++) {
    const level = i < length ? (data[start + i * stride] ?? 0) : 0;
    total += level;
    if (level > threshold) continue;
    // Where the run is much darker than usual, the tail of a letter crosses it.
    for (let at = start + from * stride; i - from >= minLength && at < start + i * stride; at += stride) {
      if ((data[at] ?? 0) < (1.5 * total) / (i - from)) data[at] = 0;
    }
    from = i + 1;
    total = 0;
  }
}

/** Wipes a table's lines from the ink around a line of text. Left in, a cell's border reads as a 1. */
export function eraseRules({ data, width, height }: Grey, strength: number, em: number): void {
  for (let x = 0; x < width; x++) {
    eraseLongRuns(data, { start: x, stride: width, length: height }, FAINT_SHARE * strength, DOWN_EMS * em);
  }
  for (let y = 0; y < height; y++) {
    const away = Math.abs(y - height / 2) / em;
    if (away < BODY_EMS) continue;
    eraseLongRuns(
      data,
      { start: y * width, stride: 1, length: width },
      (away < BODY_EMS + 0.1 ? NEAR_PRINT_SHARE : FAINT_SHARE) * strength,
      ACROSS_EMS * em,
    );
  }
}

/** Brings pale words, such as a value in orange beside a name in black, up to the line's full strength. */
export function evenOut({ data, width, height }: Grey, strength: number, em: number): void {
  const peaks = new Uint8Array(width);
  for (let y = Math.max(0, Math.round(height / 2 - BODY_EMS * em)); y < height / 2 + BODY_EMS * em; y++) {
    for (let x = 0; x < width; x++) peaks[x] = Math.max(peaks[x] ?? 0, data[y * width + x] ?? 0);
  }
  const reach = Math.round(WORD_REACH_EMS * em);
  for (let x = 0; x < width; x++) {
    let peak = 0;
    for (let near = Math.max(0, x - reach); near < Math.min(width, x + reach); near++)
      peak = Math.max(peak, peaks[near] ?? 0);
    if (peak < PALEST_SHARE * strength || peak >= strength) continue;
    for (let at = x; at < data.length; at += width)
      data[at] = Math.min(255, ((data[at] ?? 0) * strength) / peak);
  }
}
