import { aList, aPlan, aProvider, aTariff } from '@mennyi/dev/samples';
import { anyList, anyProfile, anyTrip, SEED } from '@mennyi/dev/samples/arbitraries';
import fc from 'fast-check';
import {
  BASIC_PROFILE,
  breakdownOf,
  extendTrip,
  prepareList,
  rankTrip,
  simpleTrip,
  TRIP_RANGES,
  type Plan,
  type PriceList,
  type Profile,
  type Provider,
  type Row,
  type Tariff,
  type Trip,
} from '../src';

export function listWith(
  tariff: Partial<Tariff>,
  plan: Partial<Plan> = {},
  provider: Partial<Provider> = {},
): PriceList {
  const plans = [aPlan({ vehicleTariffs: [aTariff(tariff)], ...plan })];
  return aList({ providers: [aProvider({ plans, ...provider })] });
}

/** 20 minutes and 10 km. */
export function aTrip(fields: Partial<Trip> = {}): Trip {
  return { ...simpleTrip(20, 10), ...fields };
}

export function firstRow(list: PriceList, trip: Trip, profile: Partial<Profile> = {}): Row {
  return rankTrip(prepareList(list), trip, { ...BASIC_PROFILE, ...profile })[0]!;
}

export function linesOf(row: Row, trip: Trip): string {
  return breakdownOf(row, trip)
    .map(line => `${line.key} ${line.huf}`)
    .join(', ');
}

/** Checks seeded random trips, some of them stretched as far as a longer trip can go. */
export function forRandomTrips(
  numRuns: number,
  check: (list: PriceList, trip: Trip, profile: Profile) => void,
  lists = anyList,
): void {
  const { extraMin, extraKm } = TRIP_RANGES;
  const cases = lists.chain(list =>
    fc.tuple(fc.constant(list), anyTrip(list), anyProfile(list), fc.nat(9)),
  );
  fc.assert(
    fc.property(cases, ([list, trip, profile, lot]) => {
      check(list, lot === 9 ? extendTrip(trip, extraMin.max, extraKm.max) : trip, profile);
    }),
    { seed: SEED, numRuns },
  );
}
