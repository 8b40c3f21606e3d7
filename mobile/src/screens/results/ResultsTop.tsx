import { taxiFareHuf } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Problem } from '../../components/Problem';
import { usePreparedList } from '../../context/PricesContext';
import { useShownTotal } from '../../hooks/useShownTotal';
import { useLocale } from '../../i18n';
import { onlyCategories, tripExtras } from '../../i18n/phrases';
import { isNarrowed, NO_FILTER } from '../../lib/filter';
import type { Journey } from '../../lib/journey';
import { useStack } from '../../navigation/routes';
import { layout } from '../../theme';
import { PriceCaveats } from '../shared/PriceCaveats';
import { FilterChips } from './FilterChips';
import { JourneyRecalculation } from './JourneyRecalculation';
import { PlanHint } from './PlanHint';
import { ResultRow } from './ResultRow';
import type { Results } from './useResults';

function Winner({ results }: { results: Results }): ReactNode {
  const { t } = useLocale();
  const stack = useStack();
  if (results.hero) {
    return <ResultRow row={results.hero} results={results} />;
  }
  if (results.rows.length > 0) {
    return (
      <Card>
        <Problem tone="warning" text={t('results.noneAvailable')} />
      </Card>
    );
  }
  return (
    <EmptyState icon="car-off" title={t('results.empty')}>
      {isNarrowed(results.filter) && (
        <Button
          variant="outlined"
          label={t('results.clearFilters')}
          onPress={() => results.setFilter(NO_FILTER)}
        />
      )}
      <Button label={t('results.openSettings')} onPress={() => stack.navigate('Settings')} />
    </EmptyState>
  );
}

interface Props {
  results: Results;
  journey: Journey | undefined;
}

/** Everything above the list of the other cars. */
export function ResultsTop({ results, journey }: Props): ReactNode {
  const locale = useLocale();
  const { t, huf } = locale;
  const list = usePreparedList();
  const shown = useShownTotal();
  const taxiHuf = taxiFareHuf(list, results.pricedTrip);
  // A journey's category is named here, since its chip may be scrolled out of sight.
  const extras = [
    ...tripExtras(locale, results.pricedTrip, results.names),
    ...(journey ? onlyCategories(locale, list.source, results.filter.categories) : []),
  ];
  return (
    <View style={layout.stack}>
      <View style={layout.tight}>
        {extras.length > 0 && <AppText variant="small">{extras.join(' · ')}</AppText>}
        <Hint>{t('results.source', { version: list.source.version })}</Hint>
        <PriceCaveats />
        {journey && <JourneyRecalculation journey={journey} rows={results.tripRows} />}
      </View>
      {results.vehicles.length > 0 && <FilterChips results={results} />}
      {results.hero && <PlanHint />}
      <Winner results={results} />
      {taxiHuf !== null && (
        <Notice icon="taxi" tone="muted" text={t('results.taxi', { fare: huf(shown(taxiHuf)) })} />
      )}
    </View>
  );
}
