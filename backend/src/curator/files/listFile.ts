import { checkDraft, formatPath, type DraftList } from '@mennyi/pricing';
import path from 'node:path';
import { refusal } from '../refusal';
import { readBytes, writeBytes } from './disk';
import { readJson } from './json';

// The workbook code is loaded on demand, so that commands on JSON start fast.

/** A valid list, or an error that names every fault. */
export async function readList(file: string): Promise<DraftList> {
  if (isWorkbook(file)) {
    const { readWorkbook } = await import('../workbook/readWorkbook');
    return readWorkbook(file, await readBytes(file));
  }
  const checked = checkDraft(await readJson(file));
  if (!checked.ok) {
    throw refusal(
      file,
      checked.faults.map(fault => ({ place: formatPath(fault.path), message: fault.message })),
    );
  }
  return checked.list;
}

export async function writeList(file: string, list: DraftList, replace: boolean): Promise<void> {
  const bytes = isWorkbook(file)
    ? await (await import('../workbook/writeWorkbook')).writeWorkbook(list)
    : Buffer.from(`${JSON.stringify(list, null, 2)}\n`);
  await writeBytes(file, bytes, replace);
}

function isWorkbook(file: string): boolean {
  const ending = path.extname(file).toLowerCase();
  if (ending !== '.xlsx' && ending !== '.json') {
    throw new Error(`${file} is not named as a price list. Use an .xlsx workbook or a .json file.`);
  }
  return ending === '.xlsx';
}
