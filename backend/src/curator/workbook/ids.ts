import { MAX_PACKAGES } from '@mennyi/pricing';
import { createHash } from 'node:crypto';
import type { Entry } from './entry';
import type { Sheet } from './layout';
import { PACKAGES, ZONES } from './sheets';

/**
 * Gives each row without an id one that depends only on what the row is. It stays the same when
 * the file is published again with rows added or moved, and it is never that of a deleted row.
 */
export function fillIds(sheet: Sheet, entries: Entry[]): void {
  const given = entries.filter(({ item }) => item.id !== undefined);
  const taken = new Set(given.map(({ item }) => item.id));
  // One zone id means one place at every provider.
  const places = new Map(sheet === ZONES ? given.map(zone => [nameOf(zone), zone.item.id]) : []);

  for (const entry of entries.filter(({ item }) => item.id === undefined)) {
    const { item, parent } = entry;
    const name = sheet === PACKAGES ? `${String(item.durationMin)}min` : nameOf(entry);
    const identity =
      sheet === ZONES ? [] : [parent?.item.id, item.electric, item.kind, item.activation];
    item.id = places.get(name) ?? freeId(name, identity, taken);
    taken.add(item.id);
    if (sheet === ZONES) {
      places.set(name, item.id);
    }
  }
}

export function markSharedIds(sheet: Sheet, entries: Entry[]): void {
  const holders = new Map<string, Entry>();
  const uniqueInParentOnly = sheet === ZONES || sheet === PACKAGES;
  for (const entry of entries) {
    const id = idAt(uniqueInParentOnly ? entry.parent : undefined, entry.item.id);
    const holder = holders.get(id);
    if (holder) {
      entry.sharesIdWith = holder;
      holder.sharesIdWith = entry;
    } else {
      holders.set(id, entry);
    }
  }
}

/** A key for an id that is unique only under its owner or, without one, in the whole list. */
export function idAt(owner: Entry | undefined, id: unknown): string {
  return JSON.stringify([owner?.row, id]);
}

function nameOf({ names }: Entry): string {
  return names.at(-1) ?? '';
}

function freeId(name: string, identity: unknown[], taken: Set<unknown>): string {
  const words =
    name
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .slice(0, 40)
      .match(/[a-z\d]+/g) ?? [];
  const hash = createHash('sha256')
    .update(JSON.stringify([name, ...identity]))
    .digest('hex');
  const id = [...words, hash.slice(0, 6)].join('-');
  // A renamed row may still have the id. So may a twin, of which a valid list has only so many.
  let free = id;
  for (let n = 2; taken.has(free) && n <= MAX_PACKAGES; n++) {
    free = `${id}-${n}`;
  }
  return free;
}
