import type { Plan, PriceList, Profile, Provider, Trip } from '../src';
import { everyBill, type Bill } from './oracle';

export interface OracleRow {
  bill: Bill;
  overCap: boolean;
  zoneNotServed: boolean;
  alternative: Bill | undefined;
}

/** The results, found by pricing every option of every tariff and sorting them all. */
export function oracleRows(list: PriceList, trip: Trip, profile: Profile): OracleRow[] {
  const places = list.providers
    .filter(provider => provider.active && !profile.disabledProviderIds.includes(provider.id))
    .flatMap(provider =>
      provider.plans.flatMap(plan =>
        plan.vehicleTariffs.map(tariff => ({ list, provider, plan, tariff })),
      ),
    );
  const bills = places
    .flatMap((place, at) => everyBill(place, trip).map(bill => ({ bill, key: sortKey(bill, at) })))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ bill }) => bill);

  const eligible = ({ plan }: Bill): boolean =>
    plan.eligibility.every(flag => profile.eligibility.includes(flag));
  const usable = (bill: Bill): boolean =>
    isDefault(bill.plan, bill.provider) ||
    (profile.heldPlanIds.includes(bill.plan.id) && eligible(bill));
  const allowed = ({ tariff }: Bill): boolean =>
    tariff.maxDurationMin === null || trip.durationMin <= tariff.maxDurationMin;

  const rows = [...new Set(bills.map(vehicleOf))].flatMap((vehicle): OracleRow[] => {
    const own = bills.filter(one => vehicleOf(one) === vehicle);
    const bill = own.filter(allowed).find(usable) ?? own.find(usable);
    if (!bill) {
      return [];
    }
    const overCap = !allowed(bill);
    const zoneNotServed =
      trip.zoneId !== null && bill.provider.zones.every(zone => zone.id !== trip.zoneId);
    const cheaper = own.filter(one => !usable(one) && allowed(one) && one.totalHuf < bill.totalHuf);
    const alternative =
      overCap || zoneNotServed ? undefined : (cheaper.find(eligible) ?? cheaper[0]);
    return [{ bill, overCap, zoneNotServed, alternative }];
  });
  const position = (row: OracleRow): number =>
    bills.indexOf(row.bill) + (row.overCap || row.zoneNotServed ? bills.length : 0);
  return rows.sort((a, b) => position(a) - position(b));
}

function sortKey({ totalHuf, bought, tariff, kind }: Bill, tariffAt: number): string {
  const count = bought.reduce((all, [, times]) => all + times, 0);
  const packagesAt = bought.map(([pkg]) => tariff.packages.indexOf(pkg));
  const digits = [totalHuf, count, tariffAt, ...packagesAt].map(n => String(n).padStart(12, '0'));
  return digits.join('') + (kind === 'chain' ? ' ' : '');
}

function vehicleOf({ provider, tariff }: Bill): string {
  return [provider.id, tariff.electric, tariff.vehicleModel.trim().toUpperCase()].join();
}

function isDefault(plan: Plan, { plans }: Provider): boolean {
  const firstFree = plans.find(one => one.monthlyFeeHuf === 0 && one.eligibility.length === 0);
  return plan.isDefault ?? (plan === firstFree && plans.every(one => one.isDefault !== true));
}
