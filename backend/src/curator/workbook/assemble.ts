import { readEntry, type Entry } from './entry';
import { fillIds, markSharedIds } from './ids';
import type { Item, ItemSheet, Link, Sheet } from './layout';
import { follow, type Finder } from './links';
import { GENERAL, ITEM_SHEETS, NO_ITEMS } from './sheets';
import type { Table } from './table';

/** The row of General, whose item is the whole list as the sheets give it, not yet checked. */
export function assemble(tableOf: (sheet: Sheet) => Table): Entry {
  const general = tableOf(GENERAL);
  const [first = 1, ...surplus] = general.rows;
  surplus.forEach(row => general.faults.onRow(row, 'This sheet takes one row. Remove this one.'));
  const root = readEntry(general, first);
  const entriesOf = new Map<Sheet, Entry[]>();

  function finder(table: Table, link: Link, ownerOf?: Finder): Finder {
    const find = follow(table, link, entriesOf.get(link.target) ?? [], ownerOf);
    return row => {
      const found = find(row);
      if (typeof found !== 'string') {
        return found;
      }
      if (table.whole && tableOf(link.target).whole) {
        table.report(row, link.names.at(-1), found);
      }
    };
  }

  for (const sheet of ITEM_SHEETS) {
    const table = tableOf(sheet);
    const parentOf = sheet.parent ? finder(table, sheet.parent) : () => root;
    const keyOf = sheet.keyedBy && finder(table, sheet.keyedBy, row => parentOf(row)?.parent);
    const entries = nestRows(sheet, table, parentOf, keyOf);
    if (sheet.id) {
      fillIds(sheet, entries);
      markSharedIds(sheet, entries);
    }
    entriesOf.set(sheet, entries);
  }
  return root;
}

/** Puts each row into its parent's list or, given `keyOf`, into its parent's map. */
function nestRows({ home }: ItemSheet, table: Table, parentOf: Finder, keyOf?: Finder): Entry[] {
  return table.rows.flatMap(row => {
    const parent = parentOf(row);
    const items = parent && ((parent.item[home.key] ??= keyOf ? {} : []) as Item);
    if (home.optional && saysNoItems(table, row)) {
      return [];
    }
    const entry = readEntry(table, row, parent);
    const key = (keyOf ? keyOf(row)?.item.id : items?.length) as string | number | undefined;
    const earlier = parent?.children?.get(`${home.key}.${key}`);
    if (earlier) {
      table.faults.onRow(row, `This repeats row ${earlier.row + 1}. Remove one.`);
    } else if (items && key !== undefined) {
      items[key] = keyOf ? entry.item.value : entry.item;
      (parent.children ??= new Map()).set(`${home.key}.${key}`, entry);
    }
    return entry;
  });
}

function saysNoItems(table: Table, row: number): boolean {
  return table.sheet.values.every(
    (column, at) => table.cell(row, column) === (at === 0 ? NO_ITEMS : null),
  );
}
