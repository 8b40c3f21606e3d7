import { getCellAddress } from 'write-excel-file/utility';
import { cite, MAX_PROBLEMS_SHOWN, type Problem } from '../refusal';
import { foldWords, headerOf, headerReader } from './headers';
import type { Column, Sheet } from './layout';
import type { Grid } from './openWorkbook';
import { readCell, type Cell } from './readCell';

/** One sheet as somebody saved it: finds its header, reads its cells and collects its faults. */
export class Table {
  /** The indexes of the filled rows below the header. */
  readonly rows: number[] = [];
  /** False when the sheet, its header or a column that it needs is missing. */
  whole = true;
  private readonly data: Grid['data'];
  private readonly columnNamed: (cell: Cell | null) => Column | undefined;
  private readonly positions = new Map<Column, number>();
  private readonly faults = new Map<string, Problem & { order: number }>();

  constructor(
    readonly sheet: Sheet,
    grids: Grid[],
  ) {
    const grid = grids.find(one => foldWords(one.sheet) === foldWords(sheet.name));
    this.data = grid?.data ?? [];
    this.columnNamed = headerReader(sheet.columns);
    const header = this.data.findIndex(
      row => row.filter(cell => this.columnNamed(cell)).length > 1,
    );
    if (header < 0) {
      const what = grid ? 'The header row' : 'The sheet';
      this.lacks(`${what} is missing or renamed. Copy it from a fresh export.`);
      return;
    }
    this.rows = [...this.data.keys()].filter(row => row > header && this.filledCells(row) > 0);
    this.data[header]?.forEach((cell, position) => this.placeColumn(cell, header, position));
    const needed = sheet.columns.filter(column => column.whenEmpty === 'fault');
    for (const { field } of needed.filter(column => !this.positions.has(column))) {
      this.lacks(`The column "${headerOf(field)}" is missing. Add it to the header row.`);
    }
    // Sorting can carry rows above the header, where they would pass for a title.
    for (let row = 0; row < header; row++) {
      if (this.filledCells(row) > 1 && needed.every(column => this.isReadable(row, column))) {
        this.report(row, undefined, 'This looks like data above the header. Move it below.');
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

  /** A cell keeps only its first fault, and a missing column none: the others follow from that. */
  report(row: number, column: Column | undefined, message: string): void {
    if (this.faults.size > MAX_PROBLEMS_SHOWN) {
      return;
    }
    const position = column && this.positions.get(column);
    if (column && position !== undefined) {
      this.reportAt(row, position, column.field.label.en, message);
    } else if (column?.whenEmpty !== 'fault') {
      const place = `Sheet "${this.sheet.name}", row ${row + 1}`;
      this.faults.set(place + message, { place, message, order: row });
    }
  }

  reportSheet(message: string): void {
    this.faults.set(message, { place: `Sheet "${this.sheet.name}"`, message, order: -1 });
  }

  /** From top to bottom. */
  problems(): Problem[] {
    return [...this.faults.values()].sort((a, b) => a.order - b.order);
  }

  private filledCells(row: number): number {
    return this.data[row]?.filter(cell => cell !== null).length ?? 0;
  }

  private isReadable(row: number, column: Column): boolean {
    const cell = this.cell(row, column);
    return cell !== null && 'value' in readCell(cell, column.field);
  }

  private placeColumn(cell: Cell | null, header: number, position: number): void {
    const column = this.columnNamed(cell);
    const firstFilled = this.rows.find(row => this.data[row]?.[position] !== null);
    if (column && !this.positions.has(column)) {
      this.positions.set(column, position);
    } else if (firstFilled === undefined) {
      return;
    } else if (cell === null) {
      this.reportAt(
        firstFilled,
        position,
        '',
        'This column has no header. Give it one, or move your notes to a sheet of their own.',
      );
    } else {
      const headers = this.sheet.columns.map(({ field }) => field.label.en).join(', ');
      const message = column
        ? `The column ${cite(String(cell))} is there twice. Remove one.`
        : `Unknown column ${cite(String(cell))}. Move it to a sheet of your own, or spell it as one of: ${headers}.`;
      this.reportAt(header, position, '', message);
    }
  }

  private lacks(message: string): void {
    this.whole = false;
    this.reportSheet(message);
  }

  private reportAt(row: number, position: number, label: string, message: string): void {
    const column = label && `, column "${label}"`;
    const place = `Sheet "${this.sheet.name}", row ${row + 1}${column} (cell ${getCellAddress(row, position)})`;
    if (!this.faults.has(place)) {
      this.faults.set(place, { place, message, order: row });
    }
  }
}
