import {
  fitsRange,
  formatTyped,
  simpleTrip,
  TRIP_RANGES,
  type AirportLegs,
  type Language,
} from '@mennyi/pricing';
import type { TripInput } from './journey';
import { durationText, typedMinutes, typedNumber, type DurationText } from './typed';

/** A trip as it is being typed. */
export interface TripForm {
  mode: TripInput['mode'];
  duration: DurationText;
  km: string;
  parked: Omit<DurationText, 'days'>;
  airport: AirportLegs;
  zoneId: string | null;
  vignette: boolean;
  charging: boolean;
  kwh: string;
  /** Percent by provider id. */
  discounts: ReadonlyMap<string, string>;
}

export type Faults = Partial<
  Record<'duration' | 'km' | 'parked' | 'zone' | 'kwh' | 'discounts', boolean>
>;

export interface FormReading {
  /** Null while a field that the mode shows has a fault. */
  input: TripInput | null;
  faults: Faults;
}

export function formOf({ mode, trip }: TripInput, language: Language): TripForm {
  const unlessZero = (value: number): string => (value === 0 ? '' : formatTyped(value, language));
  return {
    mode,
    duration: durationText(trip.durationMin),
    km: formatTyped(trip.distanceKm, language),
    parked: {
      hours: unlessZero(Math.floor(trip.parkedMin / 60)),
      minutes: unlessZero(trip.parkedMin % 60),
    },
    airport: trip.airport,
    zoneId: trip.zoneId,
    vignette: trip.vignette,
    charging: trip.chargedKwh > 0,
    kwh: unlessZero(trip.chargedKwh),
    discounts: new Map(trip.discounts.map(one => [one.providerId, unlessZero(one.percent)])),
  };
}

export function typedDiscount(text: string): number | null {
  return typedNumber(text.replace(/%\s*$/, ''), TRIP_RANGES.discountPercent, 0);
}

export function readForm(form: TripForm, zones: Pick<Set<string>, 'has'>): FormReading {
  const { mode, airport, zoneId, vignette } = form;
  // NaN stands for a refused number, and fails every comparison below.
  const durationMin = typedMinutes(form.duration) ?? NaN;
  const distanceKm = typedNumber(form.km, TRIP_RANGES.distanceKm) ?? NaN;
  const parkedMin = typedMinutes(form.parked) ?? NaN;
  const chargedKwh = form.charging ? (typedNumber(form.kwh, TRIP_RANGES.chargedKwh, 0) ?? NaN) : 0;
  const discounts = [...form.discounts]
    .map(([providerId, text]) => ({ providerId, percent: typedDiscount(text) ?? NaN }))
    .filter(({ percent }) => percent !== 0);

  const basic: Faults = {
    duration: !fitsRange(durationMin, TRIP_RANGES.durationMin),
    km: Number.isNaN(distanceKm),
  };
  const detailed: Faults = {
    parked: Number.isNaN(parkedMin) || parkedMin > durationMin,
    zone: zoneId !== null && !zones.has(zoneId),
    kwh: Number.isNaN(chargedKwh),
    discounts: discounts.some(({ percent }) => Number.isNaN(percent)),
  };

  const faults = mode === 'simple' ? basic : { ...basic, ...detailed };
  const trip = hasFault(detailed)
    ? simpleTrip(durationMin, distanceKm)
    : { durationMin, distanceKm, parkedMin, airport, zoneId, discounts, vignette, chargedKwh };
  return { faults, input: hasFault(faults) ? null : { mode, trip } };
}

function hasFault(faults: Faults): boolean {
  return Object.values(faults).includes(true);
}
