import {
  BASIC_PROFILE,
  billingName,
  conditionsOf,
  formatDuration,
  formatHuf,
  formatKm,
  formatSignedHuf,
  labelOf,
  prepareList,
  rankTrip,
  type DraftList,
  type Row,
  type Trip,
} from '@mennyi/pricing';
import { table } from '../terminal';
import { inWords } from './estimate';

export function quoteTable(list: DraftList, trip: Trip): string {
  const rows = rankTrip(prepareList(list), trip, BASIC_PROFILE).map(row => {
    const { plan } = row.tariff;
    const warnings = conditionsOf(row, trip).filter(
      ({ key }) => key !== 'note' && key !== 'maxDuration',
    );
    return [
      formatHuf(row.totalHuf, 'en') + (row.available ? '' : '\nunavailable'),
      `${row.vehicle.model}\n${plan.provider.source.name} · ${plan.source.name}`,
      [
        [billingName(row.option, 'en'), ...inWords(row, warnings)].join(' · '),
        ...cheaperPlan(row, list),
      ].join('\n'),
    ];
  });
  return [
    `${describeTrip(trip)}, with the plans that everyone has:`,
    rows.length > 0
      ? table({ Total: 'right', Vehicle: 'left', Billing: 'left' }, rows)
      : 'No vehicle is offered under those plans.',
    list.sample
      ? 'Sample prices: these are not current tariffs.'
      : 'Estimates; actual charges may differ.',
  ].join('\n');
}

export function describeTrip({ durationMin, distanceKm }: Trip): string {
  return `${formatDuration(durationMin, 'en')}, ${formatKm(distanceKm, 'en')}`;
}

function cheaperPlan({ alternative, totalHuf }: Row, list: DraftList): string[] {
  if (!alternative) {
    return [];
  }
  const { name, monthlyFeeHuf, eligibility } = alternative.tariff.plan.source;
  const terms = [
    `${formatHuf(monthlyFeeHuf, 'en')} a month`,
    ...eligibility.map(flag => labelOf(list.eligibilityLabels, flag, 'en')),
  ];
  const saving = formatSignedHuf(alternative.totalHuf - totalHuf, 'en');
  return [`Cheaper with ${name}: ${saving} (${terms.join(', ')})`];
}
