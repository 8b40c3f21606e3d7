import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Linking, useColorScheme } from 'react-native';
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
  const ready = prices === 'ready' && !stored.includes('loading');

  // Until the navigator is there to listen, a link is kept for it.
  const [earlyLink, setEarlyLink] = useState<string>();
  useEffect(() => {
    const listener = ready ? null : Linking.addEventListener('url', ({ url }) => setEarlyLink(url));
    return () => listener?.remove();
  }, [ready]);

  return ready ? <Navigation earlyLink={earlyLink} /> : <LoaderScreen />;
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
