import type { PreparedPlan, PreparedProvider, PreparedTariff, Vehicle } from '../estimate/prepared';
import { planAccess, type Profile } from '../estimate/profile';

export function isUsable(plan: PreparedPlan, profile: Profile): boolean {
  return planAccess(plan, profile) === 'usable';
}

export function usableTariffs(vehicle: Vehicle, profile: Profile): PreparedTariff[] {
  return vehicle.tariffs.filter(tariff => isUsable(tariff.plan, profile));
}

/** A plan that one chooses to pay for. A default plan can't be given up, whatever its fee. */
export function isSubscription(plan: PreparedPlan): boolean {
  return !plan.isDefault && plan.source.monthlyFeeHuf > 0;
}

export function heldSubscriptions(provider: PreparedProvider, profile: Profile): PreparedPlan[] {
  return provider.plans.filter(plan => isSubscription(plan) && isUsable(plan, profile));
}

export function monthlyFeesHuf(plans: readonly PreparedPlan[]): number {
  return plans.reduce((sum, plan) => sum + plan.source.monthlyFeeHuf, 0);
}
