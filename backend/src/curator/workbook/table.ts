import { cite } from '../refusal';
import { foldWords, headerOf, headerReader } from './headers';
import type { Column, Sheet } from './layout';
import type { Grid } from './openWorkbook';
import { readCell, type Cell } from './readCell';
import { SheetFaults } from './sheetFaults';

/** One sheet as somebody saved it, with its cells found by their header. */
export class Table {
  /** The indexes of the filled rows below the header. */
  readonly rows: number[] = [];
  readonly faults: SheetFaults;
  /** False when the sheet, its header or a column that it needs is missing. */
  whole = true;
  private readonly data: Grid['data'];
  private readonly positions = new Map<Column, number>();

  constructor(
    readonly sheet: Sheet,
    grids: Grid[],
  ) {
    const grid = grids.find(one => foldWords(one.sheet) === foldWords(sheet.name));
    this.data = grid?.data ?? [];
    this.faults = new SheetFaults(sheet.name);
    const columnNamed = headerReader(sheet.columns);
    const header = this.data.findIndex(row => row.filter(columnNamed).length > 1);
    if (header < 0) {
      const what = grid ? 'The header row' : 'The sheet';
      this.lacks(`${what} is missing or renamed. Copy it from a fresh export.`);
      return;
    }
    this.rows = [...this.data.keys()].filter(row => row > header && this.filledCells(row) > 0);
    this.data[header]?.forEach((cell, at) => this.placeColumn(columnNamed(cell), header, at));
    const needed = sheet.columns.filter(column => column.whenEmpty === 'fault');
    for (const { field } of needed.filter(column => !this.positions.has(column))) {
      this.lacks(`The column "${headerOf(field)}" is missing. Add it to the header row.`);
    }
    // Sorting can carry rows above the header, where they would pass for a title.
    for (let row = 0; row < header; row++) {
      if (this.filledCells(row) > 1 && needed.every(column => this.isReadable(row, column))) {
        this.faults.onRow(row, 'This looks like data above the header. Move it below.');
      }
    }
  }

  cell(row: number, column: Column): Cell | null {
    return this.data[row]?.[this.positions.get(column) ?? NaN] ?? null;
  }

  /** Undefined for an empty cell, and for an unreadable one, which is reported. */
  value(row: number, column: Column): unknown {
    const cell = this.cell(row, column);
    const reading = cell === null ? { value: undefined } : readCell(cell, column.field);
    return 'fault' in reading ? this.report(row, column, reading.fault) : reading.value;
  }

  /** A needed column that is missing was reported once, and is not again for each row. */
  report(row: number, column: Column | undefined, message: string): void {
    const position = column && this.positions.get(column);
    if (position !== undefined) {
      this.faults.onCell(row, position, message, column?.field.label.en);
    } else if (column?.whenEmpty !== 'fault') {
      this.faults.onRow(row, message);
    }
  }

  private filledCells(row: number): number {
    return this.data[row]?.filter(cell => cell !== null).length ?? 0;
  }

  private isReadable(row: number, column: Column): boolean {
    const cell = this.cell(row, column);
    return cell !== null && 'value' in readCell(cell, column.field);
  }

  private placeColumn(column: Column | undefined, header: number, position: number): void {
    if (column && !this.positions.has(column)) {
      this.positions.set(column, position);
      return;
    }
    const firstFilled = this.rows.find(row => this.data[row]?.[position] !== null);
    if (firstFilled === undefined) {
      return;
    }
    const typed = this.data[header]?.[position];
    if (typed === null) {
      const remedy = 'Give it one, or move your notes to a sheet of their own.';
      return this.faults.onCell(firstFilled, position, `This column has no header. ${remedy}`);
    }
    const headers = this.sheet.columns.map(({ field }) => field.label.en).join(', ');
    const message = column
      ? `The column ${cite(String(typed))} is there twice. Remove one.`
      : `Unknown column ${cite(String(typed))}. Move it to a sheet of your own, or spell it as one of: ${headers}.`;
    this.faults.onCell(header, position, message);
  }

  private lacks(message: string): void {
    this.whole = false;
    this.faults.onSheet(message);
  }
}
