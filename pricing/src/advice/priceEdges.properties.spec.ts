import { sampleList } from '@mennyi/dev/samples';
import { anyList, anyProfile, anyTrip, SEED } from '@mennyi/dev/samples/arbitraries';
import fc from 'fast-check';
import { breakdownOf, prepareList, priceVehicle, rankTrip, type Row } from '../estimate';
import { cheapestOffer } from '../estimate/cheapest';
import { extendTrip, type PriceList, type Trip } from '../schema';
import { priceEdges, type PriceEdges } from '.';
import { coveredMin, risesUntil } from './steps';

interface Case {
  row: Row;
  trip: Trip;
  edges: PriceEdges;
  /** What Results shows for this vehicle on a changed trip, if it is available. */
  changed: (extraMin: number, extraKm: number) => Row | null;
}

const lists = fc.oneof({ weight: 30, arbitrary: anyList }, fc.constant(sampleList));

/** With nothing to pick or book, a rental under way costs what Results would show. */
const listsWithoutChoices = lists.map(
  list =>
    JSON.parse(JSON.stringify(list), (key, value: unknown) =>
      key === 'activation' ? undefined : value,
    ) as PriceList,
);

function casesIn(sources: fc.Arbitrary<PriceList>): Case[] {
  const situations = sources.chain(list =>
    fc.tuple(fc.constant(list), anyTrip(list), anyProfile(list)),
  );
  return fc.sample(situations, { seed: SEED, numRuns: 200 }).flatMap(([list, trip, profile]) =>
    rankTrip(prepareList(list), trip, profile).flatMap(row => {
      const edges = priceEdges(row, trip, profile);
      const changed = (extraMin: number, extraKm: number) => {
        const other = priceVehicle(row.vehicle, extendTrip(trip, extraMin, extraKm), profile);
        return other?.available ? other : null;
      };
      return edges ? [{ row, trip, edges, changed }] : [];
    }),
  );
}

const upTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);

describe('priceEdges against the engine', () => {
  const automatic = casesIn(listsWithoutChoices);
  const mixed = casesIn(lists);

  it('leaves the total as it is for the paid-for minutes, and not for one more', () => {
    const paid = automatic.filter(({ edges }) => edges.paidMin !== null);
    expect(paid.length).toBeGreaterThan(50);
    for (const { row, edges, changed } of paid) {
      const next = Number(edges.paidMin) + 1;
      // Hundreds of minutes stand for a stretch of days: the first ones, a spread, and the edge.
      const tried = upTo(next).filter(min => min < 200 || min % 97 === 0 || min >= next - 1);
      expect(tried.find(min => changed(min, 0)?.totalHuf !== row.totalHuf)).toBe(next);
    }
  });

  it('leaves the total as it is for the paid-for km, and not for 100 m more', () => {
    const paid = automatic.filter(({ edges }) => edges.paidKm !== null);
    expect(paid.length).toBeGreaterThan(50);
    for (const { row, edges, changed } of paid) {
      expect(changed(0, Number(edges.paidKm))?.totalHuf).toBe(row.totalHuf);
      expect(changed(0, Number(edges.paidKm) + 0.1)?.totalHuf).toBeGreaterThan(row.totalHuf);
    }
  });

  it('prices a delay as the trip that is 15 minutes longer', () => {
    for (const { row, edges, changed } of automatic) {
      const { overCap, extraHuf } = edges.delay;
      expect(changed(15, 0)?.totalHuf).toBe(overCap ? undefined : row.totalHuf + extraHuf);
    }
  });

  it('keeps a picked or booked package for the delay and for what is paid for', () => {
    const bound = mixed.filter(({ edges }) => edges.delay.onSamePackage && !edges.delay.overCap);
    expect(bound.length).toBeGreaterThan(50);
    for (const { row, trip, edges } of bound) {
      const billed = (extraMin: number, extraKm: number) =>
        trip.durationMin + extraMin > row.tariff.maxDurationMin
          ? null
          : breakdownOf(row, extendTrip(trip, extraMin, extraKm)).reduce((a, b) => a + b.huf, 0);
      const { paidMin, paidKm, delay } = edges;
      expect(billed(15, 0)).toBe(row.totalHuf + delay.extraHuf);
      expect(billed(paidMin ?? 0, 0)).toBe(row.totalHuf);
      expect(billed(0, paidKm ?? 0)).toBe(row.totalHuf);
      expect(paidMin && billed(paidMin + 1, 0)).not.toBe(row.totalHuf);
      expect(paidKm && billed(0, paidKm + 0.1)).not.toBe(row.totalHuf);
    }
  });

  it('finds the sooner end that trying every minute finds', () => {
    expect(mixed.filter(({ edges }) => edges.sooner).length).toBeGreaterThan(3);
    for (const { row, trip, edges, changed } of mixed) {
      const [nearest] = upTo(Math.min(120, Math.floor(trip.durationMin / 5))).flatMap(minutes => {
        const shorter = changed(-minutes, 0) ?? row;
        const end = trip.durationMin - minutes;
        const lastsMin = coveredMin(shorter.option) || shorter.tariff.perMinuteUpToMin;
        const fits = lastsMin === end && coveredMin(row.option) !== end;
        const savingHuf = row.totalHuf - shorter.totalHuf;
        return fits && savingHuf > 0 ? [[minutes, savingHuf]] : [];
      });
      const { sooner } = edges;
      expect(sooner && [sooner.minutes, sooner.savingHuf]).toEqual(nearest ?? null);
    }
  });

  it('sees no total fall before it is said to stop rising', () => {
    const falls = mixed.flatMap(({ row: { tariff }, trip }) => {
      const totalAt = (min: number) => cheapestOffer(tariff, extendTrip(trip, min, 0)).totalHuf;
      const totals = [0, ...upTo(120)].map(totalAt);
      const fallMin = totals.findIndex((total, min) => total < (totals[min - 1] ?? 0));
      const risingMin = risesUntil(tariff, trip.durationMin) - trip.durationMin;
      return fallMin > 0 ? [{ fallMin, risingMin }] : [];
    });
    expect(falls.length).toBeGreaterThan(3);
    expect(falls.filter(({ fallMin, risingMin }) => fallMin <= risingMin)).toEqual([]);
  });
});
