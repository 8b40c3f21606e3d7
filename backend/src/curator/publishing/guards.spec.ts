import {
  aList,
  aPackage,
  aPlan,
  aProvider,
  aTariff,
  sampleList,
  scaledList,
} from '@mennyi/dev/samples';
import { anyList, SEED } from '@mennyi/dev/samples/arbitraries';
import type { DraftList, Plan, Provider, Tariff } from '@mennyi/pricing';
import fc from 'fast-check';
import { enforceGuards } from './guards';
import { largeChanges } from './largeChanges';

function listOf(
  tariff: Partial<Tariff>,
  plan?: Partial<Plan>,
  provider?: Partial<Provider>,
): DraftList {
  const vehicleTariffs = [aTariff({ packages: [aPackage()], ...tariff })];
  const zones = [{ id: 'erd', name: 'Érd', feeHuf: 900 }];
  const plans = [aPlan({ vehicleTariffs, ...plan })];
  return aList({ providers: [aProvider({ airportFeeHuf: 2000, zones, plans, ...provider })] });
}

const live = listOf({});
const SLIP = { perMinuteHuf: 1000 };

describe('large changes', () => {
  it.each<[string, DraftList, string]>([
    [
      'more than double',
      listOf({ perMinuteHuf: 200.01 }),
      'Provider · Basic · City car · Per minute: 100 → 200.01',
    ],
    ['below half', listOf({ perKmHuf: 39.99 }), 'Per km: 80 → 39.99'],
    ['to 0', listOf({ minChargeHuf: 0 }), 'Minimum charge: 500 → 0'],
    ['from 0', listOf({}, { monthlyFeeHuf: 1 }), 'Monthly fee: 0 → 1'],
    ['a new tariff id', listOf({ ...SLIP, id: 'new', vehicleModel: 'CITY CAR' }), '100 → 1,000'],
    ['a new vehicle name', listOf({ ...SLIP, vehicleModel: 'New' }), '100 → 1,000'],
    ['a new id in a renamed plan', listOf({ ...SLIP, id: 'new' }, { name: 'New' }), '100 → 1,000'],
    ['a tariff moved to a new plan', listOf(SLIP, { id: 'new', name: 'New' }), '100 → 1,000'],
    [
      'a new package id',
      listOf({ packages: [aPackage({ id: 'new', priceHuf: 1500 })] }),
      '15,000 → 1,500',
    ],
    ['a first parking rate', listOf({ parkingPerMinuteHuf: 850 }), 'Per parked minute: 100 → 850'],
    ['a first charging credit', listOf({ chargingCreditPerKwhHuf: 9000 }), '0 → 9,000'],
    [
      "a plan's first airport fee",
      listOf({}, { airportFees: { toHuf: 2000, fromHuf: 20 } }),
      '2,000 → 20',
    ],
    [
      "a plan's first zone fee",
      listOf({}, { zoneFeesHuf: { erd: 9000 } }),
      'Érd · Zone fee: 900 → 9,000',
    ],
    [
      "a vehicle's first vignette",
      listOf({ vignettes: [{ days: 10, priceHuf: 60 }] }),
      '6,000 → 60',
    ],
    ['a vignette', { ...live, vignettes: [{ days: 10, priceHuf: 60 }] }, '6,000 → 60'],
    [
      'hours typed as minutes',
      listOf({ packages: [aPackage({ durationMin: 24 })] }),
      'Package length: 1\u00a0day → 24\u00a0min',
    ],
    [
      'a stray zero in a distance',
      listOf({ packages: [aPackage({ includedKm: 2000 })] }),
      '200\u00a0km → 2,000\u00a0km',
    ],
    ["a provider's lost id", listOf({}, {}, { id: 'new' }), 'Provider: its id is no longer'],
    ["a plan's lost id", listOf({}, { id: 'new' }), 'Basic: its id is no longer "basic"'],
    [
      "a zone's lost id",
      listOf({}, {}, { zones: [{ id: 'new', name: 'ÉRD', feeHuf: 900 }] }),
      'Érd: its id is no longer "erd"',
    ],
    ['a provider that is gone', { ...live, providers: [] }, 'Provider: the provider vanishes'],
    ['a provider out of service', listOf({}, {}, { active: false }), 'vanishes'],
    ['a provider without cars', listOf({}, { vehicleTariffs: [] }), 'vanishes'],
  ])('include %s', (_, draft, words) => {
    expect(largeChanges(live, draft)).toEqual([expect.stringContaining(words)]);
  });

  it.each<[string, DraftList]>([
    ['exactly double and half', listOf({ perMinuteHuf: 200, perKmHuf: 40 })],
    ['a new id of a tariff, which no phone keeps', listOf({ id: 'a' })],
    ['a renamed plan', listOf({}, { name: 'New' })],
    ['a first limit', listOf({ maxDurationMin: 60, includedKmPerDay: 100 })],
    [
      'a package three times as long',
      listOf({ packages: [aPackage({ durationMin: 4320, includedKm: 600 })] }),
    ],
    [
      'a second package of one length',
      listOf({ packages: [aPackage({ id: 'b', startFeeHuf: 9 }), aPackage()] }),
    ],
  ])('leave out %s', (_, draft) => {
    expect(largeChanges(live, draft)).toEqual([]);
  });

  it('are seen through new ids throughout', () => {
    const draft = listOf({ ...SLIP, id: 'a' }, { id: 'b' }, { id: 'c' });
    expect(largeChanges(live, draft)).toContainEqual(expect.stringContaining('100 → 1,000'));
  });

  it('are seen when two vehicles swap their prices along with their ids', () => {
    const cars = (cheap: string, dear: string): DraftList =>
      listOf(
        {},
        {
          vehicleTariffs: [
            aTariff({ vehicleModel: cheap }),
            aTariff({ ...SLIP, id: 'dear', vehicleModel: dear }),
          ],
        },
      );
    expect(largeChanges(cars('A', 'B'), cars('B', 'A'))).toHaveLength(2);
  });

  it('are never found between a list and itself', () => {
    fc.assert(
      fc.property(anyList, list => expect(largeChanges(list, list)).toEqual([])),
      { seed: SEED },
    );
  });
});

describe('the guards', () => {
  it('give every reason at once', () => {
    expect(() => enforceGuards(live, { ...listOf(SLIP), sample: true }, {})).toThrow(
      /--allow-sample[^]*--accept-large-changes/,
    );
  });

  it('refuse a list that phones could not keep, whatever is waived', () => {
    const waivers = { allowSample: true, acceptLargeChanges: true, aboveVersion: 1 };
    expect(() => enforceGuards(null, scaledList(sampleList, 10), waivers)).not.toThrow();
    expect(() => enforceGuards(null, scaledList(sampleList, 20), waivers)).toThrow('keep 1.8 MB');
  });
});
