import {
  LIST_FORMAT,
  LIST_RANGES,
  numberIn,
  TRIP_RANGES,
  tripSchema,
  type PriceList,
} from '@mennyi/pricing';
import { z } from 'zod';
import { tripOf, type Journey, type TripInput } from '../lib/journey';
import {
  DEFAULT_PREFERENCES,
  LANGUAGE_CHOICES,
  SORT_ORDERS,
  THEME_CHOICES,
  type Preferences,
} from '../lib/preferences';
import type { DocumentFormat } from './envelope';

// What people have stored must open in every later release: see docs/storage.md before editing.

const instant = z.iso.datetime();
const listVersion = numberIn(LIST_RANGES.version);
const strings = z.array(z.string());

const tripInputShape = {
  mode: z.enum(['simple', 'detailed']),
  // Only the fields: in simple mode a remembered parked time may exceed the duration.
  trip: z.object(tripSchema.shape),
};

const canBePriced = (input: TripInput): boolean => tripSchema.safeParse(tripOf(input)).success;

const lastTripSchema = z.object(tripInputShape).refine(canBePriced);

const journeySchema = z
  .object({
    id: z.string().min(1),
    name: z.string().min(1),
    ...tripInputShape,
    categories: strings.default([]),
    timesPerMonth: numberIn(TRIP_RANGES.timesPerMonth).default(0),
    lastCheapestHuf: z.int().nonnegative().nullable(),
    lastCalcVersion: listVersion.nullable(),
    names: z.record(z.string(), z.string()).default({}),
    createdAt: instant,
    updatedAt: instant,
  })
  .refine(canBePriced);

const preferencesSchema = z
  .object({
    heldPlanIds: strings,
    eligibility: strings,
    disabledProviderIds: strings,
    showAlternatives: z.boolean(),
    showKmLine: z.boolean(),
    sortBy: z.enum(SORT_ORDERS),
    theme: z.enum(THEME_CHOICES),
    language: z.enum(LANGUAGE_CHOICES),
    roundTotals: z.boolean(),
    planHintDismissed: z.boolean(),
  } satisfies Record<keyof Preferences, z.ZodType>)
  .partial()
  .transform(stored => ({ ...DEFAULT_PREFERENCES, ...stored }));

const pointerSchema = z
  .object({ active: listVersion, pending: listVersion.nullable() })
  .refine(({ active, pending }) => pending === null || pending > active);

const checksSchema = z.object({
  lastCheckedAt: instant.nullable(),
  lastSelfCheckAt: instant.nullable(),
});

/** The versions of the lists in use. */
export type Pointer = z.infer<typeof pointerSchema>;

/** When a check last succeeded, and when the app last tried one by itself. */
export type Checks = z.infer<typeof checksSchema>;

function format<Value>(version: number, schema: z.ZodType<Value>): DocumentFormat<Value> {
  return { version, parse: data => schema.parse(data) };
}

export const journeyFormat = format<Journey>(1, journeySchema);
export const preferencesFormat = format<Preferences>(1, preferencesSchema);
export const lastTripFormat = format<TripInput>(1, lastTripSchema);
export const pointerFormat = format<Pointer>(1, pointerSchema);
export const checksFormat = format<Checks>(1, checksSchema);

/** A list is validated once, when it arrives. From then on its checksum vouches for it. */
export const listFormat = format(LIST_FORMAT, z.custom<PriceList>());
