import { extent, mean, sum, variance } from 'd3-array';

const SIGNIFICANCE = 0.05;

/** The two-sided p of Student's t, by the finite series for whole degrees of freedom. */
export function studentP(t: number, degrees: number): number {
  const angle = Math.atan(Math.abs(t) / Math.sqrt(degrees));
  const cosine = Math.cos(angle);
  const isOdd = degrees % 2 === 1;
  let series = 0;
  let term = isOdd ? cosine : 1;
  for (let power = degrees % 2; power <= degrees - 2; power += 2) {
    series += term;
    term *= (cosine * cosine * (power + 1)) / (power + 2);
  }
  const body = Math.sin(angle) * series;
  return Math.max(0, 1 - (isOdd ? (2 / Math.PI) * (angle + body) : body));
}

export function isClear(p: number): boolean {
  return p < SIGNIFICANCE;
}

function varies(values: readonly number[]): boolean {
  const [least = 0, most = 0] = extent(values);
  return most - least > 1e-9;
}

/** Welch's t-test, with its degrees of freedom rounded down. Each side needs two values. */
export function welchP(a: readonly number[], b: readonly number[]): number {
  // With no spread at all there is nothing to hold a difference against.
  if (!varies(a) && !varies(b)) return 1;
  const [errorA, errorB] = [variance(a)! / a.length, variance(b)! / b.length];
  const degrees =
    (errorA + errorB) ** 2 / (errorA ** 2 / (a.length - 1) + errorB ** 2 / (b.length - 1));
  return studentP((mean(a)! - mean(b)!) / Math.sqrt(errorA + errorB), Math.floor(degrees + 1e-9));
}

export interface Correlation {
  r: number;
  p: number;
}

/** Pearson's r and its t-test. Null when either side does not vary. Needs three pairs. */
export function pearson(xs: readonly number[], ys: readonly number[]): Correlation | null {
  if (!varies(xs) || !varies(ys)) return null;
  const [meanX, meanY] = [mean(xs)!, mean(ys)!];
  const covariance = sum(xs, (x, at) => (x - meanX) * (ys[at] - meanY)) / (xs.length - 1);
  const r = Math.max(-1, Math.min(1, covariance / Math.sqrt(variance(xs)! * variance(ys)!)));
  const degrees = xs.length - 2;
  return { r, p: studentP(r * Math.sqrt(degrees / (1 - r * r)), degrees) };
}
