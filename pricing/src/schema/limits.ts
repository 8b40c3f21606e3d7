import { MINUTES_PER_DAY } from '../numbers/format';
import type { Range } from '../numbers/range';

/** The newest price-list format that this code can price. */
export const LIST_FORMAT = 1;

/** Android cannot read back a stored value of much more than this. */
export const MAX_LIST_BYTES = 1_800_000;

export const MAX_TARIFFS = 5_000;
export const MAX_PACKAGES = 60;
export const MAX_COMBINING_PACKAGES = 12;
export const MAX_VIGNETTES = 60;

/** The ceilings on prices, rates and package length keep sums exact: see estimate/money.ts. */
export const LIST_RANGES = {
  price: { min: 0, max: 2_000_000, decimals: 0 },
  rate: { min: 0, max: 100_000, decimals: 2 },
  includedKm: { min: 0, max: 1_000_000, decimals: 0 },
  packageMin: { min: 15, max: 366 * MINUTES_PER_DAY, decimals: 0 },
  capMin: { min: 1, max: 366 * MINUTES_PER_DAY, decimals: 0 },
  perMinuteUpToMin: { min: 0, max: 366 * MINUTES_PER_DAY, decimals: 0 },
  vignetteDays: { min: 1, max: 400, decimals: 0 },
  version: { min: 1, max: 2_147_483_647, decimals: 0 },
} as const satisfies Record<string, Range>;

/** What the forms and the command line accept. */
export const TRIP_RANGES = {
  durationMin: { min: 1, max: 30 * MINUTES_PER_DAY, decimals: 0 },
  parkedMin: { min: 0, max: 30 * MINUTES_PER_DAY, decimals: 0 },
  distanceKm: { min: 0, max: 5_000, decimals: 1 },
  discountPercent: { min: 0, max: 100, decimals: 1 },
  chargedKwh: { min: 0, max: 200, decimals: 2 },
  extraMin: { min: 0, max: 7 * MINUTES_PER_DAY, decimals: 0 },
  extraKm: { min: 0, max: 2_000, decimals: 1 },
  timesPerMonth: { min: 0, max: 200, decimals: 0 },
} as const satisfies Record<string, Range>;
