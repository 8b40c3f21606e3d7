import { cite } from '../refusal';
import { nameIn, type Entry } from './entry';
import { idAt } from './ids';
import type { Link } from './layout';
import type { Table } from './table';

export type Finder = (row: number) => Entry | undefined;

/** The names in a row, and the targets that its id and its names lead to. */
interface Claim {
  names: string[];
  spelling: string;
  identified?: Entry;
  named?: Entry | 'several';
}

/**
 * What each row of a table points at, or why that is unclear. Names decide, because they are what
 * people see and retype in a copied row. The id tells namesakes apart, and keeps rows with a target
 * that was renamed. Providers share zone ids, so `ownerOf` says whose zones a row means.
 */
export function follow(
  table: Table,
  link: Link,
  targets: Entry[],
  ownerOf?: Finder,
): (row: number) => Entry | string {
  const byId = new Map<string, Entry | undefined>();
  const byNames = new Map<string, Entry | 'several'>();
  for (const target of targets) {
    const spelling = JSON.stringify(target.names);
    byNames.set(spelling, byNames.has(spelling) ? 'several' : target);
    byId.set(
      idAt(ownerOf && target.parent, target.item.id),
      target.sharesIdWith ? undefined : target,
    );
  }

  function claimOf(row: number): Claim {
    const names = link.names.map(column => nameIn(table, row, column));
    const spelling = JSON.stringify(names);
    const identified = byId.get(idAt(ownerOf?.(row), table.value(row, link.id)));
    return { names, spelling, identified, named: byNames.get(spelling) };
  }
  const claims = new Map(table.rows.map(row => [row, claimOf(row)]));

  // What the rows with a target's id call it, leaving out copies that name another target.
  const calledAs = new Map<Entry, Set<string>>();
  for (const { spelling, identified, named } of claims.values()) {
    if (identified && (typeof named !== 'object' || named === identified)) {
      calledAs.set(identified, (calledAs.get(identified) ?? new Set<string>()).add(spelling));
    }
  }

  const sheet = `The sheet "${link.target.name}"`;
  const idColumn = `"${link.id.field.label.en}"`;
  return row => {
    const { names = [], identified, named } = claims.get(row) ?? {};
    if (identified && names.every((name, at) => name === '' || name === identified.names[at])) {
      return identified;
    }
    if (typeof named === 'object') {
      // With no row left to it, the id's target may have been renamed, and its old name reused.
      return identified && !calledAs.has(identified)
        ? `${sheet} has these names in row ${named.row + 1}, but this ${idColumn} in row ${identified.row + 1}. Retype the names or, if they are right, empty ${idColumn} here.`
        : named;
    }
    // A rename leaves one old name behind. Of two, one is a slip.
    if (identified && calledAs.get(identified)?.size === 1) {
      return identified;
    }
    const typed = link.names.map(column => cite(String(table.cell(row, column) ?? ''))).join(', ');
    return named
      ? `${sheet} has several rows for ${typed}. Rename one, or fill in ${idColumn} on both sheets.`
      : `${sheet} has no row for ${typed}. Spell the names as they are there, or add that row.`;
  };
}
