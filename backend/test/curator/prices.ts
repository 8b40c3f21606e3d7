import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

const ROOT = path.join(__dirname, '../../..');

export interface Outcome {
  status: number;
  stdout: string;
  stderr: string;
}

export interface Setting {
  databaseUrl?: string;
  /** Called when the tool asks. Without it, the input stays open and silent. */
  answer?: () => string | Promise<string>;
}

/** A curator's scratch folder, in which the real `npm run -s prices` is typed. */
export class Desk {
  private readonly folder = mkdtempSync(path.join(tmpdir(), 'mennyi-'));

  path(file: string): string {
    return path.join(this.folder, file);
  }

  /** Anything but bytes is saved as JSON. Returns the name. */
  save(file: string, content: unknown): string {
    writeFileSync(this.path(file), Buffer.isBuffer(content) ? content : JSON.stringify(content));
    return file;
  }

  async prices(args: string, { databaseUrl = '', answer }: Setting = {}): Promise<Outcome> {
    const child = spawn(
      'npm',
      ['--prefix', ROOT, 'run', '-s', 'prices', '--', ...args.split(' ')],
      {
        cwd: this.folder,
        // Set even when empty, so that a developer's own .env is never used.
        env: { ...process.env, DATABASE_URL: databaseUrl },
      },
    );
    let stdout = '';
    child.stdout.setEncoding('utf8').on('data', (chunk: string) => {
      stdout += chunk;
      if (answer && stdout.endsWith('yes or no: ')) {
        void Promise.resolve(answer()).then(reply => child.stdin.end(reply));
      }
    });
    const [stderr] = await Promise.all([text(child.stderr), once(child, 'close')]);
    return { status: child.exitCode ?? -1, stdout, stderr };
  }

  clear(): void {
    rmSync(this.folder, { recursive: true });
  }
}
