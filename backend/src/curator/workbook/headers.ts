import { foldName, isMoney, type Field } from '@mennyi/pricing';
import type { Column } from './layout';

const HINTS: Partial<Record<Field['unit'], string>> = {
  minutes: 'minutes, or 3 h, 2 days',
  days: 'days',
  km: 'km',
  yesNo: 'yes/no',
};

/** "Per minute (HUF/min)" */
export function headerOf(field: Field): string {
  const hint = isMoney(field) ? field.unit : HINTS[field.unit];
  return field.label.en + (hint ? ` (${hint})` : '');
}

/** A header may lose its unit, but not get another: "(hours)" over minutes would misprice. */
export function headerReader(columns: Column[]): (cell: unknown) => Column | undefined {
  const known = new Map<string, Column>();
  for (const column of columns) {
    const { label, unit } = column.field;
    known.set(foldWords(headerOf(column.field)), column);
    for (const ending of ['', unit, unit.replace(/\/.*/, '')]) {
      known.set(foldWords(label.en + ending), column);
    }
  }
  return cell =>
    typeof cell === 'string'
      ? known.get(foldWords(cell.slice(0, 100).replace(/\bFt\b/i, 'HUF')))
      : undefined;
}

/** Our own words are recognised whatever their letter case, spacing and punctuation. */
export function foldWords(text: string): string {
  return foldName(text).replace(/[^\p{L}\p{N}]/gu, '');
}
