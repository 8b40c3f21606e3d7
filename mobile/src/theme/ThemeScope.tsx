import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { PALETTES, type Colors, type Scheme } from './colors';

export const ThemeScope = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(ThemeScope);
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** What is inside takes the other theme's colours. */
export function Inverse({
  when = true,
  children,
}: PropsWithChildren<{ when?: boolean }>): ReactNode {
  const scheme = useScheme();
  const other = scheme === 'light' ? 'dark' : 'light';
  return <ThemeScope value={when ? other : scheme}>{children}</ThemeScope>;
}
