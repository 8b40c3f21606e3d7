export * from './colors';
export * from './layout';
export * from './ThemeScope';
export * from './tokens';
