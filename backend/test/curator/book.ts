import type { DraftList } from '@mennyi/pricing';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsx from 'read-excel-file/universal';
import writeXlsx from 'write-excel-file/universal-single-thread';
import type { Grid } from '../../src/curator/workbook/openWorkbook';
import type { Cell } from '../../src/curator/workbook/readCell';
import { readWorkbook } from '../../src/curator/workbook/readWorkbook';
import { writeWorkbook } from '../../src/curator/workbook/writeWorkbook';

/** Cells by their header, without its unit. */
export type Cells = Record<string, Cell | null>;

/** An exported workbook, edited as a person would in a spreadsheet. */
export class Book {
  private constructor(public sheets: Grid[]) {}

  static async open(bytes: Buffer): Promise<Book> {
    return new Book(await readXlsx(bytes));
  }

  static async of(list: DraftList): Promise<Book> {
    return Book.open(await writeWorkbook(list));
  }

  rows(sheet: string): Grid['data'] {
    return found(
      this.sheets.find(grid => grid.sheet === sheet),
      sheet,
    ).data;
  }

  column(sheet: string, header: string): number {
    const at = this.rows(sheet)[0]?.findIndex(cell => String(cell).split('\n')[0] === header);
    return found(at === -1 ? undefined : at, header);
  }

  /** Types into the first row below the header that has the cells `where`. */
  set(sheet: string, where: Cells, cells: Cells): this {
    return this.type(sheet, this.find(sheet, where), cells);
  }

  /** Types a row at the bottom: a new one, or over a copy of the row that has the cells `copyOf`. */
  add(sheet: string, cells: Cells, copyOf?: Cells): this {
    const row = copyOf ? [...this.find(sheet, copyOf)] : [];
    this.rows(sheet).push(row);
    return this.type(sheet, row, cells);
  }

  async bytes(): Promise<Buffer> {
    const sheets = this.sheets.map(({ sheet, data }) => ({
      sheet,
      data: data.map(row => [...row]),
      dateFormat: 'yyyy.mm.dd.',
    }));
    return Buffer.from(await writeXlsx(sheets).toArrayBuffer());
  }

  async read(): Promise<DraftList> {
    return readWorkbook('prices.xlsx', await this.bytes());
  }

  /** The lines that the tool would print below "… has 2 faults:". */
  faults(): Promise<string[]> {
    return this.read().then(
      () => [],
      (error: Error) => error.message.split('\n  ').slice(error.message.includes('\n') ? 1 : 0),
    );
  }

  private find(sheet: string, where: Cells): Grid['data'][number] {
    const fits = (row: unknown[]): boolean =>
      Object.entries(where).every(([header, cell]) => row[this.column(sheet, header)] === cell);
    return found(this.rows(sheet).slice(1).find(fits), JSON.stringify(where));
  }

  private type(sheet: string, row: unknown[], cells: Cells): this {
    for (const [header, cell] of Object.entries(cells)) {
      row[this.column(sheet, header)] = cell;
    }
    return this;
  }
}

export const TARIFFS_XML = 'xl/worksheets/sheet2.xml';

/** For what only other programs write. */
export function withXml(bytes: Buffer, part: string, edit: (xml: string) => string): Buffer {
  const parts = unzipSync(bytes);
  parts[part] = strToU8(edit(strFromU8(found(parts[part], part))));
  return Buffer.from(zipSync(parts, { level: 1 }));
}

/** Merges a range of cells on Tariffs. */
export function withMerged(bytes: Buffer, range: string): Buffer {
  return withXml(bytes, TARIFFS_XML, xml =>
    xml.replace('</sheetData>', `$&<mergeCells><mergeCell ref="${range}"/></mergeCells>`),
  );
}

function found<Thing>(thing: Thing | undefined, name: string): Thing {
  if (thing === undefined) {
    throw new Error(`The workbook has no ${name}`);
  }
  return thing;
}
