import { aPackage, aPlan, aTariff } from '@mennyi/dev/samples';
import {
  activationOf,
  BASIC_PROFILE,
  billingName,
  breakdownOf,
  conditionsOf,
  otherBillings,
  otherPlanOffers,
  simpleTrip,
  usesMadeUpFigures,
  walkUpOffer,
  type Offer,
  type Package,
} from '..';
import { aTrip, firstRow, listWith } from '../../test/trials';

const named = ({ option, totalHuf }: Offer): string =>
  `${billingName(option, 'en')}: ${totalHuf}`.replace(/\u00a0/g, ' ');

const hours = (count: number, priceHuf: number, more: Partial<Package> = {}): Package =>
  aPackage({ id: `${count}h`, kind: 'hourly', durationMin: count * 60, priceHuf, ...more });

describe('a breakdown', () => {
  it('keeps each quantity and rate beside its cost', () => {
    const list = listWith({ perMinuteHuf: 32.3, perKmHuf: 48.15, includedKmPerDay: 5 });
    const trip = simpleTrip(15, 8.7);
    expect(breakdownOf(firstRow(list, trip), trip)).toEqual([
      { key: 'time', quantity: 15, rateHuf: 32.3, huf: 485 },
      { key: 'distance', quantity: 3.7, rateHuf: 48.15, huf: 178 },
      { key: 'includedKm', quantity: 5, huf: 0 },
    ]);
  });
});

describe('conditions', () => {
  it('come gravest first', () => {
    const note = { en: 'From 20', hu: '20 évtől' };
    const trip = aTrip({ zoneId: 'erd' });
    const row = firstRow(listWith({ maxDurationMin: 15, madeUp: true }, { note }), trip);
    expect(conditionsOf(row, trip)).toEqual([
      { key: 'zoneNotServed' },
      { key: 'overCap', durationMin: 15 },
      { key: 'madeUp' },
      { key: 'note', text: note },
    ]);
  });

  it('call a price made up only when it uses an invented figure', () => {
    const zones = [{ id: 'erd', name: 'Érd', feeHuf: 0, madeUp: true }];
    const list = listWith({}, {}, { madeUp: true, zones });
    const trips = [aTrip(), aTrip({ airport: 'to' }), aTrip({ zoneId: 'erd' })];
    const verdicts = trips.map(trip => usesMadeUpFigures(firstRow(list, trip), trip));
    expect(verdicts).toEqual([false, true, true]);
  });
});

describe('other options', () => {
  const othersAmong = (packages: Package[], durationMin: number): string[] => {
    const trip = simpleTrip(durationMin, 0);
    return otherBillings(firstRow(listWith({ packages }), trip), trip).map(named);
  };

  it('include a package that is half used, beats per-minute billing anyway, or is multi-day', () => {
    const week = hours(168, 90_000, { kind: 'multiday' });
    const packages = [hours(1, 3_000), hours(2, 7_000), hours(3, 8_000), hours(4, 5_000), week];
    expect(othersAmong(packages, 60)).toEqual([
      '4-hour package: 5000',
      'Per minute: 6000',
      '2-hour package: 7000',
      '7-day package: 90000',
    ]);
  });

  it('include the cheapest chain, and nothing twice', () => {
    expect(othersAmong([hours(1, 3_000, { combines: true }), hours(3, 5_000)], 180)).toEqual([
      '3 × 1 h: 9000',
      '1-hour package: 15000',
      'Per minute: 18000',
    ]);
    expect(othersAmong([hours(1, 3_000, { combines: true })], 61)).toEqual(['Per minute: 6100']);
  });

  it('include the other plans that allow the trip', () => {
    const plans = [null, 20, 19].map((maxDurationMin, at) =>
      aPlan({ id: `${at}`, vehicleTariffs: [aTariff({ startFeeHuf: at, maxDurationMin })] }),
    );
    const row = firstRow(listWith({}, {}, { plans }), aTrip());
    expect(otherPlanOffers(row, aTrip()).map(named)).toEqual(['Per minute: 2801']);
  });
});

describe('a price that must be booked', () => {
  const trip = simpleTrip(180, 0);
  const booked = hours(3, 5_000, { activation: 'bookAhead' });

  it('has the price of walking up to the car beside it', () => {
    const packages = [booked, hours(1, 3_000, { combines: true })];
    const row = firstRow(listWith({ packages }), trip);
    const walkUp = walkUpOffer(row, trip, BASIC_PROFILE)!;
    expect(activationOf(row.option)).toBe('bookAhead');
    expect([named(walkUp), activationOf(walkUp.option)]).toEqual(['3 × 1 h: 9000', 'automatic']);
  });

  it('has none for a car that can only be booked', () => {
    const row = firstRow(listWith({ perMinuteUpToMin: 0, packages: [booked] }), trip);
    expect(walkUpOffer(row, trip, BASIC_PROFILE)).toBeNull();
  });
});
