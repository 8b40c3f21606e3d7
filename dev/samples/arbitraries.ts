import {
  AIRPORT_LEGS,
  TRIP_RANGES,
  type PriceList,
  type Profile,
  type Trip,
} from '@mennyi/pricing';
import fc from 'fast-check';
import { FLAGS } from './anyList';
import { anyNumber } from './anyNumber';

export { anyList } from './anyList';

export const SEED = 20_270_107;

/** A trip that the forms accept, with the list's own zones and providers. */
export function anyTrip({ providers }: PriceList): fc.Arbitrary<Trip> {
  const zoneIds = providers.flatMap(provider => provider.zones.map(zone => zone.id));
  const discount = fc.record({
    providerId: fc.constantFrom(...providers.map(provider => provider.id)),
    percent: anyNumber(TRIP_RANGES.discountPercent, 40, [10, 50, 100]),
  });
  return fc
    .record({
      durationMin: anyNumber(TRIP_RANGES.durationMin, 4_500, [1, 20, 60, 61, 240, 1440, 1441]),
      distanceKm: anyNumber(TRIP_RANGES.distanceKm, 400, [0, 10, 100]),
      parkedMin: anyNumber(TRIP_RANGES.parkedMin, 3_000, [0]),
      airport: fc.constantFrom(...AIRPORT_LEGS),
      zoneId: fc.oneof(fc.constant(null), fc.constantFrom(null, ...zoneIds)),
      discounts: fc.uniqueArray(discount, { maxLength: 2, selector: one => one.providerId }),
      vignette: fc.boolean(),
      chargedKwh: anyNumber(TRIP_RANGES.chargedKwh, 40, [0]),
    })
    .map(trip => ({ ...trip, parkedMin: trip.parkedMin % (trip.durationMin + 1) }));
}

export function anyProfile({ providers }: PriceList): fc.Arbitrary<Profile> {
  const providerIds = providers.map(provider => provider.id);
  return fc.record({
    heldPlanIds: fc.subarray(providers.flatMap(provider => provider.plans.map(plan => plan.id))),
    eligibility: fc.subarray(FLAGS),
    disabledProviderIds: fc.oneof(
      { weight: 4, arbitrary: fc.constant([]) },
      { weight: 1, arbitrary: fc.subarray(providerIds) },
    ),
  });
}
