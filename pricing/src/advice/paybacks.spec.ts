import { aList, aPlan, aProvider, aTariff } from '@mennyi/dev/samples';
import { anyList, anyProfile, anyTrip, SEED } from '@mennyi/dev/samples/arbitraries';
import fc from 'fast-check';
import { BASIC_PROFILE, prepareList, priceVehicle, rankTrip } from '../estimate';
import { simpleTrip, type Plan } from '../schema';
import { adviseMonth, planPaybacks } from '.';

function plan(id: string, monthlyFeeHuf: number, perMinuteHuf: number, more?: Partial<Plan>): Plan {
  const vehicleTariffs = [aTariff({ id, perMinuteHuf, minChargeHuf: 0, maxDurationMin: 600 })];
  return aPlan({ id, monthlyFeeHuf, vehicleTariffs, ...more });
}

const listOf = (plans: Plan[]) => prepareList(aList({ providers: [aProvider({ plans })] }));

/** Each payback as [plan, saving, replaced plan, extra fee, trips]. */
function paybacks(plans: Plan[], minutes: number, heldPlanIds: string[] = []) {
  const trip = simpleTrip(minutes, 0);
  const profile = { ...BASIC_PROFILE, heldPlanIds };
  return rankTrip(listOf(plans), trip, profile)
    .flatMap(row => planPaybacks(row, trip, profile))
    .map(({ offer, savingHuf, replaces, extraFeeHuf, trips }) => [
      offer.tariff.plan.source.id,
      savingHuf,
      replaces?.source.id ?? null,
      extraFeeHuf,
      trips,
    ]);
}

describe("MOL Limo's plans of 2018", () => {
  const plans = [plan('casual', 0, 77), plan('monthly', 990, 66)];

  it('earn the fee back with 90 minutes, however they are split', () => {
    expect(paybacks(plans, 1)).toEqual([['monthly', 11, null, 990, 90]]);
    expect(paybacks(plans, 15)).toEqual([['monthly', 165, null, 990, 6]]);
    expect(paybacks(plans, 89)).toEqual([['monthly', 979, null, 990, 2]]);
    expect(paybacks(plans, 90)).toEqual([['monthly', 990, null, 990, 1]]);
  });

  it.each([
    [89, [], 0, 0],
    [90, [], 0, 0],
    [91, [], 11, 1],
    [89, ['monthly'], 11, 0],
    [90, ['monthly'], 0, 1],
    [91, ['monthly'], 0, 1],
  ])('at %i minutes a month, holding %j, save %i', (timesPerMonth, heldPlanIds, saving, kept) => {
    const habit = { trip: simpleTrip(1, 0), categories: [], timesPerMonth };
    const advice = adviseMonth(listOf(plans), [habit], { ...BASIC_PROFILE, heldPlanIds });
    expect(advice.savingHuf).toBe(saving);
    expect(advice.best.plans).toHaveLength(kept);
  });
});

describe('planPaybacks', () => {
  const tiers = [plan('basic', 0, 100), plan('plus', 1_000, 80), plan('top', 6_000, 50)];

  it('puts the soonest payback before the largest saving', () => {
    expect(paybacks(tiers, 10)).toEqual([
      ['plus', 200, null, 1_000, 5],
      ['top', 500, null, 6_000, 12],
    ]);
  });

  it('counts only the extra fee over a held plan, which a free plan leaves in place', () => {
    const young = plan('young', 500, 75, { eligibility: ['under-25'] });
    const student = plan('student', 0, 70, { eligibility: ['student'] });
    expect(paybacks([...tiers, young, student], 10, ['plus'])).toEqual([
      ['student', 100, null, 0, 0],
      ['young', 50, 'plus', 0, 0],
      ['top', 300, 'plus', 5_000, 17],
    ]);
  });

  it('replaces, of two held plans, the one that prices the row', () => {
    const plans = [...tiers, plan('dear', 3_000, 90)];
    expect(paybacks(plans, 10, ['plus', 'dear'])).toEqual([['top', 300, 'plus', 5_000, 17]]);
  });

  it('replaces neither a paid default plan nor a held plan whose requirement is unmet', () => {
    const plans = [
      plan('member', 400, 100, { isDefault: true }),
      plan('young', 500, 100, { eligibility: ['under-25'] }),
      plan('plus', 1_000, 80),
    ];
    expect(paybacks(plans, 10, ['member', 'young'])).toEqual([['plus', 200, null, 1_000, 5]]);
  });

  it('says nothing of an unavailable row', () => {
    expect(paybacks(tiers, 601)).toEqual([]);
  });

  it('names every plan that saves, and earns its fee back in N trips but not in N − 1', () => {
    let earningBack = 0;
    fc.assert(
      fc.property(anyList, fc.gen(), (source, draw) => {
        const [trip, profile] = [draw(anyTrip, source), draw(anyProfile, source)];
        for (const row of rankTrip(prepareList(source), trip, profile)) {
          const found = planPaybacks(row, trip, profile);
          for (const tariff of row.vehicle.tariffs) {
            const { id, eligibility } = tariff.plan.source;
            const holder = { ...profile, heldPlanIds: [id], eligibility };
            const alone = priceVehicle({ ...row.vehicle, tariffs: [tariff] }, trip, holder);
            const saves = row.available && alone?.available ? row.totalHuf - alone.totalHuf : 0;
            const payback = found.find(({ offer }) => offer.tariff === tariff);
            expect(payback?.savingHuf).toBe(saves > 0 ? saves : undefined);
          }
          found.forEach(({ trips, savingHuf, extraFeeHuf }, index) => {
            expect(trips * savingHuf).toBeGreaterThanOrEqual(extraFeeHuf);
            expect((trips - 1) * savingHuf).toBeLessThan(extraFeeHuf);
            expect(trips).toBeGreaterThanOrEqual(found[index - 1]?.trips ?? 0);
            earningBack += Math.sign(trips);
          });
        }
      }),
      { seed: SEED, numRuns: 400 },
    );
    expect(earningBack).toBeGreaterThan(5);
  });
});
