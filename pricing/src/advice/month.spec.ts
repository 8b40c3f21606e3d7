import { aList, aPlan, aProvider, aTariff } from '@mennyi/dev/samples';
import { BASIC_PROFILE, prepareList, type PreparedPlan, type Profile } from '../estimate';
import { simpleTrip, type Plan } from '../schema';
import { adviseMonth } from '.';

/** A plan with one car for each category, at the given rate a minute. */
function plan(id: string, fee: number, rates: Record<string, number>, more?: Partial<Plan>): Plan {
  const vehicleTariffs = Object.entries(rates).map(([kind, perMinuteHuf]) =>
    aTariff({ id: id + kind, vehicleModel: kind, vehicleCategory: kind, perMinuteHuf }),
  );
  return aPlan({ id, monthlyFeeHuf: fee, vehicleTariffs, ...more });
}

/** A month of ten-minute trips, so many in each category. */
function month(offered: Plan[][], times: Record<string, number>, profile?: Partial<Profile>) {
  const providers = offered.map((plans, index) => aProvider({ id: `p${index}`, plans }));
  const habits = Object.entries(times).map(([category, timesPerMonth]) => ({
    trip: simpleTrip(10, 0),
    categories: [category],
    timesPerMonth,
  }));
  const list = prepareList(aList({ providers }));
  const { today, best, take, drop } = adviseMonth(list, habits, { ...BASIC_PROFILE, ...profile });
  const ids = (plans: PreparedPlan[]) => plans.map(({ source }) => source.id);
  return {
    totals: [today.totalHuf, best.totalHuf],
    changes: [...ids(take).map(id => `+${id}`), ...ids(drop).map(id => `-${id}`)],
    plans: ids(best.plans),
    trips: best.rows.map(row => row?.totalHuf ?? null),
  };
}

describe('adviseMonth', () => {
  const basic = plan('basic', 0, { small: 100 });
  const plus = plan('plus', 1_000, { small: 80 });
  const vans = plan('vans', 5_000, { van: 200 });
  const student = plan('student', 0, { small: 90 }, { eligibility: ['student'] });

  it('swaps a plan for a better one at another provider', () => {
    const rival = plan('rival', 1_500, { small: 60 });
    expect(month([[basic, plus], [rival]], { small: 10 }, { heldPlanIds: ['plus'] })).toEqual({
      totals: [1_000 + 10 * 800, 1_500 + 10 * 600],
      changes: ['+rival', '-plus'],
      plans: ['rival'],
      trips: [600],
    });
  });

  it('sees that two plans beat the one that saves most alone', () => {
    const offered = [
      [plan('basic', 0, { small: 100, van: 100 }), plan('both', 1_000, { small: 70, van: 70 })],
      [plan('small', 1_000, { small: 55 })],
      [plan('van', 1_000, { van: 55 })],
    ];
    expect(month(offered, { small: 10, van: 10 }).changes).toEqual(['+small', '+van']);
  });

  it('takes a free plan only when its requirement is met and it saves something', () => {
    const eligible = { eligibility: ['student'] };
    expect(month([[basic, student]], { small: 1 }).changes).toEqual([]);
    expect(month([[basic, student]], { small: 1 }, eligible).changes).toEqual(['+student']);
    expect(month([[basic, student, plus]], { small: 20 }, eligible).changes).toEqual(['+plus']);
  });

  it('leaves out a held plan whose requirement is unmet or whose provider is off', () => {
    const young = { ...plus, id: 'young', eligibility: ['under-25'] };
    const profile = { heldPlanIds: ['young', 'vans'], disabledProviderIds: ['p1'] };
    const advice = month([[basic, young], [vans]], { small: 1 }, profile);
    expect(advice).toMatchObject({ totals: [1_000, 1_000], changes: [], plans: [] });
  });

  it('charges a paid default plan in both months, and never drops it', () => {
    const member = { ...basic, monthlyFeeHuf: 400, isDefault: true };
    expect(month([[member, plus]], { small: 10 })).toMatchObject({
      totals: [400 + 10_000, 400 + 1_000 + 8_000],
      changes: ['+plus'],
      plans: ['basic', 'plus'],
    });
  });

  it('keeps the only plan that has a car for a journey, if that journey is made', () => {
    const held = { heldPlanIds: ['vans'] };
    expect(month([[basic, vans]], { van: 1 }, held).changes).toEqual([]);
    expect(month([[basic, vans]], { van: 0 }, held).changes).toEqual(['-vans']);
  });

  it("leaves a journey that can't be priced today out of both months", () => {
    const withVans = plan('plus', 1_000, { small: 80, van: 200 });
    const advice = month([[basic, withVans]], { small: 10, van: 5 });
    expect(advice).toMatchObject({ totals: [10_000, 9_000], trips: [800, null] });
  });

  it('never adds a second paid plan at a provider, but lets someone keep two', () => {
    const changes = (small: number, heldPlanIds: string[]) =>
      month([[basic, plus, vans]], { small, van: 1 }, { heldPlanIds }).changes;
    expect(changes(10, ['vans'])).toEqual([]);
    expect(changes(10, ['plus', 'vans'])).toEqual([]);
    expect(changes(4, ['plus', 'vans'])).toEqual(['-plus']);
  });

  it('drops every paid plan of someone who makes no journeys', () => {
    const profile = { heldPlanIds: ['plus', 'student'], eligibility: ['student'] };
    const advice = month([[basic, plus, student]], {}, profile);
    expect(advice).toMatchObject({ totals: [1_000, 0], changes: ['-plus'], plans: ['student'] });
  });

  it('finds the best of 4³⁰ sets of plans', () => {
    const kinds = Array.from({ length: 30 }, (_, index) => `kind${index}`);
    const offered = kinds.map(kind =>
      [100, 80, 65, 60].map((rate, tier) =>
        plan(`${kind}/${tier}`, tier * 1_000, { [kind]: rate }),
      ),
    );
    const advice = month(offered, Object.fromEntries(kinds.map(kind => [kind, 10])));
    expect(advice.plans).toEqual(kinds.map(kind => `${kind}/2`));
  });
});
