export interface Random {
  between(low: number, high: number): number;
  chance(probability: number): boolean;
}

/** The Park–Miller generator: the same seed gives the same draws everywhere. */
export function seededRandom(seed: number): Random {
  const MODULUS = 2 ** 31 - 1;
  // Squaring parts the streams of neighbouring seeds.
  let state = (((seed * 7919) % 1_000_003) ** 2 % (MODULUS - 1)) + 1;
  const next = (): number => (state = (state * 48271) % MODULUS) / MODULUS;
  return {
    between: (low, high) => low + next() * (high - low),
    chance: (probability) => next() < probability,
  };
}
