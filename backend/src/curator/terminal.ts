import Table from 'cli-table3';
import { createInterface } from 'node:readline';

/** A script that keeps its input open and never answers must not wait for ever. */
const PIPED_ANSWER_MS = 5_000;

/** cli-table3 takes quadratic time, so a long table continues under a new heading. */
const ROWS_PER_TABLE = 100;

export function say(text: string): void {
  process.stdout.write(`${printable(text)}\n`);
}

export function warn(text: string): void {
  process.stderr.write(`${printable(text)}\n`);
}

/** Names come from files, and must not be able to steer the terminal. */
function printable(text: string): string {
  return text.replace(/(?!\n)\p{Cc}/gu, ' ');
}

/** `columns` maps each heading to its alignment. */
export function table(columns: Record<string, 'left' | 'right'>, rows: string[][]): string {
  const grid = new Table({
    head: Object.keys(columns),
    colAligns: Object.values(columns),
    style: { head: [], border: [], compact: true },
  });
  grid.push(...rows.slice(0, ROWS_PER_TABLE).map(row => row.map(printable)));
  const rest = rows.slice(ROWS_PER_TABLE);
  return grid.toString() + (rest.length > 0 ? `\n${table(columns, rest)}` : '');
}

export function confirm(question: string): Promise<boolean> {
  const { stdin: input, stdout: output } = process;
  const signal = input.isTTY ? undefined : AbortSignal.timeout(PIPED_ANSWER_MS);
  const lines = createInterface({ input, output, signal, prompt: `${question} Type yes or no: ` });
  return new Promise<boolean>(resolve => {
    lines.once('line', answer => resolve(/^(y|yes|i|igen)$/i.test(answer.trim())));
    lines.once('close', () => resolve(false));
    lines.prompt();
  }).finally(() => {
    lines.close();
    input.destroy();
    say('');
  });
}
