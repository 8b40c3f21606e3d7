import {
  distinctVignettes,
  foldName,
  formatDuration,
  LIST_FIELDS,
  PACKAGE_FIELDS,
  PLAN_FIELDS,
  PROVIDER_FIELDS,
  TARIFF_FIELDS,
  vehicleKey,
  VIGNETTE_FIELDS,
  ZONE_FIELDS,
  type DraftList,
  type FieldTable,
  type Plan,
  type Provider,
  type Tariff,
  type Vignette,
} from '@mennyi/pricing';

interface Identity {
  /** From the provider down, for people. */
  names: string[];
  /** Every way to recognise it in another list: by id or by name, and so for all above it. */
  keys: string[];
}

/** Anything in a list that carries prices. */
export interface PricedItem extends Identity {
  fields: FieldTable;
  stated: Record<string, unknown>;
  /** What users pay where a price is left out. */
  inherited?: Record<string, number>;
}

const LIST: Identity = { names: [], keys: [''] };

export function pricedItems(list: DraftList): PricedItem[] {
  const { taxi, vignettes = [] } = list;
  return [
    ...(taxi ? [{ ...LIST, fields: LIST_FIELDS.taxi.fields, stated: taxi }] : []),
    ...ofVignettes(LIST, vignettes, []),
    ...list.providers.flatMap(provider => ofProvider(provider, vignettes)),
  ];
}

function ofProvider(provider: Provider, onSale: Vignette[]): PricedItem[] {
  const self = named(LIST, 'provider', provider);
  return [
    { ...self, fields: PROVIDER_FIELDS, stated: provider },
    ...provider.zones.map(zone => ({
      ...named(self, 'zone', zone),
      fields: ZONE_FIELDS,
      stated: zone,
    })),
    ...provider.plans.flatMap(plan => ofPlan(self, plan, provider, onSale)),
  ];
}

function ofPlan(
  parent: Identity,
  plan: Plan,
  provider: Provider,
  onSale: Vignette[],
): PricedItem[] {
  const self = named(parent, 'plan', plan);
  self.keys.push(`plan ${plan.id}`);
  return [
    { ...self, fields: PLAN_FIELDS, stated: plan },
    {
      ...within(self, [], ['airport']),
      fields: PLAN_FIELDS.airportFees.fields,
      stated: plan.airportFees ?? {},
      inherited: { toHuf: provider.airportFeeHuf, fromHuf: provider.airportFeeHuf },
    },
    ...provider.zones.map(zone => ({
      ...named(self, 'zone', zone),
      fields: PLAN_FIELDS.zoneFeesHuf.fields,
      stated: { value: plan.zoneFeesHuf?.[zone.id] },
      inherited: { value: zone.feeHuf },
    })),
    ...plan.vehicleTariffs.flatMap(tariff => ofTariff(self, tariff, onSale)),
  ];
}

function ofTariff(parent: Identity, tariff: Tariff, onSale: Vignette[]): PricedItem[] {
  const self = within(parent, [tariff.vehicleModel], [vehicleKey(tariff)]);
  self.keys.push(`tariff ${tariff.id}`);
  const inherited = { parkingPerMinuteHuf: tariff.perMinuteHuf };
  return [
    { ...self, fields: TARIFF_FIELDS, stated: tariff, inherited },
    ...tariff.packages.map(pkg => {
      const length = formatDuration(pkg.durationMin, 'en');
      const ways = [`package ${pkg.id}`, length, `${length} ${pkg.kind} ${pkg.activation}`];
      return { ...within(self, [length], ways), fields: PACKAGE_FIELDS, stated: pkg };
    }),
    ...ofVignettes(self, tariff.vignettes ?? [], onSale),
  ];
}

function ofVignettes(parent: Identity, own: Vignette[], otherwise: Vignette[]): PricedItem[] {
  return distinctVignettes(own.length > 0 ? own : otherwise).map(one => {
    const name = `${one.days}-day vignette`;
    return {
      ...within(parent, [name], [name]),
      fields: VIGNETTE_FIELDS,
      stated: own.length > 0 ? one : {},
      inherited: one,
    };
  });
}

function named(parent: Identity, kind: string, item: { id: string; name: string }): Identity {
  return within(parent, [item.name], [`${kind} ${item.id}`, `${kind}: ${foldName(item.name)}`]);
}

function within(parent: Identity, names: string[], ways: string[]): Identity {
  return {
    names: [...parent.names, ...names],
    keys: parent.keys.flatMap(key => ways.map(way => `${key}/${way}`)),
  };
}
