import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { counted } from '../refusal';
import { readBytes } from './disk';

/** Megabytes of empty objects would take gigabytes once parsed. */
const MAX_ENTRIES = 1_000_000;

export async function readJson(file: string): Promise<unknown> {
  const text = legacyHookDecode(await readBytes(file));
  const lineAt = (position: number): number => text.slice(0, position).split('\n').length;
  const garbled = text.indexOf('\ufffd');
  if (garbled >= 0) {
    throw new Error(`${file} has unreadable letters on line ${lineAt(garbled)}. Save it as UTF-8.`);
  }
  if (text.split(/[[{]/, MAX_ENTRIES + 2).length > MAX_ENTRIES + 1) {
    throw new Error(
      `${file} has too many entries. A file can have ${counted(MAX_ENTRIES, 'object')} and arrays.`,
    );
  }
  try {
    return JSON.parse(text) as unknown;
  } catch (error) {
    const reason = (error as Error).message
      .replace(/\s+/g, ' ')
      .replace(/(?:in JSON )?at position (\d+).*/, (_, at) => `on line ${lineAt(Number(at))}`);
    throw new Error(`${file} is not valid JSON: ${reason}.`);
  }
}
