import { z } from 'zod';
import { TRIP_RANGES } from './limits';
import { numberIn } from './numberIn';

export const AIRPORT_LEGS = ['none', 'to', 'from', 'both'] as const;

const discountSchema = z.strictObject({
  providerId: z.string(),
  percent: numberIn(TRIP_RANGES.discountPercent),
});

/** A trip within the limits of the forms. Detailed inputs that are left out count as unused. */
export const tripSchema = z
  .strictObject({
    durationMin: numberIn(TRIP_RANGES.durationMin),
    distanceKm: numberIn(TRIP_RANGES.distanceKm),
    parkedMin: numberIn(TRIP_RANGES.parkedMin).default(0),
    airport: z.enum(AIRPORT_LEGS).default('none'),
    zoneId: z.string().min(1).nullable().default(null),
    discounts: z
      .array(discountSchema)
      .refine(all => new Set(all.map(one => one.providerId)).size === all.length, {
        error: 'must name each provider only once',
      })
      .default([]),
    vignette: z.boolean().default(false),
    chargedKwh: numberIn(TRIP_RANGES.chargedKwh).default(0),
  })
  .refine(trip => trip.parkedMin === 0 || trip.parkedMin <= trip.durationMin, {
    path: ['parkedMin'],
    error: 'must not be longer than the trip',
  });

export type Trip = z.infer<typeof tripSchema>;
export type AirportLegs = Trip['airport'];

export function simpleTrip(durationMin: number, distanceKm: number): Trip {
  return {
    durationMin,
    distanceKm,
    parkedMin: 0,
    airport: 'none',
    zoneId: null,
    discounts: [],
    vignette: false,
    chargedKwh: 0,
  };
}

export interface Extension {
  extraMin: number;
  extraKm: number;
}

/** The same trip with more driving, or with less for negative amounts. */
export function extendTrip(trip: Trip, extraMin: number, extraKm: number): Trip {
  const durationMin = trip.durationMin + extraMin;
  return {
    ...trip,
    durationMin,
    parkedMin: Math.min(trip.parkedMin, durationMin),
    distanceKm: Math.round((trip.distanceKm + extraKm) * 10) / 10,
  };
}
