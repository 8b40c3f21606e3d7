import {
  costCurves,
  extendTrip,
  simpleTrip,
  TRIP_RANGES,
  type CostCurves,
  type Extension,
  type Trip,
} from '@mennyi/pricing';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { Section } from '../../components/Section';
import { usePreparedList } from '../../context/PricesContext';
import { useProfile } from '../../hooks/useEstimates';
import { useShownTotal } from '../../hooks/useShownTotal';
import { useLocale } from '../../i18n';
import { totalChange, tripTitle } from '../../i18n/phrases';
import { passes, type Filter } from '../../lib/filter';
import { PriceCaveats } from '../shared/PriceCaveats';
import { CostChart } from './CostChart';

interface Props extends Extension {
  trip: Trip;
  filter: Filter;
}

/** Until extra minutes are given, the chart looks as far ahead again, and at least this far. */
const LEAST_OUTLOOK_MIN = 180;

export function CostOverTime({ trip, filter, ...typed }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const list = usePreparedList();
  const profile = useProfile();
  const shown = useShownTotal();
  const outlook = Math.min(Math.max(trip.durationMin, LEAST_OUTLOOK_MIN), TRIP_RANGES.extraMin.max);
  // Deferred, so that the field shows a keystroke before the chart is worked out again.
  const extraMin = useDeferredValue(typed.extraMin || outlook);
  const extraKm = useDeferredValue(typed.extraKm);
  const curves = useMemo(
    () => costCurves(list, trip, { extraMin, extraKm }, profile, one => passes(filter, one)),
    [list, trip, extraMin, extraKm, profile, filter],
  );
  if (curves.series.length === 0) {
    return null;
  }

  const leadSentence = ({ fromMin, fromKm, provider }: CostCurves['leaders'][number]): string => {
    const from = tripTitle(locale, simpleTrip(fromMin, fromKm));
    const key = fromMin === trip.durationMin ? 'longer.leadsNow' : 'longer.leadsFrom';
    return t(provider ? key : 'longer.noneFrom', { trip: from, provider: provider?.source.name });
  };

  return (
    <Section title={t('longer.chart')}>
      <Hint>
        {t('longer.upTo', { trip: tripTitle(locale, extendTrip(trip, extraMin, extraKm)) })}
      </Hint>
      <CostChart curves={curves} />
      <View>
        {curves.leaders.map(leader => (
          <AppText key={leader.fromMin} variant="small">
            {leadSentence(leader)}
          </AppText>
        ))}
      </View>
      <View>
        {curves.series.map(({ provider: { source }, points }) => (
          <Hint key={source.id}>
            {`${source.name}: ${totalChange(locale, shown, points[0], points[points.length - 1])}`}
          </Hint>
        ))}
      </View>
      <PriceCaveats />
    </Section>
  );
}
