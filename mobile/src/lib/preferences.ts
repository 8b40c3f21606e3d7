import { BASIC_PROFILE, type Profile } from '@mennyi/pricing';

export const SORT_ORDERS = ['total', 'provider'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_CHOICES = ['system', 'en', 'hu'] as const;

export interface Preferences extends Profile {
  showAlternatives: boolean;
  showKmLine: boolean;
  sortBy: (typeof SORT_ORDERS)[number];
  theme: (typeof THEME_CHOICES)[number];
  language: (typeof LANGUAGE_CHOICES)[number];
  roundTotals: boolean;
  planHintDismissed: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  ...BASIC_PROFILE,
  showAlternatives: true,
  showKmLine: true,
  sortBy: 'total',
  theme: 'system',
  language: 'system',
  roundTotals: false,
  planHintDismissed: false,
};
