import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { Badges } from '../../components/Badges';
import { Notice } from '../../components/Notice';
import { usePriceList } from '../../context/PricesContext';
import { useCheapest } from '../../hooks/useEstimates';
import { useMissing } from '../../hooks/useMissing';
import { useShownTotal } from '../../hooks/useShownTotal';
import { useLocale } from '../../i18n';
import { onlyCategories, tripSummary } from '../../i18n/phrases';
import { tripOf, type Journey } from '../../lib/journey';
import { vehicleName } from '../../lib/names';
import { layout } from '../../theme';

export function JourneyFacts({ journey }: { journey: Journey }): ReactNode {
  const locale = useLocale();
  const { t, huf } = locale;
  const list = usePriceList();
  const shown = useShownTotal();
  const cheapest = useCheapest(journey);
  const outdated = journey.lastCalcVersion !== list.version;
  // On the same prices the total follows Settings. After an update it waits to be recalculated.
  const totalHuf = outdated ? journey.lastCheapestHuf : (cheapest?.totalHuf ?? null);
  const facts = [
    ...onlyCategories(locale, list, journey.categories),
    ...(journey.timesPerMonth > 0
      ? [t('saved.timesAMonth', { times: journey.timesPerMonth })]
      : []),
  ];

  return (
    <>
      <View>
        <AppText variant="strong">{journey.name}</AppText>
        <Hint>{tripSummary(locale, list, tripOf(journey), journey.names)}</Hint>
      </View>
      <View style={layout.wrap}>
        <AppText variant="large" tone={outdated || totalHuf === null ? 'muted' : 'text'}>
          {totalHuf === null ? t('common.noCar') : huf(shown(totalHuf))}
        </AppText>
        {!outdated && cheapest && (
          <Hint style={layout.shrink}>{vehicleName(cheapest.vehicle)}</Hint>
        )}
      </View>
      <Badges badges={facts.map(text => ({ text }))} />
      {outdated && <Notice icon="refresh" text={t('saved.outdated')} />}
      {useMissing(journey).map(text => (
        <Notice key={text} text={text} />
      ))}
    </>
  );
}
