import { cite } from '../refusal';
import { nameIn, type Entry } from './entry';
import type { Link } from './layout';
import type { Table } from './table';

/**
 * What each row of a table points at. Names decide, because they are what people see and retype in
 * a copied row. The id tells namesakes apart, and keeps rows with a target that was renamed.
 */
export function follow(
  table: Table,
  link: Link,
  targets: Entry[],
): (row: number) => Entry | string {
  const byId = new Map(targets.map(target => [target.item.id, target]));
  const byNames = new Map<string, Entry | 'several'>();
  for (const target of targets) {
    const key = JSON.stringify(target.names);
    byNames.set(key, byNames.has(key) ? 'several' : target);
  }
  const claims = new Map(
    table.rows.map(row => {
      const names = link.names.map(column => nameIn(table, row, column));
      return [row, { names, identified: byId.get(table.value(row, link.id)) }];
    }),
  );
  // While any row still calls a target by its name, another name beside its id is a slip.
  const notRenamed = new Set(
    [...claims.values()]
      .filter(({ names, identified }) => names.every((name, at) => name === identified?.names[at]))
      .map(({ identified }) => identified),
  );

  return row => {
    const { names = [], identified } = claims.get(row) ?? {};
    if (identified && names.every((name, at) => name === '' || name === identified.names[at])) {
      return identified;
    }
    const named = byNames.get(JSON.stringify(names));
    const renamed = identified && !notRenamed.has(identified) ? identified : undefined;
    if (named && named !== 'several') {
      return named;
    }
    const typed = link.names.map(column => cite(String(table.cell(row, column) ?? ''))).join(', ');
    const sheet = `The sheet "${link.target.name}"`;
    return (
      renamed ??
      (named
        ? `${sheet} has several rows for ${typed}. Rename one, or fill in "${link.id.field.label.en}" on both sheets.`
        : `${sheet} has no row for ${typed}. Spell the names as they are there, or add that row.`)
    );
  };
}
