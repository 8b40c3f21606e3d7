import type { Language } from '../numbers/language';
import { foldName } from '../schema/identity';
import type { DraftList } from '../schema/priceList';

/** The list's name for a category or an eligibility flag, or else the key, capitalised. */
export function labelOf(
  labels: DraftList['categoryLabels'],
  key: string,
  language: Language,
): string {
  const label = labels?.find(({ id }) => foldName(id) === foldName(key));
  return label?.[language] ?? key.charAt(0).toUpperCase() + key.slice(1);
}
