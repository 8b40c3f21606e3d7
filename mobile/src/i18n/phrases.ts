import {
  activationOf,
  billingName,
  labelOf,
  type DraftList,
  type Missing,
  type Offer,
  type PriceList,
  type Trip,
} from '@mennyi/pricing';
import type { ShownTotal } from '../hooks/useShownTotal';
import { nameOf, namesOf, type Names } from '../lib/names';
import type { Tone } from '../theme';
import type { Locale } from './locale';

// Phrases that several screens put together in the same way.

/** "1 h · 15 km" */
export function tripTitle({ duration, km }: Locale, trip: Trip): string {
  return `${duration(trip.durationMin)} · ${km(trip.distanceKm)}`;
}

/** "to airport", "vignette": one phrase for each Detailed input in use. */
export function tripExtras({ t, duration, number }: Locale, trip: Trip, names: Names): string[] {
  return [
    trip.parkedMin > 0 && t('trip.parked', { duration: duration(trip.parkedMin) }),
    trip.airport !== 'none' && t(`trip.airport.${trip.airport}`),
    trip.zoneId !== null && t('trip.zone', { zone: nameOf(names, 'zone', trip.zoneId) }),
    trip.vignette && t('trip.vignette'),
    trip.chargedKwh > 0 && t('trip.charged', { kwh: number(trip.chargedKwh) }),
    ...trip.discounts.map(({ providerId, percent }) =>
      t('trip.discount', {
        provider: nameOf(names, 'provider', providerId),
        percent: number(percent),
      }),
    ),
  ].filter(extra => extra !== false);
}

/** "1 h · 15 km · to airport" */
export function tripSummary(
  locale: Locale,
  list: PriceList,
  trip: Trip,
  remembered?: Names,
): string {
  const extras = tripExtras(locale, trip, namesOf(list, trip, remembered));
  return [tripTitle(locale, trip), ...extras].join(' · ');
}

/** "Plus · Per minute" */
export function offerTerms({ language }: Locale, { tariff, option }: Offer): string {
  return `${tariff.plan.source.name} · ${billingName(option, language)}`;
}

/** "Book ahead" or "Pick at start"; nothing for a price that applies by itself. */
export function activationNeeded({ t }: Locale, { option }: Offer): string[] {
  const activation = activationOf(option);
  return activation && activation !== 'automatic' ? [t(`results.${activation}`)] : [];
}

/** "+320 HUF", "−320 HUF" or "Same price", with the colour that goes with it. */
export function priceGap({ t, signedHuf }: Locale, huf: number): { text: string; tone: Tone } {
  return huf === 0
    ? { text: t('results.samePrice'), tone: 'muted' }
    : { text: signedHuf(huf), tone: huf < 0 ? 'saving' : 'danger' };
}

type Priced = { totalHuf: number | null } | null | undefined;

/** "2,800 → 4,100 HUF", where either side may have no car. */
export function totalChange(locale: Locale, shown: ShownTotal, from: Priced, to: Priced): string {
  const side = (priced: Priced, format: (huf: number) => string): string =>
    typeof priced?.totalHuf === 'number'
      ? format(shown(priced.totalHuf))
      : locale.t('common.noCar');
  const endsInPrice = typeof to?.totalHuf === 'number';
  return `${side(from, endsInPrice ? locale.number : locale.huf)} → ${side(to, locale.huf)}`;
}

export function monthlyFee({ t, huf }: Locale, feeHuf: number): string {
  return feeHuf > 0 ? t('common.perMonth', { fee: huf(feeHuf) }) : t('common.noMonthlyFee');
}

/** Categories or eligibility flags by the names that the list gives them. */
export function labelList(
  { language }: Locale,
  labels: DraftList['categoryLabels'],
  keys: readonly string[],
): string {
  return keys.map(key => labelOf(labels, key, language)).join(', ');
}

/** One sentence for each thing that a saved journey names and the list has lost. */
export function missingSentences(
  { t, language }: Locale,
  list: DraftList,
  { zoneId, providerIds, categories }: Missing,
  names: Names,
): string[] {
  return [
    ...(zoneId === null ? [] : [t('journey.missingZone', { name: nameOf(names, 'zone', zoneId) })]),
    ...providerIds.map(id => t('journey.missingProvider', { name: nameOf(names, 'provider', id) })),
    ...categories.map(key =>
      t('journey.missingCategory', { name: labelOf(list.categoryLabels, key, language) }),
    ),
  ];
}

/** "Only: Van" for a journey with a category filter; nothing for one without. */
export function onlyCategories(locale: Locale, list: DraftList, keys: readonly string[]): string[] {
  const categories = labelList(locale, list.categoryLabels, keys);
  return keys.length > 0 ? [locale.t('journey.only', { categories })] : [];
}
