import { cheapestOffer } from '../estimate/cheapest';
import { compareOffers, type Offer } from '../estimate/option';
import type { PreparedList, PreparedPlan, PreparedProvider, Vehicle } from '../estimate/prepared';
import { enabledProviders, planAccess, type Profile } from '../estimate/profile';
import { inCategories, priceVehicle, servesEndZone, type Row } from '../estimate/rank';
import type { Trip } from '../schema/trip';
import { bestPlans } from './bestPlans';
import { isUsable, monthlyFeesHuf } from './plans';

export interface Habit {
  trip: Trip;
  categories: readonly string[];
  timesPerMonth: number;
}

export interface MonthCost {
  /** The plans it counts on, free default ones aside. Their fees add up to `feesHuf`. */
  plans: PreparedPlan[];
  feesHuf: number;
  tripsHuf: number;
  totalHuf: number;
  /** Each habit's cheapest row. One that today's plans can't price is null in both months. */
  rows: (Row | null)[];
}

export interface MonthAdvice {
  today: MonthCost;
  best: MonthCost;
  savingHuf: number;
  take: PreparedPlan[];
  drop: PreparedPlan[];
}

interface Quote {
  vehicle: Vehicle;
  offer: Offer;
}

interface QuotedHabit extends Habit {
  /** Each plan's cheapest car for it. */
  quotes: Map<PreparedPlan, Quote>;
}

/** What a month of journeys costs with today's plans, and with the best ones within reach. */
export function adviseMonth(
  list: PreparedList,
  habits: readonly Habit[],
  profile: Profile,
): MonthAdvice {
  const providers = enabledProviders(list, profile);
  const plans = providers.flatMap(provider => provider.plans);
  const eligible = new Set(plans.filter(plan => planAccess(plan, profile) !== 'restricted'));
  const current = plans.filter(plan => isUsable(plan, profile));

  const quoted = habits
    .map(habit => quoteHabit(habit, providers, eligible))
    .map(habit => cheapestUnder(current, habit) && habit);
  const counted = quoted.flatMap(habit => (habit && habit.timesPerMonth > 0 ? [habit] : []));
  const costsUnder = (some: readonly PreparedPlan[]): number[] =>
    counted.map(
      habit => habit.timesPerMonth * (cheapestUnder(some, habit)?.offer.totalHuf ?? Infinity),
    );

  const today = monthUnder(current, quoted, profile);
  const advised = bestPlans(providers, profile, costsUnder, today.totalHuf);
  const best = monthUnder(advised, quoted, profile);
  return {
    today,
    best,
    savingHuf: today.totalHuf - best.totalHuf,
    take: advised.filter(plan => !current.includes(plan)),
    drop: current.filter(plan => !advised.includes(plan)),
  };
}

function quoteHabit(
  habit: Habit,
  providers: readonly PreparedProvider[],
  eligible: Set<PreparedPlan>,
): QuotedHabit {
  const { trip, categories } = habit;
  const quotes = new Map<PreparedPlan, Quote>();
  const vehicles = providers
    .filter(provider => servesEndZone(provider, trip))
    .flatMap(provider => provider.vehicles.filter(vehicle => inCategories(vehicle, categories)));
  for (const vehicle of vehicles) {
    for (const tariff of vehicle.tariffs) {
      if (trip.durationMin <= tariff.maxDurationMin && eligible.has(tariff.plan)) {
        const offer = cheapestOffer(tariff, trip);
        if (beats(offer, quotes.get(tariff.plan))) {
          quotes.set(tariff.plan, { vehicle, offer });
        }
      }
    }
  }
  return { ...habit, quotes };
}

function cheapestUnder(plans: readonly PreparedPlan[], habit: QuotedHabit): Quote | undefined {
  let best: Quote | undefined;
  for (const plan of plans) {
    const quote = habit.quotes.get(plan);
    if (quote && beats(quote.offer, best)) {
      best = quote;
    }
  }
  return best;
}

function beats(offer: Offer, rival: Quote | undefined): boolean {
  return !rival || compareOffers(offer, rival.offer) < 0;
}

function monthUnder(
  usable: readonly PreparedPlan[],
  habits: readonly (QuotedHabit | undefined)[],
  profile: Profile,
): MonthCost {
  const plans = usable.filter(plan => !plan.isDefault || plan.source.monthlyFeeHuf > 0);
  const holder = { ...profile, heldPlanIds: plans.map(plan => plan.source.id) };
  const rows = habits.map(habit => {
    const quote = habit && cheapestUnder(usable, habit);
    return quote ? priceVehicle(quote.vehicle, habit.trip, holder) : null;
  });
  const feesHuf = monthlyFeesHuf(plans);
  const tripsHuf = rows.reduce(
    (sum, row, index) => sum + (row?.totalHuf ?? 0) * (habits[index]?.timesPerMonth ?? 0),
    0,
  );
  return { plans, feesHuf, tripsHuf, totalHuf: feesHuf + tripsHuf, rows };
}
