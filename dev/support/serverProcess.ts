import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { until } from './server';

export const BACKEND_DIR = path.join(__dirname, '../../backend');

export function buildBackend(): void {
  execFileSync(process.execPath, [path.join(BACKEND_DIR, 'build.mjs')]);
}

/** A Node program that prints the address where it listens. */
export class ServerProcess {
  /** Standard output and standard error so far. */
  output = '';
  readonly exitCode: Promise<number | null>;
  private readonly child;

  constructor(args: string[], env: Record<string, string | undefined> = {}) {
    this.child = spawn(process.execPath, args, { env: { ...process.env, ...env } });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }
    this.exitCode = once(this.child, 'close').then(() => this.child.exitCode);
  }

  /** The first address that it prints. */
  async url(): Promise<string> {
    const printed = (): string | undefined => /http:\/\/\S+/.exec(this.output)?.[0];
    await until('the server listens', () => Boolean(printed()) || this.child.exitCode !== null);
    const url = printed();
    if (!url) {
      throw new Error(`The server ended before it listened:\n${this.output}`);
    }
    return url;
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }
}
