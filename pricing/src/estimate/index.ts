export { breakdownOf, conditionsOf, usesMadeUpFigures, type Condition } from './explain';
export type { Line, LineKey } from './ledger';
export { activationOf, type BillingOption, type Offer } from './option';
export { otherBillings, otherPlanOffers, walkUpOffer } from './otherOffers';
export { prepareList } from './prepare';
export type { PreparedList, PreparedPlan, PreparedProvider, Vehicle } from './prepared';
export { BASIC_PROFILE, enabledProviders, planAccess, unmetFlags, type Profile } from './profile';
export { cheapestRow, inCategories, priceVehicle, rankTrip, type Row } from './rank';
export { billingName, packageName } from './billingName';
