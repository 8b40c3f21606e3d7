import { counted } from '../refusal';

// read-excel-file builds the whole rectangle from A1 to a sheet's last cell, and reads a failed
// formula as an empty cell, which would quietly drop an optional price. So each sheet's XML is
// measured and marked before the library sees it.

/** A noncharacter, which no text of ours holds unescaped. */
export const FAILED_FORMULA = '\ufdd0';

export class TooLarge extends Error {}

export const MAX_ROWS = 100_000;
const MAX_COLUMNS = 200;

const EMPTY_CELL = /<(?:\w+:)?c(?: [^<>]*)?(?:\/>|><\/(?:\w+:)?c>)/g;
const EMPTY_ROW = /<(?:\w+:)?row(?: [^<>]*)?(?:\/>|><\/(?:\w+:)?row>)/g;
const ERROR_CELL =
  /(<(?:\w+:)?c [^<>]*)\bt="e"([^<>]*>(?:<(?:\w+:)?f\b[^<]*(?:<\/(?:\w+:)?f>)?)?<(?:\w+:)?v>)[^<]*/g;
const UNCOMPUTED_CELL = /<c (r="\w+")[^<>]*><f\b[^<]*(?:<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const ADDRESS = /<(?:\w+:)?(?:c|row)\s[^<]*?\br\s*=\s*["']([A-Z]*)([^"']*)/g;

/** The XML to read, and the number of cells that reading it will take. */
export function prepareSheet(original: string): { xml: string; cells: number } {
  const xml = original
    // Formatting alone can reach the last row of a sheet, and is no reason to refuse it.
    .replace(EMPTY_CELL, '')
    .replace(EMPTY_ROW, '')
    .replace(ERROR_CELL, `$1t="str"$2${FAILED_FORMULA}`)
    .replace(UNCOMPUTED_CELL, (cell, address: string) =>
      // A formula whose result is text may well give "".
      cell.includes('t="str"') ? cell : `<c ${address} t="str"><v>${FAILED_FORMULA}</v></c>`,
    );
  let rows = 0;
  let columns = 0;
  for (const [, letters = '', digits = ''] of xml.matchAll(ADDRESS)) {
    rows = Math.max(rows, Number(digits));
    columns = Math.max(columns, columnNumber(letters));
    if (!(rows <= MAX_ROWS && columns <= MAX_COLUMNS)) {
      throw new TooLarge(
        `a sheet reaches ${letters ? 'cell' : 'row'} ${(letters + digits).slice(0, 20)}, and can have at most ` +
          `${counted(MAX_ROWS, 'row')} and ${counted(MAX_COLUMNS, 'column')}`,
      );
    }
  }
  return { xml, cells: rows * (columns + 1) };
}

function columnNumber(letters: string): number {
  let number = 0;
  for (let at = 0; at < letters.length; at++) {
    number = number * 26 + letters.charCodeAt(at) - 64;
  }
  return number;
}
