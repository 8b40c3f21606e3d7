import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { readBytes } from './disk';

export async function readJson(file: string): Promise<unknown> {
  const text = legacyHookDecode(await readBytes(file));
  const lineAt = (position: number): number => text.slice(0, position).split('\n').length;
  const garbled = text.indexOf('\ufffd');
  if (garbled >= 0) {
    throw new Error(`${file} has unreadable letters on line ${lineAt(garbled)}. Save it as UTF-8.`);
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
