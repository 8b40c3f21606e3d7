import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { Toasts } from '../components/Toasts';
import { useLastTrip } from '../context/LastTripContext';
import { usePreferences } from '../context/PreferencesContext';
import { usePrices } from '../context/PricesContext';
import { deviceLanguage, LOCALES, LocaleScope } from '../i18n';
import { AppFailure } from '../screens/failure/FailureScreens';
import { LoaderScreen } from '../screens/loader/LoaderScreen';
import { ThemeScope } from '../theme';
import { Navigation } from './Navigation';

/** Gives what is inside the chosen theme and language, or else the device's. */
function Appearance({ children }: { children: ReactNode }): ReactNode {
  const { theme, language } = usePreferences().preferences;
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [systemLanguage] = useState(deviceLanguage);
  return (
    <ThemeScope value={theme === 'system' ? systemTheme : theme}>
      <LocaleScope value={LOCALES[language === 'system' ? systemLanguage : language]}>
        {children}
      </LocaleScope>
    </ThemeScope>
  );
}

function LoaderOrApp(): ReactNode {
  const prices = usePrices().status;
  const stored = [usePreferences().status, useLastTrip().status];
  return prices === 'ready' && !stored.includes('loading') ? <Navigation /> : <LoaderScreen />;
}

export function Root(): ReactNode {
  return (
    <Appearance>
      <ErrorBoundary FallbackComponent={AppFailure}>
        <LoaderOrApp />
      </ErrorBoundary>
      <Toasts />
    </Appearance>
  );
}
