import { formatNumber } from '@mennyi/pricing';

/** Something wrong in a file: where it is, and a sentence that says what to do. */
export interface Problem {
  place: string;
  message: string;
}

export const MAX_PROBLEMS_SHOWN = 1_000;

/** A file that can't be used, with everything that is wrong in it. */
export function refusal(file: string, problems: readonly Problem[]): Error {
  const lines = problems
    .slice(0, MAX_PROBLEMS_SHOWN)
    .map(({ place, message }) => `  ${place && `${place}: `}${message}`);
  const count = counted(lines.length, 'fault');
  if (problems.length > lines.length) {
    lines.push('  There are more. Fix these, then check again.');
  }
  return new Error([`${file} has ${count}:`, ...lines].join('\n'));
}

/** "1 fault" or "2,000 tariffs". */
export function counted(count: number, noun: string): string {
  return `${formatNumber(count, 'en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Quotes what somebody typed, briefly and on one line. */
export function cite(text: string): string {
  return `"${text.slice(0, 60).replaceAll('\n', ' ')}${text.length > 60 ? '…' : ''}"`;
}
