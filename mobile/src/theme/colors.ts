const light = {
  page: '#FFFFFF',
  card: '#F9FAFB',
  fill: '#F3F4F6',
  divider: '#E5E7EB',
  text: '#111827',
  muted: '#4B5563',
  outline: '#7C8492',
  saving: '#047857',
  danger: '#B91C1C',
  warning: '#92400E',
  series2: '#1D4ED8',
  series3: '#A21CAF',
  series4: '#0E7490',
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#000000',
  card: '#1A1A1A',
  fill: '#2F3437',
  divider: '#2F3437',
  text: '#FFFFFF',
  muted: '#B4BAC4',
  outline: '#8B929C',
  saving: '#4ADE80',
  danger: '#FF8A8A',
  warning: '#FBBF24',
  series2: '#7DB4FF',
  series3: '#F0ABFC',
  series4: '#22D3EE',
};

export const PALETTES = { light, dark };

export type Scheme = keyof typeof PALETTES;

/** The colours that text and icons may have. */
export type Tone = 'text' | 'muted' | 'saving' | 'danger' | 'warning';
