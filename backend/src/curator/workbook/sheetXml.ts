import { limit } from './limits';

// read-excel-file builds the whole rectangle from A1 to a sheet's last cell. It also reads a failed
// formula, and all but the first of merged cells, as empty, which would quietly drop an optional
// price. So each sheet's XML is measured and marked before the library sees it.

// Noncharacters, which no text of ours holds unescaped.
export const FAILED_FORMULA = '\ufdd0';
export const MERGED = '\ufdd1';

// Bounded, so that no pattern can take quadratic time.
const ATTRIBUTES = '(?: [^<>]{0,300})?';

const EMPTY_CELL = new RegExp(`<c${ATTRIBUTES}(?:/>|></c>)`, 'g');
const EMPTY_ROW = new RegExp(`<row${ATTRIBUTES}(?:/>|></row>)`, 'g');
/** A formula, or an error such as #REF!. Captures the attributes and the saved value. */
const COMPUTED_CELL = new RegExp(
  `<c(${ATTRIBUTES})>(?:<f\\b[^<]*(?:</f>)?|(?=<v>#))(?:<v ?/>|<v>([^<]*)</v>)?</c>`,
  'g',
);
const MERGE_START = /(?<=<mergeCell ref=")\w+(?=:)/g;
const FILLED_CELL = new RegExp(`<c r="(\\w+)"${ATTRIBUTES}>(?:(?!<c )[^]){0,2000}?</c>`, 'g');
const ROW_OR_CELL = /<(?:[^\s<>:]+:)?(row|c)\b(?:[^<]*?\br\s*=\s*["']([A-Z]{0,9})([^"'<]*))?/g;

/** The XML to read, and the number of cells that reading it will take. */
export function prepareSheet(original: string): { xml: string; cells: number } {
  // Formatting alone can reach the last row of a sheet, and is no reason to refuse it.
  const filled = original.replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
  const xml = markMerged(filled.replace(COMPUTED_CELL, markIfFailed));
  let rows = 0;
  let columns = 0;
  for (const [, tag, letters = '', digits = ''] of xml.matchAll(ROW_OR_CELL)) {
    rows = Math.max(tag === 'row' ? rows + 1 : rows, Number(digits));
    columns = Math.max(columns, columnNumber(letters));
    limit('rows on a sheet', rows);
    limit('columns on a sheet', columns);
  }
  return { xml, cells: rows * (columns + 1) };
}

function markMerged(xml: string): string {
  const starts = new Set(xml.match(MERGE_START));
  return starts.size === 0
    ? xml
    : xml.replace(FILLED_CELL, (cell, address: string) =>
        starts.has(address) ? `<c r="${address}" t="str"><v>${MERGED}</v></c>` : cell,
      );
}

function markIfFailed(cell: string, attributes: string, value: string | undefined): string {
  // A formula whose result is text may well give "".
  const failed = attributes.includes('t="e"') || (!value && !attributes.includes('t="str"'));
  return failed
    ? `<c${attributes.replace(/ t="\w+"/, '')} t="str"><v>${FAILED_FORMULA}</v></c>`
    : cell;
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}
