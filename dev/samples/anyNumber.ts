import type { Range } from '@mennyi/pricing';
import fc from 'fast-check';

/** Mostly everyday values; also round ones, which make ties, and any that the range allows. */
export function anyNumber(
  range: Range,
  everydayMax: number,
  round: number[],
): fc.Arbitrary<number> {
  const scale = 10 ** range.decimals;
  const upTo = (max: number): fc.Arbitrary<number> =>
    fc.integer({ min: range.min * scale, max: max * scale }).map(units => units / scale);
  return fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...round) },
    { weight: 5, arbitrary: upTo(everydayMax) },
    { weight: 1, arbitrary: upTo(range.max) },
  );
}
