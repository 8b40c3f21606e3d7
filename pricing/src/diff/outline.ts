import { packageName } from '../estimate/billingName';
import { field, type FieldTable } from '../fields/field';
import {
  LIST_FIELDS,
  PACKAGE_FIELDS,
  PLAN_FIELDS,
  PROVIDER_FIELDS,
  TARIFF_FIELDS,
  VIGNETTE_FIELDS,
  ZONE_FIELDS,
} from '../fields/tables';
import type { Words } from '../numbers/language';
import { defaultPlans, distinctVignettes } from '../schema/identity';
import type { DraftList, Plan, Provider, Tariff, Vignette } from '../schema/priceList';

/** A list as a tree in which everything is found by id, so that order means nothing. */
export interface Outline {
  /** Unique among its siblings. */
  key: string;
  /** How a person would point at it. */
  name: Words | string | null;
  item: object;
  fields: FieldTable;
  /** The field that speaks for the whole item when it comes or goes. */
  headline: string;
  children: () => Outline[];
  provider?: Provider;
}

const LABEL_NAMES = {
  categoryLabels: { label: field('text', 'Category name', 'Kategória neve') },
  eligibilityLabels: { label: field('text', 'Requirement name', 'Feltétel neve') },
};

export function outlineList(list: DraftList): Outline {
  const { format, version, publishedAt, validatedAt, currency, ...item } = list;
  return outline('', null, item, LIST_FIELDS, '', () => [
    ...list.providers.map(outlineProvider),
    ...outlineVignettes(list.vignettes),
    ...(['categoryLabels', 'eligibilityLabels'] as const).flatMap(key =>
      (list[key] ?? []).map(label =>
        outline(`${key}/${label.id}`, null, { label }, LABEL_NAMES[key], 'label'),
      ),
    ),
  ]);
}

function outlineProvider(provider: Provider): Outline {
  const defaults = new Set(defaultPlans(provider));
  const zoneNames = new Map(provider.zones.map(zone => [zone.id, zone.name]));
  const children = (): Outline[] => [
    ...provider.zones.map(zone =>
      outline(`zones/${zone.id}`, zone.name, zone, ZONE_FIELDS, 'feeHuf'),
    ),
    ...provider.plans.map(plan =>
      outlinePlan({ ...plan, isDefault: defaults.has(plan) }, zoneNames),
    ),
  ];
  const key = `providers/${provider.id}`;
  return { ...outline(key, null, provider, PROVIDER_FIELDS, 'name', children), provider };
}

function outlinePlan(plan: Plan, zoneNames: Map<string, string>): Outline {
  const zoneFees = Object.entries(plan.zoneFeesHuf ?? {}).map(([zoneId, value]) => {
    const name = zoneNames.get(zoneId) ?? zoneId;
    const { fields } = PLAN_FIELDS.zoneFeesHuf;
    return outline(`zoneFeesHuf/${zoneId}`, name, { value }, fields, 'value');
  });
  return outline(`plans/${plan.id}`, plan.name, plan, PLAN_FIELDS, 'name', () => [
    ...zoneFees,
    ...plan.vehicleTariffs.map(outlineTariff),
  ]);
}

function outlineTariff(tariff: Tariff): Outline {
  const key = `vehicleTariffs/${tariff.id}`;
  return outline(key, tariff.vehicleModel, tariff, TARIFF_FIELDS, 'vehicleModel', () => [
    ...tariff.packages.map(pkg =>
      outline(`packages/${pkg.id}`, packageName(pkg.durationMin), pkg, PACKAGE_FIELDS, 'priceHuf'),
    ),
    ...outlineVignettes(tariff.vignettes),
  ]);
}

function outlineVignettes(vignettes: Vignette[] = []): Outline[] {
  return distinctVignettes(vignettes).map(vignette => {
    const { days } = vignette;
    const name = { en: `${days}-day vignette`, hu: `${days} napos matrica` };
    return outline(`vignettes/${days}`, name, vignette, VIGNETTE_FIELDS, 'priceHuf');
  });
}

function outline(
  key: string,
  name: Outline['name'],
  item: object,
  fields: FieldTable,
  headline: string,
  children: Outline['children'] = () => [],
): Outline {
  return { key, name, item, fields, headline, children };
}
