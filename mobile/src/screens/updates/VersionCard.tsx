import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Problem } from '../../components/Problem';
import { usePriceList, useUpdates } from '../../context/PricesContext';
import { useOffline } from '../../context/ServicesContext';
import { useLocale } from '../../i18n';
import { layout } from '../../theme';
import { PriceCaveats } from '../shared/PriceCaveats';

function CheckOutcome(): ReactNode {
  const { t } = useLocale();
  const { version } = usePriceList();
  const { problem, pending } = useUpdates();
  const offline = useOffline();
  if (problem === 'laterFormat' || problem === 'storage') {
    return <Problem tone="warning" text={t(`updates.${problem}`, { version })} />;
  }
  if (offline || problem === 'unreachable' || problem === 'invalid') {
    return (
      <>
        <Problem tone="warning" icon="cloud-off-outline" text={t('updates.offline', { version })} />
        {problem === 'invalid' && <Hint>{t('updates.invalid')}</Hint>}
      </>
    );
  }
  return (
    !pending && <Notice icon="check-circle-outline" tone="saving" text={t('updates.upToDate')} />
  );
}

export function VersionCard(): ReactNode {
  const { t, date, dateTime } = useLocale();
  const { version, publishedAt } = usePriceList();
  const { lastCheckedAt } = useUpdates();
  return (
    <Card>
      <View style={layout.tight}>
        <AppText variant="capitals" tone="muted">
          {t('updates.current')}
        </AppText>
        <AppText variant="title">{t('updates.version', { version })}</AppText>
        <View>
          <Hint>{t('updates.published', { date: date(publishedAt) })}</Hint>
          <Hint>
            {lastCheckedAt
              ? t('updates.lastCheck', { time: dateTime(lastCheckedAt) })
              : t('updates.neverChecked')}
          </Hint>
        </View>
      </View>
      <CheckOutcome />
      <PriceCaveats />
    </Card>
  );
}
