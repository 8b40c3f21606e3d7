import {
  foldName,
  formatHuf,
  formatNumber,
  isMoney,
  isNest,
  type DraftList,
  type Provider,
} from '@mennyi/pricing';
import { pricedItems, type PricedItem } from './pricedItems';

/** What looks like a slipped finger, in words. Unlike a diff, it sees through a change of ids. */
export function largeChanges(before: DraftList, after: DraftList): string[] {
  const offered = after.providers.filter(offersCars);
  const vanished = before.providers
    .filter(offersCars)
    .filter(
      old => !offered.some(it => it.id === old.id || foldName(it.name) === foldName(old.name)),
    )
    .map(({ name }) => `${name}: the provider vanishes from the results`);
  const pairs = pairUp(pricedItems(before), pricedItems(after));
  return [...vanished, ...pairs.flatMap(([old, next]) => leaps(old, next))];
}

function offersCars({ active, plans }: Provider): boolean {
  return active && plans.some(plan => plan.vehicleTariffs.length > 0);
}

/** An item's predecessor has all the same keys or, of those left over, the most keys in common. */
function pairUp(before: PricedItem[], after: PricedItem[]): [PricedItem, PricedItem][] {
  const wholeKey = (item: PricedItem): string => item.keys.join('\n');
  const unmoved = new Map(before.map(item => [wholeKey(item), item]));
  const stillThere = new Set(after.map(wholeKey));
  const leftOver = new Map(
    before
      .filter(item => !stillThere.has(wholeKey(item)))
      .flatMap(item => item.keys.map(key => [key, item] as const)),
  );
  return after.flatMap(next => {
    const shared = (item: PricedItem): number =>
      item.keys.filter(key => next.keys.includes(key)).length;
    const old =
      unmoved.get(wholeKey(next)) ??
      next.keys.flatMap(key => leftOver.get(key) ?? []).sort((a, b) => shared(b) - shared(a))[0];
    return old ? [[old, next]] : [];
  });
}

function leaps(before: PricedItem, after: PricedItem): string[] {
  return Object.entries(after.fields).flatMap(([key, field]) => {
    const stated = [before, after].some(item => typeof item.stated[key] === 'number');
    if (isNest(field) || !isMoney(field) || !stated) {
      return [];
    }
    const [old, next] = [charged(before, key), charged(after, key)];
    if (next <= old * 2 && next * 2 >= old) {
      return [];
    }
    const what = [...after.names, field.label.en].join(' · ');
    return `${what}: ${formatNumber(old, 'en')} → ${formatHuf(next, 'en')}`;
  });
}

function charged({ stated, inherited }: PricedItem, key: string): number {
  const price = stated[key];
  return typeof price === 'number' ? price : (inherited?.[key] ?? 0);
}
