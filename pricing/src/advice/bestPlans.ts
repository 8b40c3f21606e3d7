import type { PreparedPlan, PreparedProvider } from '../estimate/prepared';
import { planAccess, type Profile } from '../estimate/profile';
import { bestDeals } from './bestDeals';
import { heldSubscriptions, isSubscription, isUsable, monthlyFeesHuf } from './plans';

/**
 * The plans, default ones included, under which a month costs least. `costsUnder` gives the
 * month's cost of each journey, infinite where those plans can't price it.
 */
export function bestPlans(
  providers: readonly PreparedProvider[],
  profile: Profile,
  costsUnder: (plans: readonly PreparedPlan[]) => number[],
  todayHuf: number,
): PreparedPlan[] {
  const all = providers.flatMap(provider => provider.plans);
  const kept = all.filter(plan => isUsable(plan, profile) && !isSubscription(plan));

  // A change of plan weighs 1 and a forint more than all changes, so ties go to fewer changes.
  // The search starts from no subscriptions, so taking a held one back undoes a change.
  const weigh = (huf: number): number => huf * (all.length + 1);
  const changes = (plans: PreparedPlan[]): number =>
    plans.reduce((sum, plan) => sum + (isUsable(plan, profile) ? -1 : 1), 0);

  const deals = providers
    .flatMap(provider => choicesAt(provider, profile))
    .map(({ group, plans }) => ({
      group,
      plans,
      fee: weigh(monthlyFeesHuf(plans)) + changes(plans),
      costs: costsUnder(plans).map(weigh),
    }));
  // A journey left without a car costs more than today's whole month, so it is never a saving.
  const baseCosts = costsUnder(kept).map(huf => weigh(Math.min(huf, todayHuf + 1)));

  const chosen = new Set([...kept, ...bestDeals(deals, baseCosts).flatMap(deal => deal.plans)]);
  return all.filter(plan => chosen.has(plan));
}

/** Any of the free plans, and one subscription. Someone who holds several may also keep them all. */
function choicesAt(
  provider: PreparedProvider,
  profile: Profile,
): { group: unknown; plans: PreparedPlan[] }[] {
  const held = heldSubscriptions(provider, profile);
  const open = provider.plans.filter(plan => planAccess(plan, profile) === 'open');
  const singles = [...held, ...open].map(plan => ({
    group: isSubscription(plan) ? provider : plan,
    plans: [plan],
  }));
  return held.length > 1 ? [{ group: provider, plans: held }, ...singles] : singles;
}
