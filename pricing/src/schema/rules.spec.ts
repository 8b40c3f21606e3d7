import { aList, aPackage, aPlan, aProvider, aTariff } from '@mennyi/dev/samples';
import {
  checkDraft,
  defaultPlans,
  formatPath,
  MAX_PACKAGES,
  MAX_TARIFFS,
  MAX_VIGNETTES,
  type Plan,
  type PriceList,
} from '..';
import { faultsOf } from '../../test/edits';
import { listWith } from '../../test/trials';

const PLAN = 'providers[0].plans[0]';
const TARIFF = `${PLAN}.vehicleTariffs[0]`;
const zone = { id: 'erd', name: 'Érd', feeHuf: 500 };
const label = { id: 'van', en: 'Van', hu: 'Furgon' };

const many = <Item>(length: number, make: (id: string) => Item): Item[] =>
  Array.from({ length }, (_, at) => make(String(at)));

const withSecondProvider = (id: string, plans: Plan[]): PriceList =>
  aList({ providers: [aProvider({ zones: [zone] }), aProvider({ id, plans, zones: [zone] })] });

describe('the rules of a list', () => {
  it.each<[string, string, PriceList]>([
    ['a repeated provider id', 'providers[1].id', withSecondProvider('provider', [])],
    [
      "another provider's plan id",
      'providers[1].plans[0].id',
      withSecondProvider('b', [aPlan({ vehicleTariffs: [] })]),
    ],
    [
      "another provider's tariff id",
      'providers[1].plans[0].vehicleTariffs[0].id',
      withSecondProvider('b', [aPlan({ id: 'b' })]),
    ],
    ['a repeated zone id', 'providers[0].zones[1].id', listWith({}, {}, { zones: [zone, zone] })],
    [
      'a repeated package id',
      `${TARIFF}.packages[1].id`,
      listWith({ packages: many(2, () => aPackage()) }),
    ],
    ['a repeated label', 'categoryLabels[1].id', aList({ categoryLabels: [label, label] })],
    [
      'a plan that names another provider',
      `${PLAN}.providerId`,
      aList({ providers: [{ ...aProvider(), id: 'other' }] }),
    ],
    [
      'a vehicle listed twice',
      `${PLAN}.vehicleTariffs[1].vehicleModel`,
      listWith(
        {},
        { vehicleTariffs: [aTariff(), aTariff({ id: 'b', vehicleModel: ' CITY car' })] },
      ),
    ],
    [
      'a default plan with a requirement',
      `${PLAN}.eligibility`,
      listWith({}, { isDefault: true, eligibility: ['student'] }),
    ],
    [
      'a fee for an unknown zone',
      `${PLAN}.zoneFeesHuf.erd`,
      listWith({}, { zoneFeesHuf: { erd: 0 } }),
    ],
    ['no active provider', 'providers', listWith({}, {}, { active: false })],
    ['no tariff', 'providers', listWith({}, { vehicleTariffs: [] })],
    [
      'no vignette to buy',
      'providers[0].vignetteIncluded',
      { ...listWith({}, {}, { vignetteIncluded: false }), vignettes: [] },
    ],
    ['invented figures outside a sample', `${PLAN}.madeUp`, listWith({}, { madeUp: true })],
    ['packages only, without one', `${TARIFF}.perMinuteUpToMin`, listWith({ perMinuteUpToMin: 0 })],
    [
      'a thirteenth combining package',
      `${TARIFF}.packages[12].combines`,
      listWith({ packages: many(13, id => aPackage({ id, combines: true })) }),
    ],
    [
      'too many packages',
      `${TARIFF}.packages`,
      listWith({ packages: many(MAX_PACKAGES + 1, id => aPackage({ id })) }),
    ],
    [
      'too many vignettes',
      'vignettes',
      aList({ vignettes: many(MAX_VIGNETTES + 1, () => ({ days: 1, priceHuf: 1 })) }),
    ],
    [
      'too many tariffs',
      'providers',
      listWith(
        {},
        { vehicleTariffs: many(MAX_TARIFFS + 1, id => aTariff({ id, vehicleModel: id })) },
      ),
    ],
  ])('refuse %s at %s', (_, place, list) => {
    expect(faultsOf(checkDraft(list)).map(fault => formatPath(fault.path))).toEqual([place]);
  });

  it('let providers share a zone id', () => {
    expect(checkDraft(withSecondProvider('b', [])).ok).toBe(true);
  });
});

describe('default plans', () => {
  it.each<[string, Partial<Plan>[], string[]]>([
    [
      'the first free plan without requirements',
      [{ monthlyFeeHuf: 1 }, { eligibility: ['student'] }, {}, {}],
      ['2'],
    ],
    [
      'only those that say so, if any does',
      [{}, { isDefault: true, monthlyFeeHuf: 1 }, { isDefault: true }],
      ['1', '2'],
    ],
    ['none, if the first free plan declines', [{ isDefault: false }, {}], []],
  ])('are %s', (_, fields, ids) => {
    const plans = fields.map((plan, at) => aPlan({ ...plan, id: String(at) }));
    expect(defaultPlans({ plans }).map(plan => plan.id)).toEqual(ids);
  });
});
