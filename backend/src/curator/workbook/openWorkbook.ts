import { zipSync } from 'fflate';
import readXlsx from 'read-excel-file/universal';
import { limit, TooLarge } from './limits';
import type { Cell } from './readCell';
import { unpack } from './unpack';

export interface Grid {
  sheet: string;
  data: (Cell | null)[][];
}

export async function openWorkbook(file: string, bytes: Buffer): Promise<Grid[]> {
  try {
    // The library gets only what was unpacked and measured here, never the file itself.
    const measured = zipSync(await unpack(bytes), { level: 0 });
    return trimmed(await readXlsx(measured, { trim: false }));
  } catch (error) {
    throw new Error(
      error instanceof TooLarge
        ? `${file} is too large: ${error.message}. Remove what the price list does not need.`
        : `${file} is damaged, or is not an .xlsx workbook. Save it as "Excel Workbook (.xlsx)", without a password.`,
    );
  }
}

/** A workbook stores a text once however many cells hold it, so only now can text be measured. */
function trimmed(grids: Grid[]): Grid[] {
  let characters = 0;
  const trim = (cell: Cell | null): Cell | null => {
    if (typeof cell !== 'string') {
      return cell;
    }
    limit('characters of text', (characters += cell.length));
    return cell.trim() || null;
  };
  return grids.map(({ sheet, data }) => ({
    sheet: sheet.trim(),
    data: data.map(row => row.map(trim)),
  }));
}
