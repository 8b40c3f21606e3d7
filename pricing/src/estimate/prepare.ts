import { defaultPlans, foldName, vehicleKey } from '../schema/identity';
import type { DraftList, Package, Provider, Tariff, Vignette } from '../schema/priceList';
import { toHundredths, toMicro, toMilli, toTenths } from './money';
import type {
  BestTerms,
  PreparedList,
  PreparedPackage,
  PreparedPlan,
  PreparedProvider,
  PreparedTariff,
  Vehicle,
} from './prepared';

/** Does, once for a valid list, all the work that doesn't depend on the trip. */
export function prepareList(source: DraftList): PreparedList {
  const providers = source.providers.filter(provider => provider.active).map(prepareProvider);
  const list: PreparedList = { source, providers, vehicles: new Map() };
  let order = 0;
  for (const plan of providers.flatMap(provider => provider.plans)) {
    for (const tariff of plan.source.vehicleTariffs) {
      const vehicle = enlistVehicle(list, plan.provider, tariff);
      vehicle.tariffs.push(prepareTariff(tariff, plan, order++, source));
    }
  }
  return list;
}

function prepareProvider(source: Provider): PreparedProvider {
  const zones = new Map(source.zones.map(zone => [zone.id, zone]));
  const provider: PreparedProvider = { source, zones, plans: [], vehicles: [] };
  const defaults = new Set(defaultPlans(source));
  provider.plans = source.plans.map((plan, order) => ({
    source: plan,
    provider,
    order,
    isDefault: defaults.has(plan),
    zoneFeesHuf: new Map(Object.entries(plan.zoneFeesHuf ?? {})),
  }));
  return provider;
}

function enlistVehicle(list: PreparedList, provider: PreparedProvider, tariff: Tariff): Vehicle {
  const id = JSON.stringify([provider.source.id, vehicleKey(tariff)]);
  let vehicle = list.vehicles.get(id);
  if (!vehicle) {
    vehicle = {
      id,
      provider,
      model: tariff.vehicleModel.trim(),
      category: foldName(tariff.vehicleCategory),
      electric: tariff.electric,
      tariffs: [],
    };
    list.vehicles.set(id, vehicle);
    provider.vehicles.push(vehicle);
  }
  return vehicle;
}

function prepareTariff(
  source: Tariff,
  plan: PreparedPlan,
  order: number,
  list: DraftList,
): PreparedTariff {
  const packages = source.packages.map(preparePackage);
  return {
    source,
    plan,
    order,
    startFee: toMicro(source.startFeeHuf),
    minimum: toMicro(source.minChargeHuf),
    perMinute: toMilli(source.perMinuteHuf),
    perParkedMinute:
      source.parkingPerMinuteHuf === undefined ? null : toMilli(source.parkingPerMinuteHuf),
    perHectometre: toMilli(source.perKmHuf) / 10,
    includedPerDay: toTenths(source.includedKmPerDay ?? 0),
    perMinuteUpToMin: source.perMinuteUpToMin ?? Infinity,
    maxDurationMin: source.maxDurationMin ?? Infinity,
    chargingCredit: source.electric ? toHundredths(source.chargingCreditPerKwhHuf ?? 0) : 0,
    vignettes: plan.provider.source.vignetteIncluded ? [] : vignettesOnSale(source, list),
    packages,
    chainable: linkChainable(packages),
  };
}

function linkChainable(packages: PreparedPackage[]): PreparedPackage[] {
  const shortestFirst = packages
    .filter(pkg => pkg.source.combines)
    .sort((a, b) => a.durationMin - b.durationMin);
  let terms: BestTerms | null = null;
  for (const pkg of shortestFirst) {
    pkg.shorter = terms;
    terms = bestTerms(pkg, terms);
  }
  return shortestFirst.reverse();
}

function bestTerms(pkg: PreparedPackage, others: BestTerms | null): BestTerms {
  const { durationMin, price, included, perOvertimeMinute } = pkg;
  return {
    longestMin: durationMin,
    leastPerMinute: Math.min(
      price / durationMin,
      perOvertimeMinute,
      others?.leastPerMinute ?? Infinity,
    ),
    mostIncludedPerMinute: Math.max(included / durationMin, others?.mostIncludedPerMinute ?? 0),
  };
}

function vignettesOnSale(tariff: Tariff, list: DraftList): Vignette[] {
  return tariff.vignettes?.length ? tariff.vignettes : (list.vignettes ?? []);
}

function preparePackage(source: Package, order: number): PreparedPackage {
  return {
    source,
    order,
    durationMin: source.durationMin,
    repeats: source.kind === 'multiday',
    startFee: toMicro(source.startFeeHuf ?? 0),
    price: toMilli(source.priceHuf),
    included: toTenths(source.includedKm),
    perOvertimeMinute: toMilli(source.overtimePerMinuteHuf),
    perHectometre: toMilli(source.overKmHuf) / 10,
    shorter: null,
  };
}
