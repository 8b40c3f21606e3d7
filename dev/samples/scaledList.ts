import type { PriceList, Tariff } from '@mennyi/pricing';

/** The same providers and plans with `times` as many vehicles. The originals stay as they are. */
export function scaledList(list: PriceList, times: number): PriceList {
  const copies = Array.from({ length: times }, (_, copy) => copy);
  return {
    ...list,
    providers: list.providers.map(provider => ({
      ...provider,
      plans: provider.plans.map(plan => ({
        ...plan,
        vehicleTariffs: copies.flatMap(copy =>
          plan.vehicleTariffs.map(tariff => (copy === 0 ? tariff : variantOf(tariff, copy))),
        ),
      })),
    })),
  };
}

/** Prices fall by up to a fifth, and never rise, so that a valid list stays within its limits. */
function variantOf(tariff: Tariff, copy: number): Tariff {
  const vary = (huf: number, step: number): number =>
    Math.round(huf * (1 - ((copy * step) % 41) / 200));
  return {
    ...tariff,
    id: `${tariff.id}-mk${copy + 1}`,
    vehicleModel: `${tariff.vehicleModel.trim()} Mk ${copy + 1}`,
    perMinuteHuf: vary(tariff.perMinuteHuf, 7),
    perKmHuf: vary(tariff.perKmHuf, 11),
    packages: tariff.packages.map(pkg => ({ ...pkg, priceHuf: vary(pkg.priceHuf, 17) })),
  };
}
