import type {
  Package,
  Plan,
  PriceList,
  Provider,
  Tariff,
  Vignette,
  Zone,
} from '../schema/priceList';
import { field, nest, price, type FieldsOf } from './field';

const madeUp = field('yesNo', 'Invented figures', 'Kitalált adatok', { whenAbsent: false });

const note = nest('object', 'Note', 'Megjegyzés', {
  en: field('text', 'Note in English', 'Angol megjegyzés'),
  hu: field('text', 'Note in Hungarian', 'Megjegyzés'),
});

const LABEL_FIELDS = {
  id: field('id', 'Key', 'Kulcs'),
  en: field('text', 'English name', 'Angol elnevezés'),
  hu: field('text', 'Hungarian name', 'Elnevezés'),
};

export const VIGNETTE_FIELDS = {
  days: field('days', 'Valid for', 'Érvényesség'),
  priceHuf: price('HUF', 'Vignette price', 'Autópálya-matrica ára'),
} satisfies FieldsOf<Vignette>;

export const PACKAGE_FIELDS = {
  id: field('id', 'Package id', 'Csomagazonosító'),
  kind: field('choice', 'Package kind', 'Csomag típusa', {
    choices: {
      hourly: { en: 'hourly', hu: 'órás' },
      daily: { en: 'daily', hu: 'napi' },
      multiday: { en: 'multi-day', hu: 'többnapos' },
    },
  }),
  durationMin: field('minutes', 'Package length', 'Csomag hossza', { dearerWhen: 'lower' }),
  priceHuf: price('HUF', 'Package price', 'Csomagár'),
  includedKm: field('km', 'Included distance', 'Kilométerkeret', { dearerWhen: 'lower' }),
  overtimePerMinuteHuf: price('HUF/min', 'Overtime per minute', 'Túllépési percdíj'),
  overKmHuf: price('HUF/km', 'Per extra km', 'Kereten felüli kilométerdíj'),
  startFeeHuf: price('HUF', 'Start fee', 'Indítási díj', { whenAbsent: 0 }),
  combines: field('yesNo', 'Combines with other packages', 'Más csomagokkal összevonható', {
    whenAbsent: false,
  }),
  activation: field('choice', 'How to get it', 'Igénybevétel módja', {
    choices: {
      automatic: { en: 'applies by itself', hu: 'automatikus' },
      pickAtStart: { en: 'pick at start', hu: 'induláskor kell kiválasztani' },
      bookAhead: { en: 'book ahead', hu: 'előre kell foglalni' },
    },
  }),
} satisfies FieldsOf<Package>;

export const TARIFF_FIELDS = {
  id: field('id', 'Tariff id', 'Tarifaazonosító'),
  vehicleModel: field('text', 'Vehicle', 'Autó'),
  vehicleCategory: field('text', 'Category', 'Kategória', { labelledBy: 'categoryLabels' }),
  electric: field('yesNo', 'Electric', 'Elektromos'),
  startFeeHuf: price('HUF', 'Start fee', 'Indítási díj'),
  perMinuteHuf: price('HUF/min', 'Per minute', 'Percdíj'),
  parkingPerMinuteHuf: price('HUF/min', 'Per parked minute', 'Parkolási percdíj'),
  perKmHuf: price('HUF/km', 'Per km', 'Kilométerdíj'),
  includedKmPerDay: field('km', 'Included distance a day', 'Napi kilométerkeret', {
    dearerWhen: 'lower',
    whenAbsent: 0,
  }),
  minChargeHuf: price('HUF', 'Minimum charge', 'Minimumdíj'),
  perMinuteUpToMin: field('minutes', 'Billed by the minute up to', 'Percdíjas bérlés legfeljebb'),
  maxDurationMin: field('minutes', 'Maximum rental length', 'Leghosszabb bérlés'),
  chargingCreditPerKwhHuf: price(
    'HUF/kWh',
    'Charging credit per kWh',
    'Töltési jóváírás kWh-nként',
    {
      dearerWhen: 'lower',
    },
  ),
  packages: nest('list', 'Packages', 'Csomagok', PACKAGE_FIELDS),
  vignettes: nest('list', 'Vignettes', 'Autópálya-matricák', VIGNETTE_FIELDS),
  note,
  madeUp,
} satisfies FieldsOf<Tariff>;

