import {
  ACTIVATIONS,
  LIST_RANGES,
  PACKAGE_KINDS,
  vehicleKey,
  type Plan,
  type PriceList,
  type Provider,
  type Tariff,
} from '@mennyi/pricing';
import fc from 'fast-check';
import { anyNumber } from './anyNumber';
import { aList, aPackage, aPlan, aProvider, aTariff } from './builders';

export const FLAGS = ['student', 'under-25'];
const ZONE_IDS = ['budaors', 'erd', 'vac'];

type Model<Item> = { [Key in keyof Item]: fc.Arbitrary<Item[Key]> };

function anyFields<Always, Sometimes>(
  always: Model<Always>,
  sometimes: Model<Sometimes>,
): fc.Arbitrary<Always & Partial<Sometimes>> {
  return fc
    .tuple(fc.record<Always>(always), fc.record<Sometimes, never>(sometimes, { requiredKeys: [] }))
    .map(([first, second]) => ({ ...first, ...second }) as Always & Partial<Sometimes>);
}

const fee = anyNumber(LIST_RANGES.price, 3_000, [0, 500]);
const rate = anyNumber(LIST_RANGES.rate, 200, [0, 50, 100]);
const km = anyNumber(LIST_RANGES.includedKm, 300, [0, 100]);
const madeUp = fc.boolean();
const note = fc.constant({ en: 'Park inside the zone.', hu: 'A zónán belül parkolj.' });
const vignette = fc.record({
  days: anyNumber(LIST_RANGES.vignetteDays, 31, [1, 10]),
  priceHuf: fee,
});

const anyPackage = anyFields(
  {
    kind: fc.constantFrom(...PACKAGE_KINDS),
    durationMin: anyNumber(LIST_RANGES.packageMin, 3_000, [30, 60, 180, 1440, 2880]),
    priceHuf: anyNumber(LIST_RANGES.price, 30_000, [1_500, 3_000, 6_000, 12_000]),
    includedKm: km,
    overtimePerMinuteHuf: rate,
    overKmHuf: rate,
  },
  {
    startFeeHuf: fee,
    combines: fc.constantFrom(true, true, false),
    activation: fc.constantFrom(...ACTIVATIONS),
  },
);

const anyTariff: fc.Arbitrary<Tariff> = anyFields(
  {
    vehicleModel: fc.constantFrom('Fiat 500', ' FIAT 500', 'Škoda Citigo', 'Opel Vivaro'),
    vehicleCategory: fc.constantFrom('small', 'van', 'Van'),
    electric: fc.boolean(),
    startFeeHuf: fee,
    perMinuteHuf: rate,
    perKmHuf: rate,
    minChargeHuf: fee,
    maxDurationMin: fc.option(anyNumber(LIST_RANGES.capMin, 50_000, [60, 1440]), { freq: 2 }),
    chargingCreditPerKwhHuf: fc.option(rate),
    packages: fc.array(anyPackage, { maxLength: 5 }),
  },
  {
    parkingPerMinuteHuf: rate,
    includedKmPerDay: km,
    perMinuteUpToMin: anyNumber(LIST_RANGES.perMinuteUpToMin, 5_000, [0, 60]),
    vignettes: fc.array(vignette, { maxLength: 2 }),
    note,
    madeUp,
  },
).map(({ packages, perMinuteUpToMin, ...fields }) =>
  aTariff({
    ...fields,
    ...(perMinuteUpToMin !== undefined && packages.length > 0 && { perMinuteUpToMin }),
    packages: packages.map((pkg, at) => aPackage({ ...pkg, id: `package-${at}` })),
  }),
);

const anyPlan: fc.Arbitrary<Plan> = anyFields(
  {
    monthlyFeeHuf: fc.oneof(fc.constant(0), fee),
    eligibility: fc.oneof(fc.subarray(FLAGS, { maxLength: 0 }), fc.subarray(FLAGS)),
    vehicleTariffs: fc.uniqueArray(anyTariff, { minLength: 1, maxLength: 4, selector: vehicleKey }),
  },
  {
    isDefault: fc.boolean(),
    airportFees: fc.record({ toHuf: fee, fromHuf: fee }),
    zoneFeesHuf: fc.dictionary(fc.constantFrom(...ZONE_IDS), fee),
    note,
    madeUp,
  },
).map(plan => aPlan({ ...plan, eligibility: plan.isDefault ? [] : plan.eligibility }));

const anyZone = anyFields({ id: fc.constantFrom(...ZONE_IDS), feeHuf: fee }, { madeUp }).map(
  zone => ({ ...zone, name: zone.id.toUpperCase() }),
);

const anyProvider: fc.Arbitrary<Provider> = anyFields(
  {
    active: fc.constantFrom(true, true, true, false),
    vignetteIncluded: fc.boolean(),
    airportFeeHuf: fee,
    zones: fc.uniqueArray(anyZone, { maxLength: 3, selector: zone => zone.id }),
    plans: fc.array(anyPlan, { minLength: 1, maxLength: 3 }),
  },
  {
    priceUrl: fc.constant('https://example.com/prices'),
    figuresDate: fc.constantFrom('2026-11-18', '2027-01-01'),
    note,
    madeUp,
  },
).map(aProvider);

/** Makes a provider fit its place in a list: unique ids, and fees for its own zones only. */
function enlisted(provider: Provider, at: number): Provider {
  const plans = provider.plans.map(({ zoneFeesHuf = {}, ...plan }, planAt): Plan => {
    const id = `plan-${at}-${planAt}`;
    const fees = Object.entries(zoneFeesHuf).filter(([zoneId]) =>
      provider.zones.some(zone => zone.id === zoneId),
    );
    return {
      ...plan,
      id,
      name: `Plan ${planAt}`,
      ...(fees.length > 0 && { zoneFeesHuf: Object.fromEntries(fees) }),
      vehicleTariffs: plan.vehicleTariffs.map((tariff, n) => ({ ...tariff, id: `${id}-${n}` })),
    };
  });
  const active = provider.active || at === 0;
  return aProvider({ ...provider, id: `provider-${at}`, name: `Provider ${at}`, active, plans });
}

/** A small, valid, stamped list. Between them, such lists use every field. */
export const anyList: fc.Arbitrary<PriceList> = anyFields(
  {
    vignettes: fc.array(vignette, { minLength: 1, maxLength: 3 }),
    providers: fc.array(anyProvider, { minLength: 1, maxLength: 3 }),
  },
  {
    format: fc.constant(1),
    taxi: fc.record({ baseFeeHuf: fee, airportBaseFeeHuf: fee, perKmHuf: rate }),
    categoryLabels: fc.subarray([{ id: 'van', en: 'Van', hu: 'Furgon' }]),
    eligibilityLabels: fc.subarray([{ id: 'student', en: 'Student', hu: 'Diák' }]),
  },
)
  .map(list => aList({ ...list, sample: true, providers: list.providers.map(enlisted) }))
  // As read from a file: fast-check shares objects and leaves some without a prototype.
  .map(list => JSON.parse(JSON.stringify(list)) as PriceList);
