import { createContext, useContext } from 'react';
import { LOCALES, type Locale } from './locale';

export * from './locale';

export const LocaleScope = createContext(LOCALES.en);

export function useLocale(): Locale {
  return useContext(LocaleScope);
}
