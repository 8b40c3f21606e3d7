import { aList, aPackage, aPlan, aProvider, aTariff } from '@mennyi/dev/samples';
import {
  BASIC_PROFILE,
  breakdownOf,
  cheapestRow,
  otherBillings,
  prepareList,
  priceVehicle,
  rankTrip,
  type Plan,
  type PriceList,
  type Tariff,
} from '..';
import { aTrip, firstRow, forRandomTrips, listWith } from '../../test/trials';

const planOf = (id: string, tariff: Partial<Tariff>, eligibility: string[] = []): Plan =>
  aPlan({ id, eligibility, vehicleTariffs: [aTariff({ id, ...tariff })] });

const listOf = (...plans: Plan[]): PriceList => aList({ providers: [aProvider({ plans })] });

describe('plans', () => {
  const list = listOf(
    planOf('basic', {}),
    planOf('plus', { perMinuteHuf: 90, vehicleModel: ' CITY CAR' }),
    planOf('student', { perMinuteHuf: 80 }, ['student']),
  );

  it.each([
    [[], [], 'basic', 'plus'],
    [[], ['student'], 'basic', 'student'],
    [['student'], [], 'basic', 'plus'],
    [['plus'], [], 'plus', 'student'],
    [['student'], ['student'], 'student', undefined],
  ])('holding %j as %j, uses %s and flags %s', (heldPlanIds, eligibility, used, flagged) => {
    const row = firstRow(list, aTrip(), { heldPlanIds, eligibility });
    expect([row.tariff.source.id, row.alternative?.tariff.source.id]).toEqual([used, flagged]);
  });

  it('flags no plan whose saving rounds away', () => {
    const close = listOf(planOf('basic', {}), planOf('plus', { perMinuteHuf: 99.99 }));
    expect(firstRow(close, aTrip()).alternative).toBeNull();
  });

  it('leaves out a disabled provider', () => {
    expect(firstRow(list, aTrip(), { disabledProviderIds: ['provider'] })).toBeUndefined();
  });
});

describe('rows', () => {
  it('gives a tie to per-minute billing', () => {
    const list = listWith({ packages: [aPackage({ priceHuf: 2_800 })] });
    expect(firstRow(list, aTrip()).option.kind).toBe('perMinute');
  });

  it('puts a vehicle over its cap last, and never calls it the cheapest', () => {
    const vehicleTariffs = [
      aTariff({ id: 'van', vehicleModel: 'Van', vehicleCategory: 'Van', maxDurationMin: 19 }),
      aTariff({ startFeeHuf: 100, maxDurationMin: 20 }),
    ];
    const rows = rankTrip(prepareList(listWith({}, { vehicleTariffs })), aTrip(), BASIC_PROFILE);
    expect(rows.map(row => `${row.totalHuf} ${row.available}`)).toEqual([
      '2900 true',
      '2800 false',
    ]);
    expect(cheapestRow(rows)).toBe(rows[0]);
    expect(cheapestRow(rows, ['van'])).toBeNull();
  });
});

describe('on random lists and trips', () => {
  it('lines add up to a total that is whole and not negative', () => {
    forRandomTrips(200, (list, trip, profile) => {
      for (const row of rankTrip(prepareList(list), trip, profile)) {
        const amounts = breakdownOf(row, trip).map(line => line.huf);
        expect(amounts.every(Number.isInteger)).toBe(true);
        expect(amounts.reduce((sum, huf) => sum + huf, 0)).toBe(row.totalHuf);
        expect(row.totalHuf).toBeGreaterThanOrEqual(0);
      }
    });
  });

  it('the chosen option is the cheapest, also when its vehicle is priced alone', () => {
    forRandomTrips(200, (list, trip, profile) => {
      for (const row of rankTrip(prepareList(list), trip, profile)) {
        const others = otherBillings(row, trip).map(offer => offer.totalHuf);
        expect(Math.min(...others)).toBeGreaterThanOrEqual(row.totalHuf);
        expect(priceVehicle(row.vehicle, trip, profile)?.totalHuf).toBe(row.totalHuf);
      }
    });
  });

  it("holding one more plan never raises an available row's total", () => {
    forRandomTrips(200, (list, trip, profile) => {
      for (const row of rankTrip(prepareList(list), trip, profile).filter(one => one.available)) {
        for (const plan of row.vehicle.provider.plans) {
          const heldPlanIds = [...profile.heldPlanIds, plan.source.id];
          const after = priceVehicle(row.vehicle, trip, { ...profile, heldPlanIds });
          expect(after?.totalHuf).toBeLessThanOrEqual(row.totalHuf);
        }
      }
    });
  });
});
