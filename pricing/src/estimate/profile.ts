import type { PreparedList, PreparedPlan, PreparedProvider } from './prepared';

/** What the engine needs to know about the person asking. */
export interface Profile {
  heldPlanIds: readonly string[];
  eligibility: readonly string[];
  disabledProviderIds: readonly string[];
}

/** Someone with only the plans that everyone has. */
export const BASIC_PROFILE: Profile = { heldPlanIds: [], eligibility: [], disabledProviderIds: [] };

export function enabledProviders(list: PreparedList, profile: Profile): PreparedProvider[] {
  return list.providers.filter(({ source }) => !profile.disabledProviderIds.includes(source.id));
}

export function unmetFlags(plan: PreparedPlan, profile: Profile): string[] {
  return plan.source.eligibility.filter(flag => !profile.eligibility.includes(flag));
}

/** `open` plans could be taken today; `restricted` ones ask for something that the person lacks. */
export type PlanAccess = 'usable' | 'open' | 'restricted';

export function planAccess(plan: PreparedPlan, profile: Profile): PlanAccess {
  if (unmetFlags(plan, profile).length > 0) {
    return 'restricted';
  }
  return plan.isDefault || profile.heldPlanIds.includes(plan.source.id) ? 'usable' : 'open';
}
