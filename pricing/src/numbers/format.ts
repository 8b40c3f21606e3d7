import type { Language, Words } from './language';

// Written by hand because phones disagree on how Intl groups Hungarian numbers.

/** The app's font has this no-break space, but not the narrow one. */
const SPACE = '\u00a0';
const MINUS = '\u2212';

const GROUP_MARK: Words = { en: ',', hu: SPACE };
const DECIMAL_MARK: Words = { en: '.', hu: ',' };
const FORINT: Words = { en: 'HUF', hu: 'Ft' };
const DAY: Words = { en: 'day', hu: 'nap' };
const DAYS: Words = { en: 'days', hu: 'nap' };
const HOUR: Words = { en: 'h', hu: 'óra' };
const MINUTE: Words = { en: 'min', hu: 'perc' };

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

export interface DurationParts {
  days: number;
  hours: number;
  minutes: number;
}

export function splitDuration(durationMin: number): DurationParts {
  return {
    days: Math.floor(durationMin / MINUTES_PER_DAY),
    hours: Math.floor((durationMin % MINUTES_PER_DAY) / MINUTES_PER_HOUR),
    minutes: durationMin % MINUTES_PER_HOUR,
  };
}

/** "1,200.5" or "1 200,5". */
export function formatNumber(value: number, language: Language): string {
  const [whole = '', fraction] = String(Math.abs(value)).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, GROUP_MARK[language]);
  return (value < 0 ? MINUS : '') + grouped + (fraction ? DECIMAL_MARK[language] + fraction : '');
}

/** A number as it stands in a text field: ungrouped, so that it can be read back. */
export function formatTyped(value: number, language: Language): string {
  return String(value).replace('.', DECIMAL_MARK[language]);
}

function formatQuantity(value: number, unit: string, language: Language): string {
  return formatNumber(value, language) + SPACE + unit;
}

/** "2,800 HUF" or "2 800 Ft". */
export function formatHuf(huf: number, language: Language): string {
  return formatQuantity(huf, FORINT[language], language);
}

/** "+320 HUF" or "−320 HUF". */
export function formatSignedHuf(huf: number, language: Language): string {
  return (huf > 0 ? '+' : '') + formatHuf(huf, language);
}

export function formatKm(km: number, language: Language): string {
  return formatQuantity(km, 'km', language);
}

/** "1 day 2 h 30 min" or "1 nap 2 óra 30 perc". */
export function formatDuration(durationMin: number, language: Language): string {
  const { days, hours, minutes } = splitDuration(durationMin);
  return [
    days > 0 && formatQuantity(days, (days === 1 ? DAY : DAYS)[language], language),
    hours > 0 && formatQuantity(hours, HOUR[language], language),
    (minutes > 0 || durationMin === 0) && formatQuantity(minutes, MINUTE[language], language),
  ]
    .filter(Boolean)
    .join(' ');
}
