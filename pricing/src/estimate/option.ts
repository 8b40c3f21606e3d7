import type { Activation } from '../schema/priceList';
import type { PreparedPackage, PreparedTariff } from './prepared';

export interface Part {
  pkg: PreparedPackage;
  count: number;
}

/** One way to be billed. Per-minute billing has no parts, and a package billed alone has one. */
export interface BillingOption {
  kind: 'perMinute' | 'package' | 'chain';
  parts: readonly Part[];
}

/** A billing option with its price for a trip. */
export interface Offer {
  tariff: PreparedTariff;
  option: BillingOption;
  totalHuf: number;
}

export const PER_MINUTE: BillingOption = { kind: 'perMinute', parts: [] };

/** Cheaper first. A tie goes to per-minute, then to fewer packages, then to list order. */
export function compareOffers(a: Offer, b: Offer): number {
  return (
    a.totalHuf - b.totalHuf ||
    packagesBought(a.option.parts) - packagesBought(b.option.parts) ||
    a.tariff.order - b.tariff.order ||
    compareListOrder(a.option.parts, b.option.parts, 0)
  );
}

export function betterOffer(best: Offer | null, other: Offer): Offer {
  return best && compareOffers(best, other) <= 0 ? best : other;
}

export function packagesBought(parts: readonly Part[]): number {
  let bought = 0;
  for (const part of parts) {
    bought += part.count;
  }
  return bought;
}

function compareListOrder(a: readonly Part[], b: readonly Part[], at: number): number {
  const [one, other] = [a[at], b[at]];
  return one && other
    ? one.pkg.order - other.pkg.order || compareListOrder(a, b, at + 1)
    : a.length - b.length;
}

/** What the driver must do to be billed this way; null where the list doesn't say. */
export function activationOf({ parts }: BillingOption): Activation | null {
  const needs = parts.map(
    ({ pkg: { source } }) => source.activation ?? (source.combines ? 'automatic' : null),
  );
  const mostDemanding = (['bookAhead', 'pickAtStart', null] as const).find(need =>
    needs.includes(need),
  );
  return mostDemanding === undefined ? 'automatic' : mostDemanding;
}
