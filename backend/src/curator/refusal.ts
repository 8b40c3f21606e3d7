import { formatNumber } from '@mennyi/pricing';

/** Something wrong in a file: where it is, and a sentence that says what to do. */
export interface Problem {
  place: string;
  message: string;
}

const MAX_PROBLEMS_SHOWN = 1_000;

/** A file that can't be used, with everything that is wrong in it. */
export function refusal(file: string, problems: readonly Problem[]): Error {
  const lines = problems
    .slice(0, MAX_PROBLEMS_SHOWN)
    .map(({ place, message }) => `  ${place && `${place}: `}${message}`);
  if (problems.length > lines.length) {
    lines.push(`  … and ${formatNumber(problems.length - lines.length, 'en')} more.`);
  }
  return new Error([`${file} has ${counted(problems.length, 'fault')}:`, ...lines].join('\n'));
}

/** "1 fault" or "2,000 tariffs". */
export function counted(count: number, noun: string): string {
  return `${formatNumber(count, 'en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function megabytes(bytes: number): string {
  return `${Math.ceil(bytes / 10_000) / 100} MB`;
}
