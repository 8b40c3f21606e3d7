import { aList, aPackage, aPlan, aProvider, aTariff, sampleList } from '@mennyi/dev/samples';
import { anyList, anyProfile, anyTrip, SEED } from '@mennyi/dev/samples/arbitraries';
import fc from 'fast-check';
import { BASIC_PROFILE, cheapestRow, inCategories, prepareList, rankTrip } from '../estimate';
import { extendTrip, simpleTrip, type Tariff } from '../schema';
import { costCurves, type CostCurves } from '.';

/** One provider for each tariff, as a 20-minute trip grows. */
function curvesOf(tariffs: Record<string, Partial<Tariff>>, extraMin: number): CostCurves {
  const providers = Object.entries(tariffs).map(([id, tariff]) =>
    aProvider({ id, plans: [aPlan({ id, vehicleTariffs: [aTariff({ id, ...tariff })] })] }),
  );
  const list = prepareList(aList({ providers }));
  return costCurves(list, simpleTrip(20, 0), { extraMin, extraKm: 0 }, BASIC_PROFILE);
}

const leadersOf = ({ leaders }: CostCurves) =>
  leaders.map(({ fromMin, provider, totalHuf }) => [fromMin, provider?.source.id, totalHuf]);

function expectToMatchResults(...inputs: Parameters<typeof costCurves>): void {
  const [list, trip, { extraMin, extraKm }, profile, includes = () => true] = inputs;
  const curves = costCurves(...inputs);
  const results = Array.from({ length: extraMin + 1 }, (_, min) =>
    rankTrip(list, extendTrip(trip, min, (extraKm * min) / extraMin), profile).filter(
      row => row.available && includes(row.vehicle),
    ),
  );

  const winners = results
    .map(rows => cheapestRow(rows))
    .map((row, min) => [
      trip.durationMin + min,
      row?.vehicle.provider.source.id,
      row?.totalHuf ?? null,
    ]);
  expect(leadersOf(curves)).toEqual(
    winners.filter(([, id], min) => min === 0 || id !== winners[min - 1]?.[1]),
  );
  for (const { fromMin, fromKm } of curves.leaders) {
    const min = fromMin - trip.durationMin;
    expect(fromKm).toBe(extendTrip(trip, min, (extraKm * min) / extraMin).distanceKm);
  }

  const drawn = curves.series[0]?.points.map(point => point.durationMin - trip.durationMin) ?? [];
  const minutes = [...new Set([0, ...drawn, extraMin])].sort((a, b) => a - b);
  const withCars = new Set(results.flat().map(row => row.vehicle.provider));
  expect(curves.series.map(({ provider, points }) => [provider.source.id, points])).toEqual(
    list.providers
      .filter(provider => withCars.has(provider))
      .map(provider => [
        provider.source.id,
        minutes.map(min => ({
          durationMin: trip.durationMin + min,
          totalHuf: results[min]?.find(row => row.vehicle.provider === provider)?.totalHuf ?? null,
        })),
      ]),
  );
}

describe('costCurves', () => {
  it('names the minute at which the lead changes, and at which no car is left', () => {
    const curves = curvesOf(
      {
        quick: { maxDurationMin: 400 },
        steady: { startFeeHuf: 3_000, perMinuteHuf: 70, maxDurationMin: 333 },
        never: { maxDurationMin: 19 },
      },
      1_000,
    );
    expect(leadersOf(curves)).toEqual([
      [20, 'quick', 2_000],
      [101, 'steady', 10_070],
      [334, 'quick', 33_400],
      [401, undefined, null],
    ]);
    expect(curves.series.map(({ provider }) => provider.source.id)).toEqual(['quick', 'steady']);
  });

  it('draws both sides of a step', () => {
    const packages = [aPackage({ kind: 'multiday', durationMin: 2_880 })];
    expect(curvesOf({ days: { packages } }, 10_080).series[0]?.points).toEqual(
      expect.arrayContaining([
        { durationMin: 5_760, totalHuf: 30_000 },
        { durationMin: 5_761, totalHuf: 45_000 },
      ]),
    );
  });

  it('keeps a week of quarter-hour steps few enough to draw', () => {
    const packages = [aPackage({ kind: 'multiday', durationMin: 15, priceHuf: 900 })];
    const { series } = curvesOf({ one: { packages }, twin: { packages } }, 10_080);
    expect(series[0]?.points).toHaveLength(200);
  });

  it('holds this trip alone when no minutes are added', () => {
    const curves = curvesOf({ only: {} }, 0);
    expect(curves.series[0]?.points).toEqual([{ durationMin: 20, totalHuf: 2_000 }]);
    expect(leadersOf(curves)).toEqual([[20, 'only', 2_000]]);
  });

  it.each([
    { extraMin: 60, extraKm: 30 },
    { extraMin: 3_000, extraKm: 300 },
  ])('misses no lead among the small cars of the sample over $extraMin minutes', extra => {
    expectToMatchResults(prepareList(sampleList), simpleTrip(20, 10), extra, BASIC_PROFILE, car =>
      inCategories(car, ['small']),
    );
  });

  it('agrees with Results at every point, and on the leader at every minute', () => {
    const anyExtra = fc.record({
      extraMin: fc.integer({ min: 1, max: 600 }),
      extraKm: fc.nat(400),
    });
    const anyFilter = fc.subarray(['small', 'van']);
    fc.assert(
      fc.property(anyList, anyExtra, anyFilter, fc.gen(), (source, extra, categories, draw) => {
        const [trip, profile] = [draw(anyTrip, source), draw(anyProfile, source)];
        expectToMatchResults(prepareList(source), trip, extra, profile, vehicle =>
          inCategories(vehicle, categories),
        );
      }),
      { seed: SEED, numRuns: 100 },
    );
  });
});
