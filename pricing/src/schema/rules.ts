import type { Path } from '../fields/path';
import { addNew, eachItem, limitCount, report, type Audit } from './audit';
import { MAX_FAULTS, quote, type Fault } from './fault';
import { vehicleKey } from './identity';
import { MAX_COMBINING_PACKAGES, MAX_PACKAGES, MAX_TARIFFS, MAX_VIGNETTES } from './limits';
import type { DraftList, Plan, Provider, Tariff } from './priceList';
import { isGroup } from './shape';

// These rules also run on a list whose shape has faults, so that a curator hears of everything at
// once. They trust no value to have its declared type.

/** Faults that no single field shows. */
export function brokenRules(list: DraftList): Fault[] {
  const audit: Audit = {
    list,
    faults: [],
    planIds: new Set(),
    tariffIds: new Set(),
    priceable: false,
  };
  limitCount(audit, list, [], 'vignettes', MAX_VIGNETTES);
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
  for (const zoneId of isGroup(plan.zoneFeesHuf) ? Object.keys(plan.zoneFeesHuf) : []) {
    if (!zoneIds.has(zoneId) && audit.faults.length <= MAX_FAULTS) {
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
  limitCount(audit, tariff, path, 'packages', MAX_PACKAGES);
  limitCount(audit, tariff, path, 'vignettes', MAX_VIGNETTES);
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
