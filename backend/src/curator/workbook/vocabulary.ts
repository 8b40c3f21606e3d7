import { foldName, type DraftList } from '@mennyi/pricing';
import { isQuoted, readText, writeText } from './text';

// Categories and requirements are keys that rows share, so "VAN", "Van" and "Furgon" have to become
// the list's own "van". Both functions change the list that they are given.

export function readKeys(list: DraftList): void {
  respell(list, readText, (typed, usual) => (isQuoted(typed) ? readText(typed) : usual));
}

/** A key that is spelt unusually on purpose, or holds a separator, goes in quotes. */
export function writeKeys(list: DraftList): void {
  respell(list, String, (key, usual) => writeText(key, key !== usual || /[\n,;"]/.test(key)));
}

function respell(
  list: DraftList,
  keyOf: (word: string) => string,
  convert: (word: string, usual: string) => string,
): void {
  const converter = (labels: DraftList['categoryLabels'], words: string[]) => {
    const usual = usualSpellings(labels, words.map(keyOf));
    return (word: string): string => convert(word, usual.get(foldName(word)) ?? word);
  };
  const plans = list.providers.flatMap(provider => provider.plans);
  const flags = plans.flatMap(plan => plan.eligibility);
  const convertFlag = converter(list.eligibilityLabels, flags);
  for (const plan of plans) {
    plan.eligibility = plan.eligibility.map(convertFlag);
  }
  // The list may not be checked yet, so a category can be missing.
  const tariffs = plans.flatMap(plan => plan.vehicleTariffs).filter(one => one.vehicleCategory);
  const categories = tariffs.map(tariff => tariff.vehicleCategory);
  const convertCategory = converter(list.categoryLabels, categories);
  for (const tariff of tariffs) {
    tariff.vehicleCategory = convertCategory(tariff.vehicleCategory);
  }
}

/** By folded word: a label's key, else the key of the label so named, else the commonest spelling. */
function usualSpellings(labels: DraftList['categoryLabels'], used: string[]): Map<string, string> {
  const counts = new Map<string, number>();
  // Sorted, so that a tie goes to lower case whatever the order of the rows.
  [...used].sort().forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
  const rarestFirst = [...counts].sort(([, a], [, b]) => a - b);
  const usual = new Map(rarestFirst.map(([key]) => [foldName(key), key]));
  for (const by of ['hu', 'en', 'id'] as const) {
    for (const label of labels?.filter(one => one.id && one[by]) ?? []) {
      usual.set(foldName(label[by]), label.id);
    }
  }
  return usual;
}
