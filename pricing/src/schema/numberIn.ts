import { z } from 'zod';
import { formatNumber } from '../numbers/format';
import { fitsRange, type Range } from '../numbers/range';

const FORM = [
  'a whole number',
  'a number with at most one decimal',
  'a number with at most two decimals',
] as const;

/** "a whole number from 0 to 2,000,000" */
export function describeRange({ min, max, decimals }: Range): string {
  return `${FORM[decimals]} from ${formatNumber(min, 'en')} to ${formatNumber(max, 'en')}`;
}

export function numberIn(range: Range): z.ZodNumber {
  const error = `must be ${describeRange(range)}`;
  return z.number({ error }).refine(value => fitsRange(value, range), { error });
}
