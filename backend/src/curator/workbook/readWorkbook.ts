import { checkDraft, type DraftList, type Fault } from '@mennyi/pricing';
import { refusal } from '../refusal';
import { assemble, type Assembly } from './assemble';
import type { Sheet } from './layout';
import { openWorkbook } from './openWorkbook';
import { GENERAL, ITEM_SHEETS, TAB_ORDER } from './sheets';
import { Table } from './table';
import { readKeys } from './vocabulary';

/** A valid list, or an error that names the cell of every fault. */
export async function readWorkbook(file: string, bytes: Buffer): Promise<DraftList> {
  const grids = await openWorkbook(file, bytes);
  const tables = new Map(TAB_ORDER.map(sheet => [sheet, new Table(sheet, grids)]));
  const tableOf = (sheet: Sheet): Table => tables.get(sheet) as Table;
  const assembly = assemble(tableOf);
  const list = assembly.root.item as DraftList;
  readKeys(list);

  const checked = checkDraft(list);
  for (const fault of checked.ok ? [] : checked.faults) {
    reportInItsCell(fault, assembly, tableOf);
  }
  const problems = [...tables.values()].flatMap(table => table.problems());
  if (!checked.ok || problems.length > 0) {
    throw refusal(file, problems);
  }
  return list;
}

function reportInItsCell(
  { path, message }: Fault,
  { root, origins }: Assembly,
  tableOf: (sheet: Sheet) => Table,
): void {
  const [key = '', inner, ...rest] = path;
  const child = origins.get(root.item[key])?.get(inner);
  if (child) {
    return reportInItsCell({ path: rest, message }, { root: child, origins }, tableOf);
  }
  const { table, row } = root;
  const wholeSheet = ITEM_SHEETS.find(({ home }) => home.sheet === GENERAL && home.key === key);
  if (table.sheet === GENERAL && wholeSheet) {
    return tableOf(wholeSheet).reportSheet(message);
  }
  const column = table.sheet.values.find(one =>
    one.group ? one.group === key && one.key === inner : one.key === (key || 'value'),
  );
  const ifCopied = ' If this row is a copy, just empty this cell.';
  table.report(row, column, message + (column && column === table.sheet.id ? ifCopied : ''));
}
