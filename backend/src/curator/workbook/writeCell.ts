import { formatDuration, type Field } from '@mennyi/pricing';
import type { CellObject } from 'write-excel-file/universal-single-thread';
import { NO_ITEMS } from './sheets';
import { writeText } from './text';

export function writeCell(value: unknown, field: Field): CellObject {
  if (value === undefined || value === null) {
    return {};
  }
  switch (field.unit) {
    // writeKeys has already quoted the categories and requirements that need it.
    case 'flags':
      return text((value as string[]).join(', '));
    case 'id':
    case 'text':
      return text(field.labelledBy ? (value as string) : writeText(value as string));
    case 'date':
      return text(value as string);
    case 'yesNo':
      return { value: value ? 'yes' : 'no', align: 'center' };
    case 'choice':
      return { value: field.choices?.[value as string]?.en, align: 'center' };
    case 'minutes':
      // Plain spaces, so that Find and the filters match what people type.
      return { value: formatDuration(value as number, 'en').replace(/\s/g, ' '), align: 'right' };
    default:
      return value === NO_ITEMS
        ? { value }
        : { value: value as number, format: field.unit === 'HUF' ? '#,##0' : undefined };
  }
}

/** The text format keeps "=1+1" and "500" as they are, also when the cell is edited. */
function text(value: string): CellObject {
  return { value, type: String, format: '@', align: 'left', indent: 1 };
}
