import { aPackage, hardestList, sampleList } from '@mennyi/dev/samples';
import { SEED } from '@mennyi/dev/samples/arbitraries';
import fc from 'fast-check';
import {
  BASIC_PROFILE,
  breakdownOf,
  LIST_RANGES,
  prepareList,
  rankTrip,
  TRIP_RANGES,
  type Offer,
  type PriceList,
  type Profile,
  type Trip,
} from '..';
import { exact, ONE, type Bill } from '../../test/oracle';
import { oracleRows } from '../../test/oracleRows';
import { aTrip, forRandomTrips, listWith } from '../../test/trials';
import { LINE_KEYS } from './ledger';

function describeOffer(offer: Offer, trip: Trip): string {
  const { tariff, option, totalHuf } = offer;
  const bought = option.parts.map(({ pkg, count }) => `${count} × ${pkg.source.id}`);
  const lines = breakdownOf(offer, trip).flatMap(({ key, huf }) => (huf ? `${key} ${huf}` : []));
  return [tariff.source.id, option.kind, ...bought, ...lines, totalHuf].join(', ');
}

function describeBill({ tariff, kind, bought, amounts, totalHuf }: Bill): string {
  const lines = LINE_KEYS.flatMap(key => amounts.filter(([own]) => own === key)).map(
    ([key, amount]) => {
      const remainder = ((amount % ONE) + ONE) % ONE;
      return { key, floor: amount - remainder, remainder };
    },
  );
  while (lines.reduce((all, line) => all + line.floor, 0n) < exact(totalHuf)) {
    const largest = lines.reduce((a, b) => (b.remainder > a.remainder ? b : a));
    Object.assign(largest, { floor: largest.floor + ONE, remainder: 0n });
  }
  const shown = lines.flatMap(({ key, floor }) => (floor ? `${key} ${floor / ONE}` : []));
  const packages = bought.map(([pkg, count]) => `${count} × ${pkg.id}`);
  return [tariff.id, kind, ...packages, ...shown, totalHuf].join(', ');
}

function expectAgreement(list: PriceList, trip: Trip, profile: Profile): void {
  const rows = rankTrip(prepareList(list), trip, profile).map(row => ({
    offer: describeOffer(row, trip),
    alternative: row.alternative ? describeOffer(row.alternative, trip) : undefined,
    flags: [row.available, row.overCap, row.zoneNotServed],
  }));
  expect(rows).toEqual(
    oracleRows(list, trip, profile).map(({ bill, alternative, overCap, zoneNotServed }) => ({
      offer: describeBill(bill),
      alternative: alternative && describeBill(alternative),
      flags: [!overCap && !zoneNotServed, overCap, zoneNotServed],
    })),
  );
}

/** Combining packages that are close in value, so that a chain ruled out by mistake matters. */
const closeChains = fc
  .record({
    packages: fc.array(
      fc.tuple(fc.nat(7), fc.nat(14), fc.nat(30), fc.nat(4), fc.nat(40), fc.nat(150)),
      { minLength: 3, maxLength: 9 },
    ),
    parkingPerMinuteHuf: fc.option(fc.nat(40), { nil: undefined }),
    includedKmPerDay: fc.constantFrom(0, 100),
  })
  .map(({ packages, ...tariff }) =>
    listWith({
      ...tariff,
      packages: packages.map(([doublings, odd, markup, km, overtime, overKmHuf], at) => {
        const durationMin = (15 + odd) * 2 ** doublings;
        return aPackage({
          id: `package-${at}`,
          combines: true,
          durationMin,
          priceHuf: durationMin * 20 + markup * (markup % 3) * 5,
          includedKm: Math.floor((durationMin * km) / 10),
          overtimePerMinuteHuf: 17 + overtime,
          overKmHuf,
        });
      }),
    }),
  );

describe('the engine agrees with a naive BigInt pricing on rows, ties, alternatives and lines', () => {
  it.each([
    ['random lists', 1_500, undefined],
    ['the sample', 40, fc.constant(sampleList)],
    ['chains that are close in price', 3_000, closeChains],
    ['the most chains that a list may have', 60, fc.constant(hardestList(3))],
  ])('for %s', (_, runs, lists) => {
    forRandomTrips(runs, (list, trip, profile) => expectAgreement(list, trip, profile), lists);
  });

  it('for the longest trips at the highest prices', () => {
    const { price, rate, packageMin } = LIST_RANGES;
    const { durationMin, extraMin, distanceKm, extraKm } = TRIP_RANGES;
    const property = fc.property(fc.nat(20), fc.nat(999), fc.boolean(), (less, off, byMinute) => {
      const [huf, rateHuf] = [price.max - less, (rate.max * 100 - less) / 100];
      const pkg = aPackage({
        kind: 'multiday',
        durationMin: packageMin.min,
        priceHuf: huf,
        startFeeHuf: huf,
        includedKm: 0,
        overKmHuf: rateHuf,
      });
      const tariff = {
        electric: true,
        perMinuteHuf: rateHuf,
        perKmHuf: rateHuf,
        chargingCreditPerKwhHuf: rateHuf,
        perMinuteUpToMin: byMinute ? undefined : 0,
        vignettes: [{ days: 1, priceHuf: huf }],
        packages: [pkg],
      };
      const trip = aTrip({
        durationMin: durationMin.max + extraMin.max - less,
        distanceKm: ((distanceKm.max + extraKm.max) * 10 - less) / 10,
        discounts: [{ providerId: 'provider', percent: off / 10 }],
        chargedKwh: off / 100,
        airport: 'both',
        vignette: true,
      });
      const provider = { airportFeeHuf: huf, vignetteIncluded: false };
      expectAgreement(listWith(tariff, {}, provider), trip, BASIC_PROFILE);
    });
    fc.assert(property, { seed: SEED, numRuns: 1_000 });
  });
});
