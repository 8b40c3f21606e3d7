// People leave stray spaces around text, so cells are trimmed. Text that would not survive that, or
// a spreadsheet, is written as a JSON string: what stands in double quotes is read exactly.

const QUOTED = /^"(?:[^"\\\p{Cc}]|\\["\\/bfnrt]|\\u[\da-fA-F]{4})*"$/u;

/** Characters that XML or a spreadsheet drops or changes. */
const FRAGILE = /(?!\n)[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}\ufffd]/gu;

/** One entry of a list that is separated by commas, semicolons or line breaks. */
const ENTRY = /"(?:[^"\\]|\\.)*"|[^\s,;][^\n,;]*/g;

export function writeText(text: string, exact = false): string {
  if (!exact && text === text.trim() && !isQuoted(text) && text.search(FRAGILE) < 0) {
    return text;
  }
  return JSON.stringify(text).replace(FRAGILE, character =>
    character.replace(/[^]/g, unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`),
  );
}

export function readText(typed: string): string {
  return isQuoted(typed) ? (JSON.parse(typed) as string) : typed;
}

export function isQuoted(typed: string): boolean {
  return QUOTED.test(typed);
}

export function splitEntries(typed: string): string[] {
  return typed.match(ENTRY)?.map(entry => entry.trim()) ?? [];
}
