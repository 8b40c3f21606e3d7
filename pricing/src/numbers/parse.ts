export type TypedNumber =
  { ok: true; value: number } | { ok: false; problem: 'empty' | 'ambiguous' | 'notANumber' };

/** A double holds this many digits exactly, so no typed digit is ever rounded away. */
const MAX_DIGITS = 15;

/** "1,200" is 1200 to an English reader and 1.2 to a Hungarian one; "1.200" the reverse. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each form captures the whole part and the fraction. */
const FORMS = [
  /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

/** Reads a number without a sign as people type it: "7,5", "7.5", " 1 200", "1.200,50". */
export function parseTyped(text: string): TypedNumber {
  const typed = text.trim();
  if (typed === '') {
    return { ok: false, problem: 'empty' };
  }
  if (AMBIGUOUS.test(typed)) {
    return { ok: false, problem: 'ambiguous' };
  }
  if (digitsOf(typed).length <= MAX_DIGITS) {
    for (const form of FORMS) {
      const [match, whole = '', fraction = ''] = form.exec(typed) ?? [];
      if (match) {
        return { ok: true, value: Number(`${digitsOf(whole)}.${fraction}`) };
      }
    }
  }
  return { ok: false, problem: 'notANumber' };
}

function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}
