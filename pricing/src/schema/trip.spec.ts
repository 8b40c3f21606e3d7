import { extendTrip, simpleTrip, tripSchema, type Trip } from '..';
import { aTrip } from '../../test/trials';

describe('a trip', () => {
  it('needs only a duration and a distance', () => {
    const longest = { durationMin: 43_200, distanceKm: 5_000 };
    expect(tripSchema.parse(longest)).toEqual(simpleTrip(43_200, 5_000));
  });

  const discount = { providerId: 'limo', percent: 10 };

  it.each<[keyof Trip, unknown]>([
    ['durationMin', 0],
    ['durationMin', 43_201],
    ['durationMin', 1.5],
    ['distanceKm', -5],
    ['distanceKm', 5_000.1],
    ['distanceKm', 7.55],
    ['parkedMin', 21],
    ['chargedKwh', 200.01],
    ['discounts', [{ ...discount, percent: 100.1 }]],
    ['discounts', [discount, discount]],
  ])('refuses %s %j', (key, value) => {
    const issues = tripSchema.safeParse({ ...aTrip(), [key]: value }).error?.issues;
    expect(issues?.map(issue => issue.path[0])).toEqual([key]);
  });

  it('grows without a binary fraction, and never parks for longer than it lasts', () => {
    expect(extendTrip(simpleTrip(20, 0.1), 60, 0.2)).toEqual(simpleTrip(80, 0.3));
    expect(extendTrip(aTrip({ parkedMin: 15 }), -10, 0).parkedMin).toBe(10);
  });
});
