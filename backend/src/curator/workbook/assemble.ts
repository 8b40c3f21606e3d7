import { PLAN_FIELDS } from '@mennyi/pricing';
import { fillIds } from './ids';
import type { Item, Link, Sheet } from './layout';
import { follow, nameIn, type Entry } from './links';
import { GENERAL, ITEM_SHEETS, NO_ITEMS } from './sheets';
import type { Table } from './table';

/** A list as the sheets give it, not yet checked, and the row that each part of it came from. */
export interface Assembly {
  root: Entry;
  /** For each list or map, the rows of its items by index or key. */
  origins: Map<unknown, Map<unknown, Entry>>;
}

export function assemble(tableOf: (sheet: Sheet) => Table): Assembly {
  const general = tableOf(GENERAL);
  const [first = 1, ...surplus] = general.rows;
  surplus.forEach(row =>
    general.report(row, undefined, 'This sheet takes one row. Remove this one.'),
  );
  const root: Entry = { table: general, row: first, item: readItem(general, first), names: [] };
  const origins: Assembly['origins'] = new Map();
  const entriesOf = new Map([[GENERAL, [root]]]);

  for (const sheet of ITEM_SHEETS) {
    const table = tableOf(sheet);
    const finder = (link: Link): ((row: number) => Entry | undefined) => {
      const find = follow(table, link, entriesOf.get(link.target) ?? []);
      return row => {
        const found = find(row);
        if (typeof found !== 'string') {
          return found;
        }
        if (table.whole && tableOf(link.target).whole) {
          table.report(row, link.names.at(-1), found);
        }
      };
    };
    const parentOf = sheet.parent ? finder(sheet.parent) : () => root;
    const keyOf = sheet.keyedBy && finder(sheet.keyedBy);
    const entries: Entry[] = [];

    for (const row of table.rows) {
      const parent = parentOf(row);
      const items = parent && (parent.item[sheet.home.key] ??= keyOf ? {} : []);
      if (sheet.home.optional && saysNoItems(table, row)) {
        continue;
      }
      const entry = readEntry(table, row, parent);
      entries.push(entry);
      const key = keyOf ? keyOf(row)?.item.id : (items as Item[] | undefined)?.length;
      const rows = origins.get(items) ?? new Map<unknown, Entry>();
      if (rows.has(key)) {
        table.report(
          row,
          undefined,
          `This repeats row ${(rows.get(key)?.row ?? 0) + 1}. Remove one.`,
        );
      } else if (items && key !== undefined) {
        (items as Item)[key as string] = keyOf ? entry.item.value : entry.item;
        origins.set(items, rows.set(key, entry));
      }
    }
    if (sheet.id) {
      fillIds(sheet, entries);
    }
    entriesOf.set(sheet, entries);
  }
  return { root, origins };
}

function saysNoItems(table: Table, row: number): boolean {
  return table.sheet.values.every(
    (column, at) => table.cell(row, column) === (at === 0 ? NO_ITEMS : null),
  );
}

function readEntry(table: Table, row: number, parent: Entry | undefined): Entry {
  const { parent: link, title, fields } = table.sheet;
  const item = readItem(table, row);
  if (fields === PLAN_FIELDS) {
    item.providerId = parent?.item.id;
  }
  // A row whose parent wasn't found keeps the names typed, so that its own rows still find it.
  const above = parent?.names ?? link?.names.map(column => nameIn(table, row, column)) ?? [];
  return { table, row, item, parent, names: title ? [...above, nameIn(table, row, title)] : above };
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
