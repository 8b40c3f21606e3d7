import { checkDraft, type DraftList, type Fault } from '@mennyi/pricing';
import { refusal } from '../refusal';
import { assemble } from './assemble';
import type { Entry } from './entry';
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
  const root = assemble(tableOf);
  const list = root.item as DraftList;
  readKeys(list);

  const checked = checkDraft(list);
  for (const fault of checked.ok ? [] : checked.faults) {
    reportInItsCell(fault, root, tableOf);
  }
  const problems = [...tables.values()].flatMap(table => table.faults.fromTopToBottom());
  if (!checked.ok || problems.length > 0) {
    throw refusal(file, problems);
  }
  return list;
}

function reportInItsCell(
  { path, message }: Fault,
  { table, row, children, sharesIdWith }: Entry,
  tableOf: (sheet: Sheet) => Table,
): void {
  const [key = '', inner, ...rest] = path;
  const child = children?.get(`${key}.${inner}`);
  if (child) {
    return reportInItsCell({ path: rest, message }, child, tableOf);
  }
  const wholeSheet = ITEM_SHEETS.find(({ home }) => home.sheet === GENERAL && home.key === key);
  if (table.sheet === GENERAL && wholeSheet) {
    return tableOf(wholeSheet).faults.onSheet(message);
  }
  const column = table.sheet.values.find(one =>
    one.group ? one.group === key && one.key === inner : one.key === (key || 'value'),
  );
  if (sharesIdWith && column === table.sheet.id) {
    const remedy = 'Empty it in whichever of the two is the new row, and keep it in the other.';
    return table.report(row, column, `Row ${sharesIdWith.row + 1} has the same id. ${remedy}`);
  }
  table.report(row, column, message);
}
