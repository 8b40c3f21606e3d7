import { formatNumber } from '@mennyi/pricing';

/** Together they bound the memory and time of reading, and admit 2,000 tariffs of 40 packages. */
export const LIMITS = {
  parts: 1_000,
  'bytes once unpacked': 64_000_000,
  'XML tags': 6_000_000,
  'bytes in one text': 200_000,
  'rows on a sheet': 100_000,
  'columns on a sheet': 200,
  'cells, counting the empty ones between': 2_000_000,
  'characters of text': 20_000_000,
};

export class TooLarge extends Error {}

/** An amount that isn't a number is refused too. */
export function limit(what: keyof typeof LIMITS, amount: number): void {
  if (!(amount <= LIMITS[what])) {
    throw new TooLarge(`it has more than ${formatNumber(LIMITS[what], 'en')} ${what}`);
  }
}
