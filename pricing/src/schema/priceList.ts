import { z } from 'zod';
import { LIST_RANGES } from './limits';
import { numberIn } from './numberIn';

export const PACKAGE_KINDS = ['hourly', 'daily', 'multiday'] as const;
export const ACTIVATIONS = ['automatic', 'pickAtStart', 'bookAhead'] as const;

const text = (maxLength: number): z.ZodString => z.string().max(maxLength).regex(/\S/);

const id = text(200);
const name = text(200);
const price = numberIn(LIST_RANGES.price);
const rate = numberIn(LIST_RANGES.rate);
const includedKm = numberIn(LIST_RANGES.includedKm);
const instant = z.iso.datetime({ offset: true });
const madeUp = z.boolean().optional();
const note = z.strictObject({ en: text(1000), hu: text(1000) }).optional();
const labels = z.array(z.strictObject({ id, en: name, hu: name })).optional();

const vignetteSchema = z.strictObject({
  days: numberIn(LIST_RANGES.vignetteDays),
  priceHuf: price,
});

const packageSchema = z.strictObject({
  id,
  kind: z.enum(PACKAGE_KINDS),
  durationMin: numberIn(LIST_RANGES.packageMin),
  priceHuf: price,
  includedKm,
  overtimePerMinuteHuf: rate,
  overKmHuf: rate,
  startFeeHuf: price.optional(),
  combines: z.boolean().optional(),
  activation: z.enum(ACTIVATIONS).optional(),
});

const tariffSchema = z.strictObject({
  id,
  vehicleCategory: name,
  vehicleModel: name,
  electric: z.boolean(),
  startFeeHuf: price,
  perMinuteHuf: rate,
  parkingPerMinuteHuf: rate.optional(),
  perKmHuf: rate,
  includedKmPerDay: includedKm.optional(),
  minChargeHuf: price,
  perMinuteUpToMin: numberIn(LIST_RANGES.perMinuteUpToMin).optional(),
  maxDurationMin: numberIn(LIST_RANGES.capMin).nullable(),
  chargingCreditPerKwhHuf: rate.nullable(),
  packages: z.array(packageSchema),
  vignettes: z.array(vignetteSchema).optional(),
  note,
  madeUp,
});

const planSchema = z.strictObject({
  id,
  providerId: id,
  name,
  monthlyFeeHuf: price,
  eligibility: z.array(id),
  isDefault: z.boolean().optional(),
  airportFees: z.strictObject({ toHuf: price, fromHuf: price }).optional(),
  zoneFeesHuf: z.record(z.string(), price).optional(),
  vehicleTariffs: z.array(tariffSchema),
  note,
  madeUp,
});

const zoneSchema = z.strictObject({ id, name, feeHuf: price, madeUp });

const providerSchema = z.strictObject({
  id,
  name,
  active: z.boolean(),
  vignetteIncluded: z.boolean(),
  airportFeeHuf: price,
  // A pattern, because URL on a phone accepts anything.
  priceUrl: text(500)
    .regex(/^https:\/\/[^\s/@]+(\/\S*)?$/i, {
      error: 'must be an address that starts with https://',
    })
    .optional(),
  figuresDate: z.iso.date().optional(),
  zones: z.array(zoneSchema),
  plans: z.array(planSchema),
  note,
  madeUp,
});

/** The shape of a published list. Limits on counts, and rules that span fields, are in rules.ts. */
export const priceListSchema = z.strictObject({
  format: numberIn(LIST_RANGES.version).optional(),
  version: numberIn(LIST_RANGES.version),
  publishedAt: instant,
  validatedAt: instant,
  currency: z.literal('HUF'),
  sample: z.boolean().optional(),
  vignettes: z.array(vignetteSchema).optional(),
  taxi: z.strictObject({ baseFeeHuf: price, airportBaseFeeHuf: price, perKmHuf: rate }).optional(),
  categoryLabels: labels,
  eligibilityLabels: labels,
  providers: z.array(providerSchema),
});

/** A list before publication stamps it. */
export const draftListSchema = priceListSchema.partial({
  version: true,
  publishedAt: true,
  validatedAt: true,
});

export type PriceList = z.infer<typeof priceListSchema>;
export type DraftList = z.infer<typeof draftListSchema>;
export type Provider = z.infer<typeof providerSchema>;
export type Zone = z.infer<typeof zoneSchema>;
export type Plan = z.infer<typeof planSchema>;
export type Tariff = z.infer<typeof tariffSchema>;
export type Package = z.infer<typeof packageSchema>;
export type Vignette = z.infer<typeof vignetteSchema>;
export type Activation = (typeof ACTIVATIONS)[number];

/** The answer of `GET /pricelist/version`. */
export const listVersionSchema = z.object({
  version: priceListSchema.shape.version,
  validatedAt: instant,
});

export type ListVersion = z.infer<typeof listVersionSchema>;
