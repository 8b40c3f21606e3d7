import type { Offer } from '../estimate/option';
import { otherPlanOffers } from '../estimate/otherOffers';
import type { PreparedPlan } from '../estimate/prepared';
import type { Profile } from '../estimate/profile';
import type { Row } from '../estimate/rank';
import type { Trip } from '../schema/trip';
import { heldSubscriptions, isSubscription } from './plans';

export interface Payback {
  offer: Offer;
  /** On each trip like this one. */
  savingHuf: number;
  /** The paid plan that would be given up for it. */
  replaces: PreparedPlan | null;
  /** 0 when it costs no more a month. */
  extraFeeHuf: number;
  /** The fewest trips in a month that save the extra fee. */
  trips: number;
}

/** Each plan that would make the row's vehicle cheaper for the trip, the soonest payback first. */
export function planPaybacks(row: Row, trip: Trip, profile: Profile): Payback[] {
  if (!row.available) {
    return [];
  }
  const current = currentSubscription(row, profile);
  // The row is the best of the usable plans, so a cheaper offer is from one that isn't usable.
  return otherPlanOffers(row, trip)
    .filter(offer => offer.totalHuf < row.totalHuf)
    .map(offer => {
      const { plan } = offer.tariff;
      const savingHuf = row.totalHuf - offer.totalHuf;
      const replaces = isSubscription(plan) ? current : null;
      const extraFeeHuf = Math.max(0, feeOf(plan) - feeOf(replaces));
      return { offer, savingHuf, replaces, extraFeeHuf, trips: Math.ceil(extraFeeHuf / savingHuf) };
    })
    .sort(soonerFirst);
}

/** Of several that are held, the one that prices the row, or else the dearest. */
function currentSubscription({ tariff: { plan } }: Row, profile: Profile): PreparedPlan | null {
  if (isSubscription(plan)) {
    return plan;
  }
  return heldSubscriptions(plan.provider, profile).sort((a, b) => feeOf(b) - feeOf(a))[0] ?? null;
}

function soonerFirst(a: Payback, b: Payback): number {
  return (
    a.trips - b.trips ||
    b.savingHuf - a.savingHuf ||
    feeOf(a.offer.tariff.plan) - feeOf(b.offer.tariff.plan)
  );
}

function feeOf(plan: PreparedPlan | null): number {
  return plan?.source.monthlyFeeHuf ?? 0;
}
