import { LIST_FIELDS, type Field } from '@mennyi/pricing';
import { cite } from '../refusal';
import { parseAmount } from './amounts';
import { foldWords } from './headers';
import { FAILED_FORMULA, MERGED } from './sheetXml';
import { readText, splitEntries } from './text';

/** A cell that isn't empty. Text is trimmed. */
export type Cell = string | number | boolean | Date;

/** The value of a field, or why the cell holds none. Ranges are left to the list's own check. */
export type Reading = { value: unknown } | { fault: string };

const YES = ['yes', 'y', 'true', 'igen', 'i', 'igaz', '1'];
const NO = ['no', 'n', 'false', 'nem', 'hamis', '0'];

/** The year comes first, so that day and month can't be mixed up: 2027-01-31 or 2027. 01. 31. */
const DATE = /^(\d{4})[-./]\s?(\d{1,2})[-./]\s?(\d{1,2})\.?$/;

/** Excel's own limit. */
const MAX_CELL_LENGTH = 32_767;

export function readCell(cell: Cell, field: Field): Reading {
  if (cell === FAILED_FORMULA) {
    return {
      fault: 'The formula gives an error, or has no saved value. Correct it, or type the value.',
    };
  }
  if (cell === MERGED) {
    return { fault: 'This cell is merged with others. Unmerge them, and fill in each.' };
  }
  if (cell instanceof Date) {
    return field.unit === 'date' && !Number.isNaN(cell.getTime())
      ? { value: cell.toISOString().slice(0, 10) }
      : {
          fault:
            'The spreadsheet took this for a date or a time. Format the cell as text, and type it again.',
        };
  }
  const typed = String(cell);
  if (typed.length > MAX_CELL_LENGTH) {
    return { fault: 'The text is far too long. Shorten it.' };
  }
  const unless = (value: unknown, remedy: string): Reading =>
    value === undefined ? { fault: `${cite(typed)} cannot be read. Type ${remedy}.` } : { value };
  if (field === LIST_FIELDS.currency) {
    return { value: typed.replace(/^(huf|ft)$/i, 'HUF') };
  }
  switch (field.unit) {
    // Categories and requirements keep their quotes until readKeys has seen them all.
    case 'flags':
      return { value: splitEntries(typed) };
    case 'id':
    case 'text':
      return { value: field.labelledBy ? typed : readText(typed) };
    case 'date':
      return unless(readDate(typed), 'a date such as 2027-01-31');
    case 'yesNo':
      return unless(readYesNo(typed.toLowerCase()), 'yes or no');
    case 'choice':
      return unless(readChoice(foldWords(typed), field), choicesOf(field).join(' or '));
    default:
      return typeof cell === 'number' ? { value: asShown(cell) } : readAmount(typed, field);
  }
}

/** What a cell's drop-down list offers. */
export function choicesOf({ unit, choices = {} }: Field): string[] {
  return unit === 'yesNo' ? ['yes', 'no'] : Object.values(choices).map(({ en }) => en);
}

function readDate(typed: string): string | undefined {
  return DATE.exec(typed)
    ?.slice(1)
    .map(part => part.padStart(2, '0'))
    .join('-');
}

function readYesNo(word: string): boolean | undefined {
  return YES.includes(word) || (NO.includes(word) ? false : undefined);
}

function readChoice(word: string, { choices = {} }: Field): string | undefined {
  return Object.entries(choices).find(([key, { en, hu }]) =>
    [en, key, hu].some(form => foldWords(form) === word),
  )?.[0];
}

function readAmount(typed: string, { unit }: Field): Reading {
  const amount = parseAmount(typed, unit);
  if (amount.ok) {
    return { value: asShown(amount.value) };
  }
  return {
    fault:
      amount.problem === 'ambiguous'
        ? `${cite(typed)} is ambiguous: the mark may stand for thousands or for decimals. Type it without a thousands mark, and with at most two decimals.`
        : `${cite(typed)} cannot be read. Type a number, 0 or more${unit === 'number' ? '' : `, in ${unit}`}.`,
  };
}

/** Spreadsheets show 15 digits, so =100*1.1 is 110 there, although 110.00000000000001 is saved. */
function asShown(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(15));
}
