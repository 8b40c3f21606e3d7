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
    packagesBought(a.option) - packagesBought(b.option) ||
    a.tariff.order - b.tariff.order ||
    (a.option.parts[0]?.pkg.order ?? 0) - (b.option.parts[0]?.pkg.order ?? 0)
  );
}

export function betterOffer(best: Offer | null, other: Offer): Offer {
  return best && compareOffers(best, other) <= 0 ? best : other;
}

function packagesBought(option: BillingOption): number {
  return option.parts.reduce((sum, part) => sum + part.count, 0);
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
