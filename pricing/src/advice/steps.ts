import type { BillingOption } from '../estimate/option';
import type { PreparedPackage, PreparedTariff } from '../estimate/prepared';
import { MINUTES_PER_DAY } from '../numbers/format';

// These say at which durations the engine is worth asking, so that no advice tries every minute.

/** A chain with more places to start a package has a step nearly every minute. */
const MAX_STARTS = 32;

/** The first duration from `fromMin` on at which a day, a package or a limit may run out. */
export function nextStep(tariff: PreparedTariff, fromMin: number): number {
  return Math.min(
    fromMin + leftOf(MINUTES_PER_DAY, fromMin),
    nextPackageEnd(tariff.packages, fromMin),
    nextChainEnd(tariff.chainable, fromMin),
    unlessPassed(tariff.perMinuteUpToMin, fromMin),
    unlessPassed(tariff.maxDurationMin, fromMin),
  );
}

/**
 * Up to this duration, a growing trip never gets cheaper. Only a new day or package that brings
 * included km can lower a total.
 */
export function risesUntil(tariff: PreparedTariff, fromMin: number): number {
  const withKm = tariff.packages.filter(pkg => pkg.included > 0);
  const chainedWithKm = withKm.filter(pkg => pkg.source.combines);
  const shortestMin = Math.min(...chainedWithKm.map(pkg => pkg.durationMin));
  const repeatedWithKm = withKm.filter(pkg => pkg.repeats);
  const followedByKm = tariff.chainable.filter(pkg => pkg.durationMin >= shortestMin);
  return Math.min(
    tariff.includedPerDay > 0 ? fromMin + leftOf(MINUTES_PER_DAY, fromMin) : Infinity,
    nextPackageEnd(repeatedWithKm, fromMin),
    nextChainEnd(followedByKm, fromMin),
  );
}

/** How long an option's packages last together. */
export function coveredMin({ parts }: BillingOption): number {
  return parts.reduce((sum, { pkg, count }) => sum + count * pkg.durationMin, 0);
}

function nextPackageEnd(packages: readonly PreparedPackage[], fromMin: number): number {
  let end = Infinity;
  for (const { durationMin, repeats } of packages) {
    end = Math.min(
      end,
      repeats ? fromMin + leftOf(durationMin, fromMin) : unlessPassed(durationMin, fromMin),
    );
  }
  return end;
}

/** In a chain, a package may start wherever some of the longer ones end. */
function nextChainEnd(longestFirst: readonly PreparedPackage[], fromMin: number): number {
  const sinceStarts = new Set([fromMin]);
  let leftMin = Infinity;
  for (const { durationMin } of longestFirst) {
    if (sinceStarts.size > MAX_STARTS) {
      return fromMin;
    }
    for (const elapsedMin of Array.from(sinceStarts)) {
      leftMin = Math.min(leftMin, leftOf(durationMin, elapsedMin));
      sinceStarts.add(elapsedMin % durationMin);
    }
  }
  return fromMin + leftMin;
}

function leftOf(periodMin: number, elapsedMin: number): number {
  return (periodMin - (elapsedMin % periodMin)) % periodMin;
}

function unlessPassed(endMin: number, fromMin: number): number {
  return endMin >= fromMin ? endMin : Infinity;
}
