import type { Path } from '../fields/path';
import { MAX_FAULTS, quote, type Fault } from './fault';
import type { DraftList } from './priceList';
import { isGroup } from './shape';

/** What the rules have seen of a list so far. */
export interface Audit {
  list: DraftList;
  faults: Fault[];
  planIds: Set<unknown>;
  tariffIds: Set<unknown>;
  priceable: boolean;
}

/** Checks what all items have in common, their id and their `madeUp` mark, then visits each. */
export function eachItem<Item extends { id: string; madeUp?: boolean }>(
  audit: Audit,
  items: Item[] | undefined,
  path: Path,
  usedIds: Set<unknown>,
  visit?: (item: Item, path: Path) => void,
): void {
  (Array.isArray(items) ? items : []).forEach((item, index) => {
    if (!isGroup(item)) {
      return;
    }
    // Ids become object keys, where "__proto__" is taken.
    if (typeof item.id === 'string' && (item.id === '__proto__' || !addNew(usedIds, item.id))) {
      report(
        audit,
        [...path, index, 'id'],
        `The id ${quote(item.id)} is already in use. Give this one a unique id.`,
      );
    }
    if (item.madeUp === true && audit.list.sample !== true) {
      report(
        audit,
        [...path, index, 'madeUp'],
        'These figures are marked as made up, which only a sample list allows. ' +
          'Enter the real figures, then remove the mark.',
      );
    }
    visit?.(item, [...path, index]);
  });
}

export function addNew(set: Set<unknown>, value: unknown): boolean {
  return set.size < set.add(value).size;
}

export function report(audit: Audit, path: Path, message: string): void {
  if (audit.faults.length <= MAX_FAULTS) {
    audit.faults.push({ path, message });
  }
}

export function limitCount<Owner>(
  audit: Audit,
  owner: Owner,
  path: Path,
  key: keyof Owner & string,
  max: number,
): void {
  const items = owner[key];
  if (Array.isArray(items) && items.length > max) {
    report(audit, [...path, key], `There are too many ${key}. Keep at most ${max}.`);
  }
}
