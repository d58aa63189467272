/** Says that the weighted sum of `terms` is `value`, give or take `noise`. */
export interface Observation {
  readonly terms: readonly number[];
  readonly value: number;
  readonly noise: number;
}

const REWEIGHTINGS = 2;

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let total = 0;
  for (let i = 0; i < a.length; i++) total += (a[i] ?? 0) * (b[i] ?? 0);
  return total;
}

function addScaled(target: Float64Array, addend: readonly number[], scale: number): void {
  for (let i = 0; i < target.length; i++) target[i] = (target[i] ?? 0) + (addend[i] ?? 0) * scale;
}

/** Recursive least squares: takes one observation at a time, and so inverts no matrix. */
function fit(observations: readonly Observation[], spreads: readonly number[]): Float64Array {
  const weights = new Float64Array(spreads.length);
  const covariance = spreads.map((spread, i) => new Float64Array(spreads.length).fill(spread ** 2, i, i + 1));
  for (const { terms, value, noise } of observations) {
    const gain = covariance.map((row) => dot(row, terms));
    const variance = dot(gain, terms) + noise ** 2;
    addScaled(weights, gain, (value - dot(weights, terms)) / variance);
    covariance.forEach((row, i) => addScaled(row, gain, -(gain[i] ?? 0) / variance));
  }
  return weights;
}

/**
 * The weights that best explain the observations, each expected within its `spread` of zero.
 * Observations that disagree with the rest count for less and less.
 */
export function fitRobustly(observations: readonly Observation[], spreads: readonly number[]): Float64Array {
  let weights = fit(observations, spreads);
  for (let round = 0; round < REWEIGHTINGS; round++) {
    const doubted = observations.map(({ terms, value, noise }) => {
      const miss = (value - dot(weights, terms)) / noise;
      return { terms, value, noise: noise * (1 + (miss / 2.5) ** 2) };
    });
    weights = fit(doubted, spreads);
  }
  return weights;
}
