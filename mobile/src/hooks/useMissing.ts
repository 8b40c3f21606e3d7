import { missingFrom } from '@mennyi/pricing';
import { usePreparedList } from '../context/PricesContext';
import { useLocale } from '../i18n';
import { missingSentences } from '../i18n/phrases';
import { tripOf, type Journey } from '../lib/journey';

/** Says what a saved journey names that has left the price list. */
export function useMissing(journey: Journey): string[] {
  const locale = useLocale();
  const list = usePreparedList();
  const missing = missingFrom(list, tripOf(journey), journey.categories);
  return missing ? missingSentences(locale, list.source, missing, journey.names) : [];
}
