import type { z } from 'zod';
import { fieldAt, type Path } from '../fields/path';

/** Something wrong with a list: where it is, and a sentence that says what to do. */
export interface Fault {
  path: Path;
  message: string;
}

/** More than anyone fixes in one sitting. */
export const MAX_FAULTS = 500;

const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  boolean: 'yes or no (true or false in JSON)',
  array: 'a list',
  object: 'a group of named fields',
  record: 'a group of named fields',
};

const FORMAT_NAMES: Record<string, string> = {
  date: 'a date such as 2027-01-31',
  datetime: 'a date and time such as 2027-01-31T09:00:00Z',
};

export function wrongValue(path: Path, value: unknown, issue: z.core.$ZodIssue): Fault {
  const label = fieldAt(path)?.label.en;
  const subject = typeof path[path.length - 1] === 'number' ? `An entry of ${label}` : label;
  const found = value === undefined || value === null ? 'missing' : quote(value);
  return { path, message: `${subject} is ${found}. It ${demandOf(issue)}.` };
}

export function unknownField(parent: Path, key: string, known: string[]): Fault {
  return {
    path: [...parent, key],
    message: `Unknown field ${quote(key)}. Remove it, or spell it as one of: ${known.join(', ')}.`,
  };
}

export function quote(value: unknown): string {
  if (typeof value === 'object') {
    return Array.isArray(value) ? `a list of ${value.length}` : 'a group of fields';
  }
  const text = typeof value === 'number' ? String(value) : JSON.stringify(value);
  return text.length > 60 ? `${text.slice(0, 60)}…"` : text;
}

function demandOf(issue: z.core.$ZodIssue): string {
  if (issue.message.startsWith('must')) {
    return issue.message;
  }
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `must be ${issue.values.map(String).join(' or ')}`;
    case 'invalid_format':
      return `must be ${FORMAT_NAMES[issue.format] ?? 'more than spaces'}`;
    case 'too_big':
      return `must have at most ${issue.maximum} characters`;
    default:
      return `is refused: ${issue.message}`;
  }
}
