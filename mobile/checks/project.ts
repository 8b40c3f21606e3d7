import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export const ANDROID_MAIN = 'android/app/src/main';
export const XCODE_PROJECT = 'ios/Mennyi.xcodeproj/project.pbxproj';

export const run = promisify(execFile);

export function inMobile(...segments: string[]): string {
  return path.resolve(__dirname, '..', ...segments);
}

export function read(...segments: string[]): string {
  return readFileSync(inMobile(...segments), 'utf8');
}

/** The first group of every match. Finding none is an error, so that no check passes emptily. */
export function captures(text: string, pattern: RegExp): string[] {
  const found = [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
  if (found.length === 0) {
    throw new Error(`Nothing matches ${String(pattern)}`);
  }
  return found;
}

/** A folder outside the repository that is removed after the calling suite. */
export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'mennyi-phone-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

export async function reactNative(args: string[], env: NodeJS.ProcessEnv = {}): Promise<string> {
  const cli = inMobile('../node_modules/react-native/cli.js');
  const { stdout } = await run(process.execPath, [cli, ...args], {
    cwd: inMobile(),
    env: { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined, ...env },
  });
  return stdout;
}

export interface Manifest {
  'uses-permission'?: { name: string; node?: string }[];
  application?: Record<string, unknown>;
}

export function readManifest(folder: string): Manifest {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    transformTagName: tag => tag.replace('uses-permission-sdk-23', 'uses-permission'),
    isArray: tag => tag === 'uses-permission',
  });
  return (parser.parse(read(folder, 'AndroidManifest.xml')) as { manifest: Manifest }).manifest;
}

export function readInfoPlist(): plist.PlistObject {
  return plist.parse(read('ios/Mennyi/Info.plist')) as plist.PlistObject;
}
