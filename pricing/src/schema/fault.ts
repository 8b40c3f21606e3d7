import type { z } from 'zod';
import { fieldAt, type Path } from '../fields/path';
import { isNest } from '../fields/field';

/** Something wrong with a list: where it is, and a sentence that says what to do. */
export interface Fault {
  path: Path;
  message: string;
}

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

export function faultsOfIssue(issue: z.core.$ZodIssue): Fault[] {
  const path = issue.path as Path;
  const entry = fieldAt(path);
  if (issue.code === 'unrecognized_keys') {
    const known = entry && isNest(entry) ? Object.keys(entry.fields).join(', ') : '';
    return issue.keys.map(key => ({
      path: [...path, key],
      message: `Unknown field ${quote(key)}. Remove it, or spell it as one of: ${known}.`,
    }));
  }
  const found = issue.input === undefined || issue.input === null ? 'missing' : quote(issue.input);
  return [{ path, message: `${entry?.label.en ?? 'This'} is ${found}. It ${demandOf(issue)}.` }];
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
      return `must have at most ${issue.maximum} ${issue.origin === 'string' ? 'characters' : 'entries'}`;
    default:
      return `is refused: ${issue.message}`;
  }
}
