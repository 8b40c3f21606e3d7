import { aList, aPlan, aProvider, aTariff, sampleList } from '@mennyi/dev/samples';
import { anyList, anyProfile, anyTrip, SEED } from '@mennyi/dev/samples/arbitraries';
import fc from 'fast-check';
import {
  cheapestRow,
  enabledProviders,
  planAccess,
  prepareList,
  rankTrip,
  type PreparedList,
  type PreparedPlan,
  type Profile,
  type Row,
} from '../estimate';
import { simpleTrip, type PriceList, type Trip } from '../schema';
import { adviseMonth, type Habit } from '.';

const KINDS = ['small', 'van', 'cabrio'];

const anyRoundPlan = fc.record({
  monthlyFeeHuf: fc.constantFrom(0, 1_000, 2_000, 3_000),
  rates: fc.dictionary(fc.constantFrom(...KINDS), fc.constantFrom(60, 70, 80, 100), { minKeys: 1 }),
});

/** Many plans at a few round prices, so that sets of them come close and tie. */
const anyCloseRace = fc
  .array(fc.array(anyRoundPlan, { minLength: 2, maxLength: 3 }), { minLength: 3, maxLength: 4 })
  .map(offered =>
    offered.map((drawn, p) => {
      const plans = drawn.map(({ monthlyFeeHuf, rates }, n) => {
        const id = `${p}-${n}`;
        const vehicleTariffs = Object.entries(rates).map(([car, perMinuteHuf]) =>
          aTariff({ id: id + car, vehicleCategory: car, vehicleModel: car, perMinuteHuf }),
        );
        return aPlan({ id, monthlyFeeHuf, vehicleTariffs });
      });
      return aProvider({ id: `provider-${p}`, plans });
    }),
  )
  .map(providers => aList({ providers }));

const idsOf = (plans: PreparedPlan[]) => plans.map(plan => plan.source.id);
const facts = (rows: (Row | null)[]) => rows.map(row => [row?.tariff.source.id, row?.totalHuf]);

/** Every allowed set of plans, priced as Results would, and the best first. */
function everyMonth(list: PreparedList, habits: Habit[], profile: Profile) {
  const plans = enabledProviders(list, profile).flatMap(provider => provider.plans);
  const optional = plans.filter(one => !one.isDefault && planAccess(one, profile) !== 'restricted');
  const held = optional.filter(plan => planAccess(plan, profile) === 'usable');
  const paidAt = (set: PreparedPlan[], { provider }: PreparedPlan) =>
    idsOf(set.filter(plan => plan.provider === provider && plan.source.monthlyFeeHuf > 0));
  const isAllowed = (set: PreparedPlan[]) =>
    set.every(p => paidAt(set, p).length < 2 || paidAt(set, p).join() === paidAt(held, p).join());
  const rowsUnder = (set: PreparedPlan[]) =>
    habits.map(({ trip, categories }) =>
      cheapestRow(rankTrip(list, trip, { ...profile, heldPlanIds: idsOf(set) }), categories),
    );
  const today = rowsUnder(held);

  return optional
    .reduce<PreparedPlan[][]>((sets, plan) => sets.flatMap(set => [set, [...set, plan]]), [[]])
    .filter(isAllowed)
    .map(set => {
      const rows = rowsUnder(set).map((row, index) => (today[index] ? row : null));
      const paidFor = plans.filter(plan => plan.isDefault || set.includes(plan));
      const totalHuf = [
        ...paidFor.map(plan => plan.source.monthlyFeeHuf),
        ...habits.map(({ timesPerMonth: times }, index) =>
          today[index] && times > 0 ? times * (rows[index]?.totalHuf ?? Infinity) : 0,
        ),
      ].reduce((sum, huf) => sum + huf, 0);
      const take = idsOf(set.filter(plan => !held.includes(plan)));
      const drop = idsOf(held.filter(plan => !set.includes(plan)));
      return { totalHuf, changes: take.length + drop.length, take, drop, rows: facts(rows) };
    })
    .sort((a, b) => a.totalHuf - b.totalHuf || a.changes - b.changes);
}

describe('adviseMonth against brute force', () => {
  it.each<[string, fc.Arbitrary<PriceList>, (list: PriceList) => fc.Arbitrary<Trip>, number]>([
    ['any list', anyList, anyTrip, 150],
    ['close races', anyCloseRace, () => fc.constant(simpleTrip(10, 0)), 100],
    ['the sample', fc.constant(sampleList), anyTrip, 10],
  ])('finds the cheapest month with the fewest changes in %s', (_, lists, trips, numRuns) => {
    const anyHabits = (source: PriceList) =>
      fc.array(
        fc.record({
          trip: trips(source),
          categories: fc.subarray(KINDS, { maxLength: 1 }),
          timesPerMonth: fc.constantFrom(0, 1, 5, 10, 20),
        }),
        { minLength: 2, maxLength: 6 },
      );
    fc.assert(
      fc.property(lists, fc.gen(), (source, draw) => {
        const list = prepareList(source);
        const [habits, profile] = [draw(anyHabits, source), draw(anyProfile, source)];
        const { today, best, savingHuf, take, drop } = adviseMonth(list, habits, profile);
        const months = everyMonth(list, habits, profile);
        const advised = { totalHuf: best.totalHuf, changes: take.length + drop.length };

        expect(months[0]).toMatchObject(advised);
        expect(months).toContainEqual({
          ...advised,
          take: idsOf(take),
          drop: idsOf(drop),
          rows: facts(best.rows),
        });
        expect(months.find(month => month.changes === 0)).toMatchObject({
          totalHuf: best.totalHuf + savingHuf,
          rows: facts(today.rows),
        });
        expect(today.feesHuf + today.tripsHuf).toBe(best.totalHuf + savingHuf);
      }),
      { seed: SEED, numRuns },
    );
  });
});
