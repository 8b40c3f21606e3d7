import {
  ACTIVATIONS,
  AIRPORT_LEGS,
  LIST_RANGES,
  PACKAGE_KINDS,
  TRIP_RANGES,
  vehicleKey,
  type Plan,
  type PriceList,
  type Profile,
  type Provider,
  type Range,
  type Tariff,
  type Trip,
} from '@mennyi/pricing';
import fc from 'fast-check';
import { aList, aPackage, aPlan, aProvider, aTariff } from './builders';

export const SEED = 20_270_107;

const FLAGS = ['student', 'under-25'];
const ZONE_IDS = ['budaors', 'erd', 'vac'];

/** Mostly everyday values; also round ones, which make ties, and any that the range allows. */
function anyNumber(range: Range, everydayMax: number, round: number[]): fc.Arbitrary<number> {
  const scale = 10 ** range.decimals;
  const upTo = (max: number): fc.Arbitrary<number> =>
    fc.integer({ min: range.min * scale, max: max * scale }).map(units => units / scale);
  return fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...round) },
    { weight: 5, arbitrary: upTo(everydayMax) },
    { weight: 1, arbitrary: upTo(range.max) },
  );
}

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
const vignette = anyFields(
  { days: anyNumber(LIST_RANGES.vignetteDays, 31, [1, 10]), priceHuf: fee },
  {},
);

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
    airportFees: anyFields({ toHuf: fee, fromHuf: fee }, {}),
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
    taxi: anyFields({ baseFeeHuf: fee, airportBaseFeeHuf: fee, perKmHuf: rate }, {}),
    categoryLabels: fc.subarray([{ id: 'van', en: 'Van', hu: 'Furgon' }]),
    eligibilityLabels: fc.subarray([{ id: 'student', en: 'Student', hu: 'Diák' }]),
  },
).map(list => aList({ ...list, sample: true, providers: list.providers.map(enlisted) }));

/** A trip that the forms accept, with the list's own zones and providers. */
export function anyTrip({ providers }: PriceList): fc.Arbitrary<Trip> {
  const zoneIds = providers.flatMap(provider => provider.zones.map(zone => zone.id));
  const discount = anyFields(
    {
      providerId: fc.constantFrom(...providers.map(provider => provider.id)),
      percent: anyNumber(TRIP_RANGES.discountPercent, 40, [10, 50, 100]),
    },
    {},
  );
  return anyFields(
    {
      durationMin: anyNumber(TRIP_RANGES.durationMin, 4_500, [1, 20, 60, 61, 240, 1440, 1441]),
      distanceKm: anyNumber(TRIP_RANGES.distanceKm, 400, [0, 10, 100]),
      parkedMin: anyNumber(TRIP_RANGES.parkedMin, 3_000, [0]),
      airport: fc.constantFrom(...AIRPORT_LEGS),
      zoneId: fc.oneof(fc.constant(null), fc.constantFrom(null, ...zoneIds)),
      discounts: fc.uniqueArray(discount, { maxLength: 2, selector: one => one.providerId }),
      vignette: fc.boolean(),
      chargedKwh: anyNumber(TRIP_RANGES.chargedKwh, 40, [0]),
    },
    {},
  ).map(trip => ({ ...trip, parkedMin: trip.parkedMin % (trip.durationMin + 1) }));
}

export function anyProfile({ providers }: PriceList): fc.Arbitrary<Profile> {
  const providerIds = providers.map(provider => provider.id);
  return anyFields(
    {
      heldPlanIds: fc.subarray(providers.flatMap(provider => provider.plans.map(plan => plan.id))),
      eligibility: fc.subarray(FLAGS),
      disabledProviderIds: fc.oneof(
        { weight: 4, arbitrary: fc.constant([]) },
        { weight: 1, arbitrary: fc.subarray(providerIds) },
      ),
    },
    {},
  );
}
