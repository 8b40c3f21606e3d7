import type { Package, Plan, PriceList, Provider, Tariff } from '@mennyi/pricing';

// Ids are fixed, so give your own where a list holds two of a kind.

/** A day for 15,000 with 200 km, then 60 a km and 100 a minute. */
export function aPackage(fields: Partial<Package> = {}): Package {
  return {
    id: 'day',
    kind: 'daily',
    durationMin: 1440,
    priceHuf: 15_000,
    includedKm: 200,
    overtimePerMinuteHuf: 100,
    overKmHuf: 60,
    ...fields,
  };
}

/** No start fee, 100 a minute, 80 a km and at least 500. */
export function aTariff(fields: Partial<Tariff> = {}): Tariff {
  return {
    id: 'tariff',
    vehicleCategory: 'small',
    vehicleModel: 'City car',
    electric: false,
    startFeeHuf: 0,
    perMinuteHuf: 100,
    perKmHuf: 80,
    minChargeHuf: 500,
    maxDurationMin: null,
    chargingCreditPerKwhHuf: null,
    packages: [],
    ...fields,
  };
}

/** A free plan with one tariff. */
export function aPlan(fields: Partial<Plan> = {}): Plan {
  return {
    id: 'basic',
    providerId: 'provider',
    name: 'Basic',
    monthlyFeeHuf: 0,
    eligibility: [],
    vehicleTariffs: [aTariff()],
    ...fields,
  };
}

/** An active provider with one plan, the vignette included and no fees. */
export function aProvider(fields: Partial<Provider> = {}): Provider {
  const { id = 'provider', plans = [aPlan()] } = fields;
  return {
    id,
    name: 'Provider',
    active: true,
    vignetteIncluded: true,
    airportFeeHuf: 0,
    zones: [],
    ...fields,
    plans: plans.map(plan => ({ ...plan, providerId: id })),
  };
}

/** Version 1, with one provider and a ten-day vignette for 6,000. */
export function aList(fields: Partial<PriceList> = {}): PriceList {
  return {
    version: 1,
    publishedAt: '2027-01-07T09:00:00.000Z',
    validatedAt: '2027-01-07T09:00:00.000Z',
    currency: 'HUF',
    vignettes: [{ days: 10, priceHuf: 6_000 }],
    providers: [aProvider()],
    ...fields,
  };
}
