import type { PriceList } from '@mennyi/pricing';

/** Every package costs 10 HUF more: an update with as many changes as the list has packages. */
export function dearerList(list: PriceList): PriceList {
  const dearer = JSON.parse(JSON.stringify(list)) as PriceList;
  const tariffs = dearer.providers.flatMap(({ plans }) =>
    plans.flatMap(plan => plan.vehicleTariffs),
  );
  for (const pkg of tariffs.flatMap(tariff => tariff.packages)) {
    pkg.priceHuf += 10;
  }
  return dearer;
}
