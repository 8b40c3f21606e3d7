import type { Words } from '../numbers/language';
import type { Trip } from '../schema/trip';
import { optionTotal } from './billing';
import { closeLedger, type Ledger, type Line } from './ledger';
import type { Offer } from './option';
import type { Row } from './rank';
import { openRental } from './rental';

export type Condition =
  | { key: 'overCap' | 'maxDuration'; durationMin: number }
  | { key: 'zoneNotServed' | 'madeUp' }
  | { key: 'note'; text: Words };

/** How an offer's total is built. The lines add up to it. */
export function breakdownOf({ tariff, option }: Offer, trip: Trip): Line[] {
  const ledger: Ledger = [];
  const totalHuf = optionTotal(openRental(tariff, trip, ledger), option);
  return closeLedger(ledger, totalHuf);
}

/** Whether any figure in this price is invented, a fee of 0 included. */
export function usesMadeUpFigures({ tariff }: Offer, trip: Trip): boolean {
  const fees: Ledger = [];
  openRental(tariff, trip, fees);
  return tariff.source.madeUp === true || fees.some(fee => fee.madeUp);
}

/** What to know before relying on a row, the gravest first. */
export function conditionsOf(row: Row, trip: Trip): Condition[] {
  const { source: tariff, plan } = row.tariff;
  const conditions: Condition[] = [];
  if (row.zoneNotServed) {
    conditions.push({ key: 'zoneNotServed' });
  }
  if (tariff.maxDurationMin !== null) {
    const key = row.overCap ? 'overCap' : 'maxDuration';
    conditions.push({ key, durationMin: tariff.maxDurationMin });
  }
  if (usesMadeUpFigures(row, trip)) {
    conditions.push({ key: 'madeUp' });
  }
  for (const { note } of [tariff, plan.source, plan.provider.source]) {
    if (note) {
      conditions.push({ key: 'note', text: note });
    }
  }
  return conditions;
}
