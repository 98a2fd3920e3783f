import * as fc from 'fast-check';

/** A repeatable stand-in for `Math.random`. */
export const randomSource = fc
  .infiniteStream(fc.noBias(fc.nat(2 ** 30 - 1)))
  .map((numbers) => () => numbers.next().value / 2 ** 30);

export const fixedRandom = () => fc.sample(randomSource, 1)[0];
