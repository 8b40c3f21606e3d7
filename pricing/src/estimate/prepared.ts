import type {
  DraftList,
  Package,
  Plan,
  Provider,
  Tariff,
  Vignette,
  Zone,
} from '../schema/priceList';
import type { Hectometres, Micro, Milli } from './money';

/** A list in the form that the engine prices from. Each part keeps its `source`. */
export interface PreparedList {
  source: DraftList;
  /** Active providers only. */
  providers: PreparedProvider[];
  vehicles: Map<string, Vehicle>;
}

export interface PreparedProvider {
  source: Provider;
  plans: PreparedPlan[];
  vehicles: Vehicle[];
  zones: Map<string, Zone>;
}

export interface PreparedPlan {
  source: Plan;
  provider: PreparedProvider;
  /** Its place among the provider's plans. */
  order: number;
  isDefault: boolean;
  zoneFeesHuf: Map<string, number>;
}

export interface Vehicle {
  /** Stays the same from one version of the list to the next. */
  id: string;
  provider: PreparedProvider;
  model: string;
  /** Folded, so that "Van" and "van" are one category. */
  category: string;
  electric: boolean;
  /** One for each plan that offers it, in list order. */
  tariffs: PreparedTariff[];
}

export interface PreparedTariff {
  source: Tariff;
  plan: PreparedPlan;
  /** Its place among all tariffs of the list. */
  order: number;
  startFee: Micro;
  minimum: Micro;
  perMinute: Milli;
  perParkedMinute: Milli | null;
  perHectometre: Milli;
  includedPerDay: Hectometres;
  perMinuteUpToMin: number;
  maxDurationMin: number;
  /** Hundredths of a forint for a kWh; 0 where charging earns nothing. */
  chargingCredit: number;
  /** Empty when the provider includes the vignette. */
  vignettes: Vignette[];
  packages: PreparedPackage[];
  /** The packages that combine, longest first. */
  chainable: PreparedPackage[];
}

export interface PreparedPackage {
  source: Package;
  /** Its place in the tariff. */
  order: number;
  durationMin: number;
  repeats: boolean;
  startFee: Micro;
  price: Milli;
  included: Hectometres;
  perOvertimeMinute: Milli;
  perHectometre: Milli;
  /** What the packages that may follow it in a chain offer; null when there are none. */
  shorter: BestTerms | null;
}

/** The best of several packages, term by term. It rules chains out, and never prices one. */
export interface BestTerms {
  longestMin: number;
  /** Of a minute in a package, or of overtime. */
  leastPerMinute: Milli;
  mostIncludedPerMinute: Hectometres;
}
