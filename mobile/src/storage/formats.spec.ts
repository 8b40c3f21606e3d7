import { SEED } from '@mennyi/dev/samples/arbitraries';
import { BASIC_PROFILE, checkPublished, prepareList, rankTrip, simpleTrip } from '@mennyi/pricing';
import fc from 'fast-check';
import { Phone } from '../../test/phone';
// People's phones hold documents like these. Never edit the file: add another for a new format.
import storedFormat1 from '../../test/storedFormat1.json';
import { seal, unseal, type DocumentFormat } from './envelope';
import * as formats from './formats';
import type { Stores } from './stores';

const STORED = Object.entries(storedFormat1);

async function launchOffline(phone: Phone): Promise<Stores> {
  phone.offline = true;
  const app = await phone.launch();
  await app.updates.catchUp();
  return app;
}

describe('documents of format 1', () => {
  let app: Stores;

  beforeAll(async () => {
    app = await launchOffline(new Phone(STORED));
  });

  it('give lists that are valid and price as they did', () => {
    const { active, pending } = app.shelf.getState();
    const totals = [active, pending].map(
      list => list && rankTrip(prepareList(list), simpleTrip(20, 10), BASIC_PROFILE)[0]?.totalHuf,
    );
    expect(totals).toEqual([2_800, 2_980]);
    expect(checkPublished(active).ok).toBe(true);
    expect(app.checkLog.getState().lastCheckedAt).toBe('2027-01-07T09:30:00.000Z');
  });

  it('give the preferences and the last trip', () => {
    expect(app.preferences.getState().preferences).toMatchObject(dataOf(storedFormat1.preferences));
    expect(app.lastTrip.getState().initial).toMatchObject(dataOf(storedFormat1.lastTrip));
  });

  it('give the journeys, also one without timesPerMonth, categories or names', () => {
    const stored = STORED.filter(([key]) => key.startsWith('journey:'));
    const { journeys } = app.journeys.getState();
    expect(journeys).toMatchObject(stored.map(([, text]) => dataOf(text)));
    expect(journeys[1]).toMatchObject({ name: 'Gym', timesPerMonth: 0, categories: [], names: {} });
  });
});

describe('fuzzed documents', () => {
  function valuesOf(app: Stores): unknown[] {
    const { status, preferences } = app.preferences.getState();
    const { active, pending } = app.shelf.getState();
    return [
      active && { active },
      pending && { pending },
      app.checkLog.getState().lastCheckedAt,
      app.lastTrip.getState().initial,
      status === 'ready' && preferences,
      ...app.journeys.getState().journeys,
    ].filter(Boolean);
  }

  const anyScrap = fc.string({ unit: fc.constantFrom(...'0129e-ő",:{} \\'), maxLength: 2 });
  const anyDamage = fc.constantFrom(...STORED).chain(([key, text]) => {
    const spliced = fc
      .tuple(fc.noBias(fc.nat(text.length)), fc.nat(3), anyScrap)
      .map(([at, removed, added]) => text.slice(0, at) + added + text.slice(at + removed));
    const cut = fc.nat(text.length).map(length => text.slice(0, length));
    return fc.tuple(fc.constant(key), fc.oneof({ arbitrary: spliced, weight: 6 }, cut, fc.json()));
  });

  async function expectNoWrongValue(damage: [string, string], whole: unknown[]): Promise<void> {
    const phone = new Phone([...STORED, damage]);
    const app = await launchOffline(phone);
    const { journeys, unreadableCount } = app.journeys.getState();
    expect(whole).toEqual(expect.arrayContaining(valuesOf(app)));
    expect(journeys.length + unreadableCount).toBe(2);
    expect(unreadableCount).toBeLessThan(2);
    expect(['ready', 'needed']).toContain(app.prices.getState().status);
    expect(phone.storage.items).toEqual(new Map([...STORED, damage]));
  }

  it('give the right value or none, and a launch overwrites nothing', async () => {
    const whole = valuesOf(await launchOffline(new Phone(STORED)));
    await fc.assert(
      fc.asyncProperty(anyDamage, damage => expectNoWrongValue(damage, whole)),
      { seed: SEED, numRuns: 400 },
    );
  });

  it.each<[string, DocumentFormat<unknown>]>([
    ['journey:', formats.journeyFormat],
    ['preferences', formats.preferencesFormat],
    ['lastTrip', formats.lastTripFormat],
    ['prices:pointer', formats.pointerFormat],
    ['prices:checks', formats.checksFormat],
  ])('are refused under a right checksum when a field of %s has a wrong type', (prefix, format) => {
    const data = dataOf(STORED.find(([key]) => key.startsWith(prefix))?.[1] ?? '');
    const anyField = fc.constantFrom(...Object.keys(data));
    fc.assert(
      fc.property(anyField, fc.jsonValue({ maxDepth: 2 }), (field, value) => {
        fc.pre(value !== null && typeof value !== typeof data[field]);
        const text = seal({ version: 1, parse: same => same }, { ...data, [field]: value });
        expect(unseal(format, text)).toEqual({ state: 'damaged' });
      }),
      { seed: SEED },
    );
  });
});

function dataOf(text: string): Record<string, unknown> {
  return (JSON.parse(text) as { data: Record<string, unknown> }).data;
}
