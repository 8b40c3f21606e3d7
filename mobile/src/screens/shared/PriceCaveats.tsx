import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { usePreferences } from '../../context/PreferencesContext';
import { usePriceList } from '../../context/PricesContext';
import { useLocale } from '../../i18n';

/** Why the prices on a screen may not be the person's own. Every screen with a price has it. */
export function PriceCaveats(): ReactNode {
  const { t } = useLocale();
  const { sample } = usePriceList();
  const { status } = usePreferences();
  return (
    <>
      {sample && <Notice icon="flask-outline" text={t('common.sample')} />}
      {status === 'unreadable' && <Notice text={t('settings.unreadable')} />}
    </>
  );
}
