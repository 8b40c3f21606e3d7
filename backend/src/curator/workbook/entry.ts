import { foldName, PLAN_FIELDS } from '@mennyi/pricing';
import type { Column, Item } from './layout';
import { ITEM_SHEETS } from './sheets';
import type { Table } from './table';

/** A row that has been read. */
export interface Entry {
  table: Table;
  row: number;
  item: Item;
  /** Its folded name after those of its provider and plan. */
  names: string[];
  parent?: Entry;
  /** A copy of this row, or its original: the workbook cannot tell which. */
  sharesIdWith?: Entry;
  /** The rows that its lists and maps came from, by their path, such as "packages.0". */
  children?: Map<string, Entry>;
}

export function readEntry(table: Table, row: number, parent?: Entry): Entry {
  const { parent: link, title, fields } = table.sheet;
  const item = readItem(table, row);
  if (fields === PLAN_FIELDS) {
    item.providerId = parent?.item.id;
  }
  // A row whose parent wasn't found keeps the names typed, so that its own rows still find it.
  const above = parent?.names ?? link?.names.map(column => nameIn(table, row, column)) ?? [];
  return { table, row, item, parent, names: title ? [...above, nameIn(table, row, title)] : above };
}

export function nameIn(table: Table, row: number, column: Column): string {
  return foldName((table.value(row, column) as string | undefined) ?? '');
}

function readItem(table: Table, row: number): Item {
  const item: Item = {};
  for (const column of table.sheet.values) {
    const { field, key, group, whenEmpty } = column;
    const empty = field.unit === 'flags' ? [] : whenEmpty === 'null' ? null : undefined;
    const value = table.value(row, column) ?? empty;
    if (value !== undefined) {
      (group ? ((item[group] ??= {}) as Item) : item)[key] = value;
    }
  }
  for (const { home } of ITEM_SHEETS) {
    if (home.sheet === table.sheet && !home.optional) {
      item[home.key] = [];
    }
  }
  return item;
}
