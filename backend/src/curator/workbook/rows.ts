import type { DraftList } from '@mennyi/pricing';
import type { Column, Item, Link, Sheet } from './layout';
import { GENERAL, ITEM_SHEETS, NO_ITEMS, TAB_ORDER } from './sheets';
import { writeKeys } from './vocabulary';

export type Values = Map<Column | undefined, unknown>;

/** The rows of every sheet, in the list's own order. */
export function rowsOf(list: DraftList): Map<Sheet, Values[]> {
  const rows = new Map<Sheet, Values[]>(TAB_ORDER.map(sheet => [sheet, []]));

  /** `trail` leads from the provider down to the item; `links` are the row's pointing cells. */
  function add(sheet: Sheet, item: Item, trail: Item[], links: [Column, unknown][]): void {
    const values: Values = new Map(links);
    for (const column of sheet.values) {
      const holder = column.group ? (item[column.group] as Item | undefined) : item;
      values.set(column, holder?.[column.key]);
    }
    rows.get(sheet)?.push(values);

    for (const child of ITEM_SHEETS.filter(({ home }) => home.sheet === sheet && item[home.key])) {
      const entries = Object.entries(item[child.home.key] as Record<string, Item>);
      const toParent = pointAt(child.parent, trail);
      if (entries.length === 0 && child.home.optional) {
        rows.get(child)?.push(new Map([...toParent, [child.values[0], NO_ITEMS]]));
      }
      for (const [key, value] of entries) {
        if (child.keyedBy) {
          const [provider = {}] = trail;
          const zone = (provider.zones as Item[]).filter(({ id }) => id === key);
          add(child, { value }, [], [...toParent, ...pointAt(child.keyedBy, [provider, ...zone])]);
        } else {
          add(child, value, [...trail, value], toParent);
        }
      }
    }
  }

  const copy = JSON.parse(JSON.stringify(list)) as DraftList;
  writeKeys(copy);
  add(GENERAL, copy, [], []);
  return rows;
}

function pointAt(link: Link | undefined, trail: Item[]): [Column, unknown][] {
  if (!link) {
    return [];
  }
  const names = link.names.map((name, at): [Column, unknown] => [name, trail[at]?.[name.key]]);
  return [...names, [link.id, trail.at(-1)?.id]];
}
