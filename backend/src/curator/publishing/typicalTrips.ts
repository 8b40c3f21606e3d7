import {
  BASIC_PROFILE,
  cheapestRow,
  formatHuf,
  formatSignedHuf,
  prepareList,
  rankTrip,
  simpleTrip,
  type DraftList,
} from '@mennyi/pricing';
import { describeTrip } from '../quoting/quoteTable';
import { table } from '../terminal';

const TYPICAL_TRIPS = [
  simpleTrip(15, 5),
  simpleTrip(60, 15),
  simpleTrip(240, 40),
  simpleTrip(1440, 150),
  simpleTrip(2880, 300),
];

export function typicalTrips(before: DraftList | null, after: DraftList): string {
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
