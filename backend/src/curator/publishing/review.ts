import {
  BASIC_PROFILE,
  cheapestRow,
  describeChange,
  diffLists,
  formatHuf,
  formatSignedHuf,
  groupChanges,
  prepareList,
  rankTrip,
  simpleTrip,
  type Change,
  type DraftList,
  type PriceList,
} from '@mennyi/pricing';
import { describeTrip } from '../quoting/quoteTable';
import { counted } from '../refusal';
import { table } from '../terminal';
import { staleCautions, zoneCautions } from './cautions';

const TYPICAL_TRIPS = [
  simpleTrip(15, 5),
  simpleTrip(60, 15),
  simpleTrip(240, 40),
  simpleTrip(1440, 150),
  simpleTrip(2880, 300),
];

export function summaryOf({ providers, sample }: DraftList): string {
  const plans = providers.flatMap(provider => provider.plans);
  const tariffs = plans.flatMap(plan => plan.vehicleTariffs);
  const counts = [
    counted(providers.length, 'provider'),
    counted(plans.length, 'plan'),
    counted(tariffs.length, 'tariff'),
    counted(tariffs.flatMap(tariff => tariff.packages).length, 'package'),
  ];
  return counts.join(', ') + (sample ? ' (sample prices)' : '');
}

export function reviewAgainstLive(live: PriceList | null, draft: DraftList): string {
  const heading = live
    ? `Compared with the live list, version ${live.version}:`
    : 'Nothing is published yet, so everything is added:';
  const cautions = [...staleCautions(live, draft), ...zoneCautions(draft)];
  return [heading, reviewOf(live, draft), ...cautions].join('\n\n');
}

/** What users will see on the Updates tab, and what it does to typical trips. */
export function reviewOf(before: DraftList | null, after: DraftList): string {
  const groups = groupChanges(diffLists(before, after), 'en').map(({ title, changes }) =>
    [`${title}: ${counted(changes.length, 'change')}`, ...changes.map(lineOf)].join('\n'),
  );
  return groups.length > 0 ? [...groups, typicalTrips(before, after)].join('\n\n') : 'No changes.';
}

function lineOf(change: Change): string {
  const { subject, text, effect } = describeChange(change, 'en');
  return `  ${effect.padEnd(8)} ${subject && `${subject}: `}${text}`;
}

function typicalTrips(before: DraftList | null, after: DraftList): string {
  const lists = [before && prepareList(before), prepareList(after)];
  const rows = TYPICAL_TRIPS.map(trip => {
    const [old, next] = lists.map(list => list && cheapestRow(rankTrip(list, trip, BASIC_PROFILE)));
    return [
      describeTrip(trip),
      ...[old, next].map(row => (row ? formatHuf(row.totalHuf, 'en') : 'none')),
      old && next ? formatSignedHuf(next.totalHuf - old.totalHuf, 'en') : '',
      next ? `${next.vehicle.provider.source.name} · ${next.vehicle.model}` : '',
    ];
  });
  const grid = table(
    { Trip: 'left', Before: 'right', After: 'right', Change: 'right', 'Cheapest after': 'left' },
    rows,
  );
  return `The cheapest total of typical trips, with the plans that everyone has:\n${grid}`;
}
