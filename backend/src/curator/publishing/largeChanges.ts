import {
  formatDuration,
  formatHuf,
  formatKm,
  formatNumber,
  isMoney,
  isNest,
  type DraftList,
  type Field,
} from '@mennyi/pricing';
import { losses } from './losses';
import { pricedItems, type PricedItem } from './pricedItems';

/** What looks like a slipped finger, in words. Unlike a diff, it sees through a change of ids. */
export function largeChanges(before: DraftList, after: DraftList): string[] {
  const pairs = pairUp(pricedItems(before), pricedItems(after));
  return [...losses(before, after), ...pairs.flatMap(([old, next]) => leaps(old, next))];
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
    if (isNest(field) || !stated) {
      return [];
    }
    const move = leap(field, charged(before, key), charged(after, key));
    return move ? `${[...after.names, field.label.en].join(' · ')}: ${move}` : [];
  });
}

function leap(field: Field, old: number, next: number): string | undefined {
  const [low, high] = [Math.min(old, next), Math.max(old, next)];
  if (isMoney(field) && high > low * 2) {
    return `${formatNumber(old, 'en')} → ${formatHuf(next, 'en')}`;
  }
  // Lengths and distances do double. Tenfold is a stray zero, or hours typed as minutes.
  if ((field.unit === 'minutes' || field.unit === 'km') && low > 0 && high >= low * 10) {
    const format = field.unit === 'km' ? formatKm : formatDuration;
    return `${format(old, 'en')} → ${format(next, 'en')}`;
  }
}

function charged({ stated, inherited }: PricedItem, key: string): number {
  const price = stated[key];
  return typeof price === 'number' ? price : (inherited?.[key] ?? 0);
}
