import { useMemo, useReducer } from 'react';
import { usePriceList } from '../../context/PricesContext';
import { useLocale } from '../../i18n';
import type { TripInput } from '../../lib/journey';
import { placesOf, type Names, type Place } from '../../lib/names';
import { formOf, readForm, type FormReading, type TripForm } from '../../lib/tripForm';

export interface TripEditor extends FormReading {
  form: TripForm;
  change: (fields: Partial<TripForm>) => void;
  places: Map<string, Place>;
  /** For a zone or provider that has left the list. */
  remembered: Names;
}

const merge = (form: TripForm, fields: Partial<TripForm>): TripForm => ({ ...form, ...fields });

/** What is being typed lives here alone, so a keystroke renders no other screen. */
export function useTripForm(initial: TripInput, remembered: Names = {}): TripEditor {
  const { language } = useLocale();
  const list = usePriceList();
  const places = useMemo(() => placesOf(list), [list]);
  const [form, change] = useReducer(merge, initial, input => formOf(input, language));
  return { form, change, places, remembered, ...readForm(form, places) };
}
