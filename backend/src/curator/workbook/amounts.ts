import { MINUTES_PER_DAY, MINUTES_PER_HOUR, parseTyped, type TypedNumber } from '@mennyi/pricing';

const FORINT = String.raw`(?:[.,][-–])? ?(?:ft\.?|huf|forint)?`;
const MINUTE = String.raw`(?:min\.?|mins|minutes?|perc|p)`;
const HOUR = '(?:h|hrs?|hours?|ó|[óo]ra)';
const DAY = '(?:d|days?|nap)';

const rate = (per: string): RegExp => new RegExp(`^huf|${FORINT}(?: ?/ ?${per})?$`, 'g');

/** What people type around a number. A unit that isn't the column's own is never dropped. */
const UNIT_MARKS: Record<string, RegExp> = {
  HUF: new RegExp(`^huf|${FORINT}$`, 'g'),
  'HUF/min': rate(MINUTE),
  'HUF/km': rate('km'),
  'HUF/kWh': rate('kwh'),
  km: /km$/,
  days: new RegExp(`${DAY}$`),
};

const DURATION = new RegExp(
  `^${[DAY, HOUR, MINUTE].map(unit => String.raw`(?:([\d., ]+)${unit})?`).join('')}$`,
);

/** Reads "1 690 Ft", "32,3 Ft/perc", "100 km" or "1 day 2 h" as a number of the column's unit. */
export function parseAmount(text: string, unit: string): TypedNumber {
  const typed = text.normalize().toLowerCase().replace(/\s+/g, ' ');
  const parts = unit === 'minutes' ? DURATION.exec(typed) : null;
  if (!parts) {
    return parseTyped(typed.replace(UNIT_MARKS[unit] ?? '', ''));
  }
  let value = 0;
  for (const [at, minutes] of [MINUTES_PER_DAY, MINUTES_PER_HOUR, 1].entries()) {
    const part = parseTyped(parts[at + 1] ?? '0');
    if (!part.ok) {
      return part;
    }
    value += part.value * minutes;
  }
  return { ok: true, value };
}
