import { zipSync } from 'fflate';
import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import readXlsx from 'read-excel-file/universal';
import { fromBufferPromise } from 'yauzl';
import { counted, megabytes } from '../refusal';
import type { Cell } from './readCell';
import { prepareSheet, TooLarge } from './sheetXml';

const MAX_UNPACKED_BYTES = 64_000_000;
const MAX_CELLS = 3_000_000;
const MAX_PARTS = 1_000;

export interface Grid {
  sheet: string;
  data: (Cell | null)[][];
}

export async function openWorkbook(file: string, bytes: Buffer): Promise<Grid[]> {
  try {
    // The library gets only what was unpacked and measured here, never the file itself.
    return await readXlsx(zipSync(await unpack(bytes), { level: 0 }));
  } catch (error) {
    throw new Error(
      error instanceof TooLarge
        ? `${file} is too large: ${error.message}. Remove what the price list does not need.`
        : `${file} is damaged, or is not an .xlsx workbook. Save it as "Excel Workbook (.xlsx)", without a password.`,
    );
  }
}

async function unpack(bytes: Buffer): Promise<Record<string, Uint8Array>> {
  const zip = await fromBufferPromise(bytes);
  limit(zip.entryCount, MAX_PARTS, `it has more than ${counted(MAX_PARTS, 'part')}`);
  const parts: Record<string, Buffer> = {};
  let unpackedBytes = 0;
  let cells = 0;
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) {
      continue;
    }
    // yauzl stops at the first byte past the size that an entry declares, so this can't be a lie.
    unpackedBytes += entry.uncompressedSize;
    limit(
      unpackedBytes,
      MAX_UNPACKED_BYTES,
      `it unpacks to more than ${megabytes(MAX_UNPACKED_BYTES)}`,
    );
    let part = await buffer(await zip.openReadStreamPromise(entry));
    assert.equal(crc32(part), entry.crc32);
    if (/[<:]sheetData[\s/>]/.test(part.toString('latin1'))) {
      const sheet = prepareSheet(part.toString());
      cells += sheet.cells;
      limit(cells, MAX_CELLS, `its sheets span more than ${counted(MAX_CELLS, 'cell')}`);
      part = Buffer.from(sheet.xml);
    }
    parts[entry.fileName] = part;
  }
  // A part that several sheets claim would be read again for each.
  assertUnique(parts['xl/workbook.xml'], /:id=["'][^"']*/g);
  assertUnique(parts['xl/_rels/workbook.xml.rels'], /Target=["'][^"']*/g);
  return parts;
}

function assertUnique(part: Buffer | undefined, reference: RegExp): void {
  const references = String(part).match(reference) ?? [];
  assert.equal(new Set(references).size, references.length);
}

function limit(amount: number, most: number, excess: string): void {
  if (amount > most) {
    throw new TooLarge(excess);
  }
}
