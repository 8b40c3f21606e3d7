import type { DraftList } from '@mennyi/pricing';
import writeXlsx, {
  type CellObject,
  type FileContent,
  type Sheet as Worksheet,
} from 'write-excel-file/universal-single-thread';
import { dropdowns } from './dropdowns';
import { headerOf } from './headers';
import { helpSheet, LINE_HEIGHT } from './helpSheet';
import type { Column, Sheet } from './layout';
import { rowsOf, type Values } from './rows';
import { writeCell } from './writeCell';

const HEADER = {
  fontWeight: 'bold',
  wrap: true,
  align: 'center',
  alignVertical: 'top',
  height: 62,
  borderStyle: 'thin',
  borderColor: '#FFFFFF',
} as const;
const NEEDED = { backgroundColor: '#111827', textColor: '#FFFFFF' };
const OPTIONAL = { backgroundColor: '#D1D5DB', textColor: '#111827' };
const ID = { backgroundColor: '#F3F4F6', textColor: '#4B5563' };
const NEW_GROUP = { topBorderStyle: 'thin', topBorderColor: '#7C8492' } as const;

const MIN_WIDTH = 12;
const MAX_WIDTH = 60;

export async function writeWorkbook(list: DraftList): Promise<Buffer> {
  const sheets = [...rowsOf(list)].map(([sheet, rows]) => worksheet(sheet, rows));
  const options = { fontFamily: 'Calibri', fontSize: 11, features: [dropdowns] };
  return Buffer.from(await writeXlsx([helpSheet(), ...sheets], options).toArrayBuffer());
}

function worksheet(
  { name, columns, parent, title }: Sheet,
  rows: Values[],
): Worksheet<FileContent> {
  const body = rows.map((values, at) => {
    const opensGroup = at > 0 && values.get(parent?.id) !== rows[at - 1]?.get(parent?.id);
    return columns.map((column): CellObject => ({
      ...writeCell(values.get(column), column.field),
      ...(column.whenEmpty === 'foundOrMade' && ID),
      ...(opensGroup && NEW_GROUP),
    }));
  });
  return {
    sheet: name,
    data: [columns.map(headerCell), ...body.map(wrapped)],
    columns: columns.map((column, at) => ({
      width: widthOf(
        column,
        body.map(row => row[at]),
      ),
    })),
    stickyRowsCount: 1,
    stickyColumnsCount: (parent?.names.length ?? 0) + (title ? 1 : 0),
    autoFilter: parent && {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: columns.length },
    },
    orientation: 'landscape',
  };
}

/** A row with a long note is made tall enough to show all of it. */
function wrapped(row: CellObject[]): CellObject[] {
  const lines = Math.ceil(Math.max(...row.map(cell => String(cell.value).length)) / MAX_WIDTH);
  const tall = { wrap: true, alignVertical: 'top', height: lines * LINE_HEIGHT } as const;
  return lines > 1 ? row.map(cell => ({ ...cell, ...tall })) : row;
}

function headerCell({ field, whenEmpty }: Column): CellObject {
  const needed = whenEmpty === 'fault' && field.unit !== 'flags';
  const colours = whenEmpty === 'foundOrMade' ? ID : needed ? NEEDED : OPTIONAL;
  return { value: headerOf(field).replace(' (', '\n('), ...HEADER, ...colours };
}

/** Enough for the longest value, and for the header on three lines above the filter's arrow. */
function widthOf({ field }: Column, cells: (CellObject | undefined)[]): number {
  const header = headerOf(field);
  const longest = [...header.split(' '), ...cells.map(cell => String(cell?.value ?? ''))].reduce(
    (most, text) => Math.max(most, text.length),
    field.unit === 'text' && cells.length === 0 ? 20 : header.length / 2.2,
  );
  return Math.min(Math.max(Math.ceil(longest) + 4, MIN_WIDTH), MAX_WIDTH);
}
