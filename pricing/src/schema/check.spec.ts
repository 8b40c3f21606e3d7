import { aList, aPackage, aTariff } from '@mennyi/dev/samples';
import { anyList, anyTrip, SEED } from '@mennyi/dev/samples/arbitraries';
import fc from 'fast-check';
import {
  BASIC_PROFILE,
  checkDraft,
  checkPublished,
  diffLists,
  draftListSchema,
  prepareList,
  rankTrip,
  type Path,
} from '..';
import { faultsOf, spotsOf, withValue } from '../../test/edits';
import { listWith } from '../../test/trials';
import { MAX_FAULTS } from './fault';

const list = listWith({ packages: [aPackage()] });
const PROVIDER = ['providers', 0];
const TARIFF = [...PROVIDER, 'plans', 0, 'vehicleTariffs', 0];
const PACKAGE = [...TARIFF, 'packages', 0];
const RATE = 'It must be a number with at most two decimals from 0 to 100,000.';

describe('a wrong value', () => {
  it.each<[Path, string, unknown, string]>([
    [TARIFF, 'perMinuteHuf', undefined, `Per minute is missing. ${RATE}`],
    [TARIFF, 'perMinuteHuf', '100', `Per minute is "100". ${RATE}`],
    [TARIFF, 'perKmHuf', -1, `Per km is -1. ${RATE}`],
    [TARIFF, 'perKmHuf', 1.005, `Per km is 1.005. ${RATE}`],
    [TARIFF, 'perKmHuf', 100_000.01, RATE],
    [TARIFF, 'perKmHuf', Infinity, RATE],
    [TARIFF, 'parkingPerMinuteHuf', null, `Per parked minute is missing. ${RATE}`],
    [TARIFF, 'maxDurationMin', 0, 'It must be a whole number from 1 to'],
    [TARIFF, 'electric', 'yes', 'It must be yes or no (true or false in JSON).'],
    [TARIFF, 'vehicleModel', '  ', 'It must be more than spaces.'],
    [TARIFF, 'vehicleModel', 'x'.repeat(201), '…". It must have at most 200 characters.'],
    [TARIFF, 'packages', {}, 'It must be a list.'],
    [PACKAGE, 'priceHuf', 0.5, 'It must be a whole number from 0 to 2,000,000.'],
    [PACKAGE, 'durationMin', 14, 'It must be a whole number from 15 to'],
    [PACKAGE, 'kind', 'weekly', 'It must be hourly or daily or multiday.'],
    [PROVIDER, 'priceUrl', 'http://example.com', 'an address that starts with https://'],
    [PROVIDER, 'figuresDate', '2027-02-30', 'It must be a date such as'],
    [[], 'currency', 'EUR', 'Currency is "EUR". It must be HUF.'],
    [[], 'validatedAt', null, 'Validated at is missing.'],
  ])('is refused in its place (%#)', (owner, key, value, message) => {
    const path = [...owner, key];
    for (const check of [checkDraft, checkPublished]) {
      const faults = faultsOf(check(withValue(list, path, value)));
      expect(faults.map(fault => fault.path)).toEqual([path]);
      expect(faults[0]?.message).toContain(message);
    }
  });
});

describe('checking a list', () => {
  it('takes a list without stamps as a draft only', () => {
    const { version, publishedAt, validatedAt, ...draft } = list;
    expect(checkDraft(draft).ok).toBe(true);
    expect(faultsOf(checkPublished(draft))).toHaveLength(3);
  });

  it.each(['colour', 'constructor', '__proto__'])(
    'refuses the unknown field %s for the curator, and ignores it for the app',
    key => {
      const input = { ...list, [key]: 1 };
      expect(faultsOf(checkDraft(input))).toMatchObject([{ path: [key] }]);
      expect(checkPublished(input).ok).toBe(true);
    },
  );

  it('tells a later format from a broken list', () => {
    expect(checkPublished({ format: 2 })).toMatchObject({ ok: false, laterFormat: true });
    expect(checkPublished({ format: 1 })).toMatchObject({ ok: false, laterFormat: false });
  });

  it('reports faults of shape and broken rules together', () => {
    const faults = faultsOf(checkDraft(listWith({ perKmHuf: -1, madeUp: true })));
    expect(faults.map(({ path }) => path[path.length - 1])).toEqual(['perKmHuf', 'madeUp']);
  });

  it('admits 2,000 tariffs of 40 packages at the highest prices', () => {
    const packages = Array.from({ length: 40 }, (_, at) =>
      aPackage({ id: `${at}`, priceHuf: 2_000_000, durationMin: at ? 31 * 1440 : 15 }),
    );
    const vehicleTariffs = Array.from({ length: 2_000 }, (_, at) =>
      aTariff({ id: `${at}`, vehicleModel: `${at}`, perMinuteHuf: 100_000, packages }),
    );
    expect(checkDraft(listWith({}, { vehicleTariffs })).ok).toBe(true);
  });

  it.each<[string, () => object]>([
    ['empty providers', () => ({ ...aList(), providers: Array<object>(6_000_000).fill({}) })],
    ['unknown fields', () => ({ ...aList(), ...Array<number>(200_000).fill(0) })],
    ['repeated ids', () => listWith({ packages: Array.from({ length: 5_000 }, () => aPackage()) })],
  ])('stops early among a flood of %s, and says so', (_, flood) => {
    const faults = faultsOf(checkDraft(flood()));
    expect(faults).toHaveLength(MAX_FAULTS + 1);
    expect(faults[MAX_FAULTS]?.message).toContain('Checking stopped');
  });
});

describe('fuzzing', () => {
  it('refuses any other JSON with a sentence', () => {
    const property = fc.property(fc.jsonValue(), junk => {
      expect(faultsOf(checkPublished(junk))[0]?.message).toMatch(/^[A-Z].* must .*\.$/s);
    });
    fc.assert(property, { seed: SEED, numRuns: 300 });
  });

  it('either names the place of a damaged value or prices the list in whole forints', () => {
    const junk = fc.oneof(fc.jsonValue(), fc.nat(99), fc.constantFrom(undefined, '', [], {}, NaN));
    const property = fc.property(anyList, fc.nat(), junk, fc.gen(), (good, lot, value, draw) => {
      const spots = spotsOf(good);
      const { path } = spots[lot % spots.length]!;
      const damaged = withValue(good, path, value);
      const faults = faultsOf(checkDraft(damaged));
      const places = faults.map(fault => fault.path.slice(0, path.length).join());
      expect(draftListSchema.safeParse(damaged).success || places.includes(path.join())).toBe(true);
      expect(faults.filter(({ message }) => /undefined|Invalid/.test(message))).toEqual([]);

      const inUse = faults.length === 0 ? damaged : good;
      const rows = rankTrip(prepareList(inUse), draw(anyTrip, good), BASIC_PROFILE);
      expect(rows.filter(row => !Number.isSafeInteger(row.totalHuf))).toEqual([]);
      expect(() => diffLists(good, inUse)).not.toThrow();
    });
    fc.assert(property, { seed: SEED, numRuns: 700 });
  });
});
