import { zipSync } from 'fflate';
import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import readXlsx from 'read-excel-file/universal';
import { fromBufferPromise } from 'yauzl';
import { limit, TooLarge } from './limits';
import type { Cell } from './readCell';
import { prepareSheet } from './sheetXml';

export interface Grid {
  sheet: string;
  data: (Cell | null)[][];
}

export async function openWorkbook(file: string, bytes: Buffer): Promise<Grid[]> {
  try {
    // The library gets only what was unpacked and measured here, never the file itself.
    const measured = zipSync(await unpack(bytes), { level: 0 });
    return trimmed(await readXlsx(measured, { trim: false }));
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
  limit('parts', zip.entryCount);
  const parts: Record<string, Buffer> = {};
  const total = { bytes: 0, tags: 0, cells: 0 };
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) {
      continue;
    }
    // yauzl stops at the first byte past the size that an entry declares, so this can't be a lie.
    limit('bytes once unpacked', (total.bytes += entry.uncompressedSize));
    const part = await buffer(await zip.openReadStreamPromise(entry));
    assert.equal(crc32(part), entry.crc32);
    const xml = part.toString();
    limit('XML tags', (total.tags += countTags(xml)));
    const sheet = xml.includes('sheetData') ? prepareSheet(xml) : undefined;
    limit('cells, counting the empty ones between', (total.cells += sheet?.cells ?? 0));
    parts[entry.fileName] = sheet ? Buffer.from(sheet.xml) : part;
  }
  // A part that several sheets claim would be read again for each.
  assertUnique(parts['xl/workbook.xml'], /:id=["'][^"']*/g);
  assertUnique(parts['xl/_rels/workbook.xml.rels'], /Target=["'][^"']*/g);
  return parts;
}

function countTags(xml: string): number {
  let tags = 0;
  for (let at = 0; at < xml.length; tags++) {
    const next = xml.indexOf('>', at) + 1 || xml.length;
    limit('bytes in one text', next - at);
    at = next;
  }
  return tags;
}

function assertUnique(part: Buffer | undefined, reference: RegExp): void {
  const references = String(part).match(reference) ?? [];
  assert.equal(new Set(references).size, references.length);
}

/** A workbook stores a text once however many cells hold it, so only now can text be measured. */
function trimmed(grids: Grid[]): Grid[] {
  let characters = 0;
  const trim = (cell: Cell | null): Cell | null => {
    if (typeof cell !== 'string') {
      return cell;
    }
    limit('characters of text', (characters += cell.length));
    return cell.trim() || null;
  };
  return grids.map(({ sheet, data }) => ({
    sheet: sheet.trim(),
    data: data.map(row => row.map(trim)),
  }));
}
