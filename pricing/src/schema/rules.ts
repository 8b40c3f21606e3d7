import type { Path } from '../fields/path';
import { quote, type Fault } from './fault';
import { vehicleKey } from './identity';
import { MAX_COMBINING_PACKAGES, MAX_TARIFFS } from './limits';
import type { DraftList, Plan, Provider, Tariff } from './priceList';

// These rules also run on a list whose shape has faults, so that a curator hears of everything at
// once. They trust no value to have its declared type.

interface Audit {
  list: DraftList;
  faults: Fault[];
  planIds: Set<unknown>;
  tariffIds: Set<unknown>;
  priceable: boolean;
}

/** Faults that no single field shows. */
export function brokenRules(list: DraftList): Fault[] {
  const audit: Audit = {
    list,
    faults: [],
    planIds: new Set(),
    tariffIds: new Set(),
    priceable: false,
  };
  eachItem(audit, list.categoryLabels, ['categoryLabels'], new Set());
  eachItem(audit, list.eligibilityLabels, ['eligibilityLabels'], new Set());
  eachItem(audit, list.providers, ['providers'], new Set(), (provider, path) =>
    auditProvider(audit, provider, path),
  );
  if (!audit.priceable) {
    report(audit, ['providers'], 'Nothing can be priced. Add an active provider with a tariff.');
  }
  if (audit.tariffIds.size > MAX_TARIFFS) {
    report(audit, ['providers'], `There are too many tariffs. Keep at most ${MAX_TARIFFS}.`);
  }
  return audit.faults;
}

function auditProvider(audit: Audit, provider: Provider, path: Path): void {
  if (provider.vignetteIncluded === false && !audit.list.vignettes?.length) {
    report(
      audit,
      [...path, 'vignetteIncluded'],
      'The vignette is not included, but the list has no vignettes. Add those on sale.',
    );
  }
  const zoneIds = new Set<unknown>();
  eachItem(audit, provider.zones, [...path, 'zones'], zoneIds);
  eachItem(audit, provider.plans, [...path, 'plans'], audit.planIds, (plan, planPath) => {
    if (typeof plan.providerId === 'string' && plan.providerId !== provider.id) {
      report(
        audit,
        [...planPath, 'providerId'],
        `Provider id is ${quote(plan.providerId)}. It must be the id of the plan's own provider.`,
      );
    }
    auditPlan(audit, plan, planPath, zoneIds);
    audit.priceable ||= provider.active !== false && plan.vehicleTariffs?.length > 0;
  });
}

function auditPlan(audit: Audit, plan: Plan, path: Path, zoneIds: Set<unknown>): void {
  if (plan.isDefault === true && plan.eligibility?.length > 0) {
    report(
      audit,
      [...path, 'eligibility'],
      'A default plan, which everyone has, cannot have requirements. Remove one or the other.',
    );
  }
  for (const zoneId of isObject(plan.zoneFeesHuf) ? Object.keys(plan.zoneFeesHuf) : []) {
    if (!zoneIds.has(zoneId)) {
      report(
        audit,
        [...path, 'zoneFeesHuf', zoneId],
        `The provider has no zone ${quote(zoneId)}. Add the zone, or remove this fee.`,
      );
    }
  }
  const vehicles = new Set<unknown>();
  const tariffsPath = [...path, 'vehicleTariffs'];
  eachItem(audit, plan.vehicleTariffs, tariffsPath, audit.tariffIds, (tariff, tariffPath) => {
    if (typeof tariff.vehicleModel === 'string' && !addNew(vehicles, vehicleKey(tariff))) {
      report(
        audit,
        [...tariffPath, 'vehicleModel'],
        `The plan lists the vehicle ${quote(tariff.vehicleModel)} twice. Remove or rename one.`,
      );
    }
    auditTariff(audit, tariff, tariffPath);
  });
}

function auditTariff(audit: Audit, tariff: Tariff, path: Path): void {
  if (tariff.perMinuteUpToMin !== undefined && tariff.packages?.length === 0) {
    report(
      audit,
      [...path, 'perMinuteUpToMin'],
      'Per-minute billing is limited, so longer trips need a package. Add one, or remove the limit.',
    );
  }
  let combining = 0;
  eachItem(audit, tariff.packages, [...path, 'packages'], new Set(), (pkg, packagePath) => {
    if (pkg.combines === true && ++combining === MAX_COMBINING_PACKAGES + 1) {
      report(
        audit,
        [...packagePath, 'combines'],
        `Too many packages of this tariff combine. Mark at most ${MAX_COMBINING_PACKAGES}.`,
      );
    }
  });
}

/** Checks what all items have in common, their id and their `madeUp` mark, then visits each. */
function eachItem<Item extends { id: string; madeUp?: boolean }>(
  audit: Audit,
  items: Item[] | undefined,
  path: Path,
  usedIds: Set<unknown>,
  visit?: (item: Item, path: Path) => void,
): void {
  (Array.isArray(items) ? items : []).forEach((item, index) => {
    if (!isObject(item)) {
      return;
    }
    // Ids become object keys, where "__proto__" is taken.
    if (typeof item.id === 'string' && (item.id === '__proto__' || !addNew(usedIds, item.id))) {
      report(
        audit,
        [...path, index, 'id'],
        `The id ${quote(item.id)} is already in use. Give this one a unique id.`,
      );
    }
    if (item.madeUp === true && audit.list.sample !== true) {
      report(
        audit,
        [...path, index, 'madeUp'],
        'These figures are marked as made up, which only a sample list allows. ' +
          'Enter the real figures, then remove the mark.',
      );
    }
    visit?.(item, [...path, index]);
  });
}

function isObject<Value>(value: Value): value is Value & object {
  return typeof value === 'object' && value !== null;
}

function addNew(set: Set<unknown>, value: unknown): boolean {
  return set.size < set.add(value).size;
}

function report(audit: Audit, path: Path, message: string): void {
  audit.faults.push({ path, message });
}
