import { StyleSheet } from 'react-native';
import type { Colors } from './colors';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, xxl: 32 };
export const RADIUS = { badge: 8, control: 12, card: 16, sheet: 24, pill: 40 };
export const SIZE = { touch: 48, control: 55, chip: 40, monogram: 36, tabBar: 60 };

/** How far large text may grow what can't scroll or wrap: headers, tabs and the display sizes. */
export const SCALE_LIMIT = 1.3;

export const SHADOW = {
  tabBar: '0 4px 4.65px rgba(0, 0, 0, 0.3)',
  sheet: '0 -2px 8px rgba(0, 0, 0, 0.2)',
};

export const SPRING = {
  chip: { damping: 15, stiffness: 100, mass: 1 },
  sheet: { damping: 15, stiffness: 90, mass: 1, overshootClamping: true },
};

const SERIES = [
  { color: 'text', dash: undefined },
  { color: 'series2', dash: '8,4' },
  { color: 'series3', dash: '2,4' },
  { color: 'series4', dash: '10,4,2,4' },
] as const;

/** Beyond the first four, the same colours come with other dashes. */
export function seriesStyle(index: number): { color: keyof Colors; dash: string | undefined } {
  const nth = (at: number): (typeof SERIES)[number] => SERIES[at % SERIES.length] ?? SERIES[0];
  return { color: nth(index).color, dash: nth(index + Math.floor(index / SERIES.length)).dash };
}

// Weights are chosen by file. With `fontWeight`, Android falls back to the system font.
export const TYPE = StyleSheet.create({
  hero: { fontFamily: 'Geist-Black', fontSize: 40, lineHeight: 44 },
  title: { fontFamily: 'Geist-Black', fontSize: 28, lineHeight: 34 },
  large: { fontFamily: 'Geist-Bold', fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: 'Geist-Bold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Geist-Regular', fontSize: 16, lineHeight: 22 },
  small: { fontFamily: 'Geist-Medium', fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: 'Geist-Bold', fontSize: 12, lineHeight: 16 },
  capitals: {
    fontFamily: 'Geist-Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});
