import { MINUTES_PER_DAY } from '@mennyi/pricing';
import { typedClock } from './typed';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

const MINUTES_PER_WEEK = WEEKDAYS.length * MINUTES_PER_DAY;

/** "Friday 17:00", with the time as it was typed. */
export interface Moment {
  weekday: (typeof WEEKDAYS)[number];
  time: string;
}

export function fullHoursAfter(now: Date, hours: number): Moment {
  const then = new Date(now);
  then.setHours(now.getHours() + hours);
  return { weekday: WEEKDAYS[then.getDay() - 1] ?? 'sun', time: `${then.getHours()}:00` };
}

/** The first time after `from` that the clock shows `time`: the same day, or else the next. */
export function nextAt(from: Moment, time: string): Moment {
  const sameDay = (typedClock(time) ?? Infinity) > (typedClock(from.time) ?? 0);
  const nextDay = WEEKDAYS[WEEKDAYS.indexOf(from.weekday) + 1] ?? 'mon';
  return { weekday: sameDay ? from.weekday : nextDay, time };
}

/** An end that isn't after the start falls in the next week. Null when a time is refused. */
export function minutesBetween(from: Moment, until: Moment): number | null {
  const start = typedClock(from.time);
  const end = typedClock(until.time);
  if (start === null || end === null) {
    return null;
  }
  const days = WEEKDAYS.indexOf(until.weekday) - WEEKDAYS.indexOf(from.weekday);
  const gap = days * MINUTES_PER_DAY + end - start;
  return (gap + MINUTES_PER_WEEK) % MINUTES_PER_WEEK || MINUTES_PER_WEEK;
}
