import { isNest, type Field, type FieldTable } from '../fields/field';
import { labelOf } from '../fields/labels';
import { TARIFF_FIELDS } from '../fields/tables';
import type { Language, Words } from '../numbers/language';
import type { DraftList } from '../schema/priceList';

/** One value of an item, as text that can be compared. */
export interface Reading {
  key: string;
  field: Field;
  value: string | null;
  /** What people call the value, where the list says so. */
  words?: Words;
}

type Stored = string | number | boolean | string[] | Words | null | undefined;

/** An item's own values. Those of a nested object count as its own, and a note as one value. */
export function readingsOf(
  list: DraftList,
  item: unknown,
  fields: FieldTable,
  prefix = '',
): Reading[] {
  return Object.entries(fields).flatMap(([name, entry]): Reading | Reading[] => {
    const stored = (item as Record<string, Stored> | undefined)?.[name];
    const key = prefix + name;
    if (!isNest(entry)) {
      return read(list, key, entry, stored ?? entry.whenAbsent);
    }
    if (entry === TARIFF_FIELDS.note) {
      return read(list, key, { label: entry.label, unit: 'text' }, stored);
    }
    return entry.holds === 'object' ? readingsOf(list, stored, entry.fields, `${key}.`) : [];
  });
}

/** The fields worth reading: those that two items don't hold the very same value in. */
export function unlikeFields(a: object, b: object, fields: FieldTable): FieldTable {
  const unlike: FieldTable = {};
  for (const name of Object.keys(fields) as (keyof object)[]) {
    if (a[name] !== b[name]) {
      unlike[name] = fields[name]!;
    }
  }
  return unlike;
}

function read(list: DraftList, key: string, field: Field, stored: Stored): Reading {
  if (stored === undefined || stored === null) {
    return { key, field, value: null };
  }
  if (field.labelledBy) {
    const labels = list[field.labelledBy];
    const ids = [...new Set([stored].flat() as string[])].sort();
    const say = (language: Language): string =>
      ids.map(id => labelOf(labels, id, language)).join(', ');
    return { key, field, value: ids.join(', ') || null, words: { en: say('en'), hu: say('hu') } };
  }
  return typeof stored === 'object' && 'en' in stored
    ? { key, field, value: `${stored.en} / ${stored.hu}`, words: stored }
    : { key, field, value: stored.toString() };
}
