import {
  fitsRange,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  parseTyped,
  splitDuration,
  TRIP_RANGES,
  type Range,
} from '@mennyi/pricing';

/** The number in a field, or null when it is refused. An empty field counts as `whenEmpty`. */
export function typedNumber(text: string, range: Range, whenEmpty?: number): number | null {
  const typed = parseTyped(text);
  if (typed.ok) {
    return fitsRange(typed.value, range) ? typed.value : null;
  }
  return typed.problem === 'empty' ? (whenEmpty ?? null) : null;
}

export function typedTimes(text: string): number | null {
  return typedNumber(text, TRIP_RANGES.timesPerMonth, 0);
}

export type DurationText = Record<'days' | 'hours' | 'minutes', string>;

const DURATION_PART: Range = { min: 0, max: 1_000_000, decimals: 2 };

/** "1,5" hours is 90 minutes. Null when a part is refused or the sum isn't whole minutes. */
export function typedMinutes(text: Partial<DurationText>): number | null {
  const [days = NaN, hours = NaN, minutes = NaN] = [text.days, text.hours, text.minutes].map(part =>
    Math.round((typedNumber(part ?? '', DURATION_PART, 0) ?? NaN) * 100),
  );
  const total = (days * MINUTES_PER_DAY + hours * MINUTES_PER_HOUR + minutes) / 100;
  return Number.isInteger(total) ? total : null;
}

export function durationText(durationMin: number): DurationText {
  const { days, hours, minutes } = splitDuration(durationMin);
  return { days: String(days), hours: String(hours), minutes: String(minutes) };
}

/** 90 minutes become 1 hour 30. A duration that is refused stays as it was typed. */
export function tidyDuration(text: DurationText): DurationText {
  const total = typedMinutes(text);
  return total !== null && fitsRange(total, TRIP_RANGES.durationMin) ? durationText(total) : text;
}

/** Minutes since midnight. Number pads have no colon, so "1730", "17.30" and "17" count too. */
export function typedClock(text: string): number | null {
  const [match, hours, minutes = 0] = /^(\d{1,2})(?:[:.,\s]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  const total = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  return match && total <= MINUTES_PER_DAY ? total : null;
}
