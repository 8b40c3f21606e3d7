import { getCellAddress } from 'write-excel-file/utility';
import { MAX_PROBLEMS_SHOWN, type Problem } from '../refusal';

/** The faults of one sheet. A cell keeps only its first, since the others follow from that. */
export class SheetFaults {
  private readonly found = new Map<string, Problem & { row: number }>();
  private readonly place: string;

  constructor(sheetName: string) {
    this.place = `Sheet "${sheetName}"`;
  }

  onSheet(message: string): void {
    this.add(message, { row: -1, place: this.place, message });
  }

  onRow(row: number, message: string): void {
    const place = `${this.place}, row ${row + 1}`;
    this.add(place + message, { row, place, message });
  }

  onCell(row: number, position: number, message: string, header?: string): void {
    const column = header ? `, column "${header}"` : '';
    const place = `${this.place}, row ${row + 1}${column} (cell ${getCellAddress(row, position)})`;
    this.add(place, { row, place, message });
  }

  fromTopToBottom(): Problem[] {
    return [...this.found.values()].sort((a, b) => a.row - b.row);
  }

  private add(key: string, fault: Problem & { row: number }): void {
    if (this.found.size <= MAX_PROBLEMS_SHOWN && !this.found.has(key)) {
      this.found.set(key, fault);
    }
  }
}
