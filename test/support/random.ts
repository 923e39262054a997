import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns numbers in [0, 1), like Math.random. */
export type Random = () => number;

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);

  return () => uniformFloat64(generator);
}
