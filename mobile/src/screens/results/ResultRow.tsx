import type { Row } from '@mennyi/pricing';
import { memo, type ReactNode } from 'react';
import { EstimateRow } from '../../components/EstimateRow';
import { HeroCard } from '../../components/HeroCard';
import { Touchable } from '../../components/Touchable';
import { useShownTotal } from '../../hooks/useShownTotal';
import { useLocale } from '../../i18n';
import { isNarrowed } from '../../lib/filter';
import { useStack } from '../../navigation/routes';
import { useEstimateText } from '../shared/useEstimateText';
import { compare } from './comparison';
import type { Results } from './useResults';

interface Props {
  row: Row;
  results: Results;
}

export const ResultRow = memo(({ row, results }: Props): ReactNode => {
  const locale = useLocale();
  const stack = useStack();
  const trip = results.pricedTrip;
  const text = useEstimateText(row, trip);
  const comparison = compare(row, results, locale, useShownTotal());
  const estimate = { ...text, ...comparison, badges: [...comparison.badges, ...text.badges] };
  const title =
    row === results.hero &&
    locale.t(isNarrowed(results.filter) ? 'results.cheapestShown' : 'results.cheapest');

  return (
    <Touchable
      onPress={() =>
        stack.navigate('Detail', { trip, vehicleId: row.vehicle.id, names: results.names })
      }>
      {title ? <HeroCard title={title} estimate={estimate} /> : <EstimateRow estimate={estimate} />}
    </Touchable>
  );
});