export const ZONE_FIELDS = {
  id: field('id', 'Zone id', 'Zónaazonosító'),
  name: field('text', 'Zone', 'Zóna'),
  feeHuf: price('HUF', 'Zone fee', 'Zónadíj'),
  madeUp,
} satisfies FieldsOf<Zone>;

export const PLAN_FIELDS = {
  id: field('id', 'Plan id', 'Díjcsomag-azonosító'),
  providerId: field('id', 'Provider id', 'Szolgáltatóazonosító'),
  name: field('text', 'Plan', 'Díjcsomag'),
  monthlyFeeHuf: price('HUF', 'Monthly fee', 'Havidíj'),
  eligibility: field('flags', 'Requirements', 'Feltételek', { labelledBy: 'eligibilityLabels' }),
  isDefault: field('yesNo', 'Everyone has it', 'Mindenkinek jár'),
  airportFees: nest('object', 'Airport fees', 'Reptéri díjak', {
    toHuf: price('HUF', 'Fee to the airport', 'Díj a reptérre'),
    fromHuf: price('HUF', 'Fee from the airport', 'Díj a reptérről'),
  }),
  zoneFeesHuf: nest('map', 'Zone fees', 'Zónadíjak', { value: ZONE_FIELDS.feeHuf }),
  vehicleTariffs: nest('list', 'Tariffs', 'Tarifák', TARIFF_FIELDS),
  note,
  madeUp,
} satisfies FieldsOf<Plan>;

export const PROVIDER_FIELDS = {
  id: PLAN_FIELDS.providerId,
  name: field('text', 'Provider', 'Szolgáltató'),
  active: field('yesNo', 'In service', 'Elérhető'),
  vignetteIncluded: field('yesNo', 'Vignette included', 'Matrica az árban'),
  airportFeeHuf: price('HUF', 'Airport fee', 'Reptéri díj'),
  priceUrl: field('text', 'Price page', 'Díjszabás weboldala'),
  figuresDate: field('date', 'Date of the figures', 'Az árak dátuma'),
  zones: nest('list', 'Zones', 'Zónák', ZONE_FIELDS),
  plans: nest('list', 'Plans', 'Díjcsomagok', PLAN_FIELDS),
  note,
  madeUp,
} satisfies FieldsOf<Provider>;

export const LIST_FIELDS = {
  format: field('number', 'Format', 'Formátum', { whenAbsent: 1 }),
  version: field('number', 'Version', 'Verzió'),
  publishedAt: field('text', 'Published at', 'Közzétéve'),
  validatedAt: field('text', 'Validated at', 'Ellenőrizve'),
  currency: field('text', 'Currency', 'Pénznem'),
  sample: field('yesNo', 'Sample prices', 'Mintaárak', { whenAbsent: false }),
  vignettes: TARIFF_FIELDS.vignettes,
  taxi: nest('object', 'Taxi fare', 'Taxitarifa', {
    baseFeeHuf: price('HUF', 'Taxi base fee', 'Taxi alapdíja'),
    airportBaseFeeHuf: price('HUF', 'Taxi base fee for the airport', 'Taxi reptéri alapdíja'),
    perKmHuf: price('HUF/km', 'Taxi per km', 'Taxi kilométerdíja'),
  }),
  categoryLabels: nest('list', 'Category names', 'Kategórianevek', LABEL_FIELDS),
  eligibilityLabels: nest('list', 'Requirement names', 'Feltételnevek', LABEL_FIELDS),
  providers: nest('list', 'Providers', 'Szolgáltatók', PROVIDER_FIELDS),
} satisfies FieldsOf<PriceList>;
