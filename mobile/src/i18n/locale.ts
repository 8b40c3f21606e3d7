import {
  formatDuration,
  formatHuf,
  formatKm,
  formatNumber,
  formatSignedHuf,
  type Language,
  type Range,
} from '@mennyi/pricing';
import { createInstance, type TFunction } from 'i18next';
import { en } from './en';
import { hu } from './hu';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Words and numbers in one language. */
export interface Locale {
  language: Language;
  t: TFunction;
  number: (value: number) => string;
  huf: (amount: number) => string;
  signedHuf: (amount: number) => string;
  km: (distance: number) => string;
  duration: (minutes: number) => string;
  date: (instant: string) => string;
  dateTime: (instant: string) => string;
  /** What to type instead of a refused number. */
  allowed: (range: Range) => string;
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, hu: { translation: hu } },
  // The result goes into <Text>, never into markup.
  interpolation: { escapeValue: false },
});

function createLocale(language: Language, tag: string): Locale {
  const t = i18n.getFixedT(language);
  const day = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  return {
    language,
    t,
    number: value => formatNumber(value, language),
    huf: amount => formatHuf(amount, language),
    signedHuf: amount => formatSignedHuf(amount, language),
    km: distance => formatKm(distance, language),
    duration: minutes => formatDuration(minutes, language),
    date: instant => new Date(instant).toLocaleDateString(tag, day),
    dateTime: instant =>
      new Date(instant).toLocaleString(tag, { ...day, hour: 'numeric', minute: '2-digit' }),
    // Ungrouped, since "5,000" is itself a form that the fields refuse.
    allowed: ({ min, max, decimals }) => t(`range.decimals${decimals}`, { min, max }),
  };
}

export const LOCALES: Record<Language, Locale> = {
  en: createLocale('en', 'en-GB'),
  hu: createLocale('hu', 'hu-HU'),
};

export function deviceLanguage(): Language {
  return /^hu\b/.test(Intl.DateTimeFormat().resolvedOptions().locale) ? 'hu' : 'en';
}
