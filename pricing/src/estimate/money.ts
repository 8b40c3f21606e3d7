/*
 * Every amount is a whole number, so no binary fraction decides a forint.
 *
 * A rate has two decimals and a distance one, so usage is whole in thousandths of a forint. A
 * discount in tenths of a percent makes the bill whole in millionths. The dearest bill that the
 * list's limits allow (37 days of 15-minute packages at 2,000,000, and 7,000 km at 100,000) stays
 * below 8e15 millionths, and a double counts exactly up to 9e15.
 */

/** Thousandths of a forint. */
export type Milli = number;
/** Millionths of a forint. */
export type Micro = number;
/** Tenths of a kilometre. */
export type Hectometres = number;

export const MICRO_PER_MILLI = 1_000;
export const MICRO_PER_HUF = 1_000_000;

export function toMilli(huf: number): Milli {
  return Math.round(huf * 1_000);
}

export function toMicro(wholeHuf: number): Micro {
  return wholeHuf * MICRO_PER_HUF;
}

export function toTenths(value: number): number {
  return Math.round(value * 10);
}

export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

/** The one place where a total is rounded: half up, to whole forints. */
export function roundToHuf(amount: Micro): number {
  return Math.floor((amount + MICRO_PER_HUF / 2) / MICRO_PER_HUF);
}
