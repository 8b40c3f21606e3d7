import { aPackage, aPlan, aProvider, aTariff, sampleList } from '@mennyi/dev/samples';
import { anyList, SEED } from '@mennyi/dev/samples/arbitraries';
import fc from 'fast-check';
import {
  defaultPlans,
  describeChange,
  diffLists,
  groupChanges,
  type Language,
  type PriceList,
} from '..';
import { spotsOf, withValue } from '../../test/edits';
import { listWith } from '../../test/trials';

function said(before: PriceList | null, after: PriceList, language: Language = 'en'): string[] {
  return diffLists(before, after).map(change => {
    const { effect, subject, text } = describeChange(change, language);
    return `${effect} | ${subject} | ${text}`.replace(/\u00a0/g, ' ');
  });
}

describe('the changes between two lists', () => {
  it('gives a changed rate with its vehicle and plan', () => {
    const [before, after] = [listWith({}), listWith({ perMinuteHuf: 109.5 })];
    expect(diffLists(before, after)).toMatchObject([
      { providerId: 'provider', old: '100', new: '109.5' },
    ]);
    expect(said(before, after)).toEqual(['dearer | City car · Basic | Per minute 100 → 109.5 HUF']);
    expect(said(before, after, 'hu')).toEqual([
      'dearer | City car · Basic | Percdíj 100 → 109,5 Ft',
    ]);
  });

  it('knows that more included km and more credit are cheaper', () => {
    const before = listWith({ chargingCreditPerKwhHuf: 50, packages: [aPackage()] });
    const after = listWith({
      chargingCreditPerKwhHuf: 60,
      packages: [aPackage({ includedKm: 250 })],
    });
    expect(said(before, after)).toEqual([
      'cheaper | City car · Basic | Charging credit per kWh 50 → 60 HUF',
      'cheaper | City car · Basic · 1-day package | Included distance 200 km → 250 km',
    ]);
  });

  it('names what comes and goes once, without listing its fields', () => {
    const before = listWith({ packages: [aPackage()] });
    const van = aTariff({ id: 'van', vehicleModel: 'Van', packages: [aPackage()] });
    const after = listWith({}, { vehicleTariffs: [aTariff({ maxDurationMin: 1560 }), van] });
    expect(said(before, after)).toEqual([
      'added | City car · Basic | Maximum rental length: 1 day 2 h',
      'removed | City car · Basic · 1-day package | Package price 15,000 HUF',
      'added | Basic | Vehicle: Van',
    ]);
  });

  it('names a zone or a plan that goes in one line, and not by its fee', () => {
    const plus = aPlan({ id: 'plus', name: 'Plus', vehicleTariffs: [aTariff({ id: 'plus' })] });
    const zones = [{ id: 'erd', name: 'Érd', feeHuf: 1_190 }];
    const after = listWith({});
    const before = { ...after, providers: [aProvider({ zones, plans: [aPlan(), plus] })] };
    expect(said(before, after)).toEqual(['removed |  | Zone: Érd', 'removed |  | Plan: Plus']);
  });

  it("calls categories and requirements by the list's names for them", () => {
    const { categoryLabels, eligibilityLabels } = sampleList;
    const labels = { categoryLabels, eligibilityLabels };
    const paid = { monthlyFeeHuf: 490 };
    const before = { ...listWith({}, paid), ...labels };
    const after = {
      ...listWith({ vehicleCategory: 'van' }, { ...paid, eligibility: ['under-25'] }),
      ...labels,
    };
    expect(said(before, after, 'hu')).toEqual([
      'added | Basic | Feltételek: 25 év alatti',
      'changed | City car · Basic | Kategória: Kisautó → Furgon',
    ]);
  });

  it("gives a note once, in the reader's language", () => {
    const noted = (en: string, hu: string): PriceList => listWith({}, {}, { note: { en, hu } });
    const before = noted('From 20', '20 évtől');
    expect(said(before, noted('From 21', '21 évtől'), 'hu')).toEqual([
      'changed |  | Megjegyzés: 20 évtől → 21 évtől',
    ]);
    expect(said(before, noted('From age 20', '20 évtől'), 'hu')).toEqual([
      'changed |  | Megjegyzés: pontosított szöveg',
    ]);
  });

  it('ignores stamps, and values that only spell out a default', () => {
    const before = listWith({ packages: [aPackage()] });
    const packages = [aPackage({ startFeeHuf: 0, combines: false })];
    const after = listWith({ includedKmPerDay: 0, vignettes: [], packages }, { isDefault: true });
    expect(said(before, { ...after, format: 1, version: 2 })).toEqual([]);
  });

  it('reports a new order of plans when that changes which one everyone has', () => {
    const plans = [aPlan(), aPlan({ id: 'other', name: 'Other', vehicleTariffs: [] })];
    const reversed = listWith({}, {}, { plans: [...plans].reverse() });
    expect(said(listWith({}, {}, { plans }), reversed)).toEqual([
      'changed | Other | Everyone has it: no → yes',
      'changed | Basic | Everyone has it: yes → no',
    ]);
  });

  it('groups by provider, with a group for the whole list', () => {
    const after = { ...listWith({ perKmHuf: 1 }), vignettes: [{ days: 10, priceHuf: 7_000 }] };
    after.providers.push(aProvider({ id: 'new', name: 'New', plans: [] }));
    const groups = groupChanges(diffLists(listWith({}), after), 'hu');
    expect(groups.map(({ title, changes }) => [title, changes.length])).toEqual([
      ['Provider', 1],
      ['New', 1],
      ['Általános', 1],
    ]);
  });
});

describe('on random lists', () => {
  it('finds nothing when every list and every key is in another order', () => {
    const reverse = (_: string, value: unknown): unknown => {
      if (typeof value !== 'object' || value === null) {
        return value;
      }
      return Array.isArray(value)
        ? value.reverse()
        : Object.fromEntries(Object.entries(value).reverse());
    };
    const property = fc.property(anyList, list => {
      list.providers.flatMap(defaultPlans).forEach(plan => (plan.isDefault = true));
      list.providers.flatMap(({ plans }) => plans).forEach(plan => (plan.isDefault ??= false));
      expect(said(list, JSON.parse(JSON.stringify(list), reverse) as PriceList)).toEqual([]);
    });
    fc.assert(property, { seed: SEED });
  });

  it('misses no changed figure of a provider', () => {
    const property = fc.property(anyList, fc.nat(), (list, lot) => {
      const figures = spotsOf(list.providers, ['providers']).filter(
        ({ path, value }) => typeof value === 'number' && !path.includes('vignettes'),
      );
      const { path, value } = figures[lot % figures.length]!;
      const raised = Number(value) + 1;
      expect(diffLists(list, withValue(list, path, raised))).toContainEqual(
        expect.objectContaining({ old: String(value), new: String(raised) }),
      );
    });
    fc.assert(property, { seed: SEED, numRuns: 300 });
  });

  it("shows no programmer's words", () => {
    const property = fc.property(fc.option(anyList), anyList, (before, after) => {
      expect([...said(before, after), ...said(before, after, 'hu')].join('\n')).not.toMatch(
        /null|undefined|NaN|true|false|object|[a-z](Huf|Min|Km|At|Ahead)/,
      );
    });
    fc.assert(property, { seed: SEED });
  });
});
