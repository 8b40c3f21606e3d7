import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

const HERMES = require.resolve(
  `hermes-engine-cli/${BINARIES[process.platform] ?? 'linux64-bin/hermes'}`,
);

/** Calls the `main` that a TypeScript file exports in the Hermes VM. Data travels as JSON. */
export async function runInHermes<Main extends (input: never) => unknown>(
  entry: string,
  input: Parameters<Main>[0],
): Promise<ReturnType<Main>> {
  const argument = `JSON.parse(${JSON.stringify(JSON.stringify(input))})`;
  const script = `${await bundle(entry)}\nprint(JSON.stringify(entry.main(${argument})));`;
  const folder = await mkdtemp(path.join(tmpdir(), 'mennyi-hermes-'));
  try {
    const file = path.join(folder, 'script.js');
    await writeFile(file, script);
    const { stdout } = await promisify(execFile)(HERMES, ['-O', '-w', file], {
      maxBuffer: Infinity,
    });
    return JSON.parse(stdout) as ReturnType<Main>;
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function bundle(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    globalName: 'entry',
    target: 'es2020',
  });
  const lowered = await transformAsync(outputFiles.map(file => file.text).join(''), {
    filename: 'bundle.js',
    configFile: false,
    compact: true,
    presets: [[require.resolve('@react-native/babel-preset'), { enableBabelRuntime: false }]],
  });
  return lowered?.code ?? '';
}
