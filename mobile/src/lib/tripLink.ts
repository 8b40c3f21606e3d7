import { AIRPORT_LEGS, type Trip } from '@mennyi/pricing';
import { z } from 'zod';
import type { TripForm } from './tripForm';
import { tidyDuration } from './typed';

export const LINK_SCHEME = 'mennyi://';
export const LINK_PATH = 'trip';

const DISCOUNT = 'discount.';
const MAX_PARAMETERS = 50;

const text = z.string().max(200);

const linkSchema = z
  .object({
    minutes: text,
    km: text,
    parked: text.optional(),
    airport: text.toLowerCase().pipe(z.enum(AIRPORT_LEGS)).optional(),
    zone: text.min(1).optional(),
    vignette: z.stringbool().optional(),
    kwh: text.optional(),
  })
  .loose()
  .refine(link => Object.keys(link).length <= MAX_PARAMETERS);

const discountsSchema = z.array(z.tuple([text, text]));

/** "mennyi://trip?minutes=25&km=7.5", and whichever extras the trip has. */
export function linkTo(trip: Trip): string {
  const extras: [string, string | number | boolean | null][] = [
    ['parked', trip.parkedMin],
    ['airport', trip.airport !== 'none' && trip.airport],
    ['zone', trip.zoneId],
    ['vignette', trip.vignette],
    ['kwh', trip.chargedKwh],
    ...trip.discounts.map((one): [string, number] => [DISCOUNT + one.providerId, one.percent]),
  ];
  const query = extras.map(([name, value]) =>
    value ? `&${encodeURIComponent(name)}=${encodeURIComponent(value)}` : '',
  );
  return `${LINK_SCHEME}${LINK_PATH}?minutes=${trip.durationMin}&km=${trip.distanceKm}${query.join('')}`;
}

/**
 * A link's parameters as a filled-in form, or null when they aren't a trip at all. Numbers stay
 * text, so that the form checks them exactly as if they had been typed.
 */
export function formOfLink(parameters: unknown): TripForm | null {
  const link = linkSchema.safeParse(parameters).data;
  const discounts = discountsSchema.safeParse(
    Object.entries(link ?? {})
      .filter(([name]) => name.startsWith(DISCOUNT))
      .map(([name, percent]) => [name.slice(DISCOUNT.length), percent]),
  ).data;
  if (!link || !discounts) {
    return null;
  }
  const { minutes, km, parked, airport, zone, vignette, kwh } = link;
  const extras = [parked, airport, zone, vignette, kwh, ...discounts];
  return {
    mode: extras.some(extra => extra !== undefined) ? 'detailed' : 'simple',
    duration: tidyDuration({ days: '0', hours: '0', minutes }),
    km,
    parked: { hours: '', minutes: parked ?? '' },
    airport: airport ?? 'none',
    zoneId: zone ?? null,
    vignette: vignette ?? false,
    charging: kwh !== undefined,
    kwh: kwh ?? '',
    discounts: new Map(discounts),
  };
}
