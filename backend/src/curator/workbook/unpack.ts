import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { fromBufferPromise } from 'yauzl';
import { limit } from './limits';
import { prepareSheet } from './sheetXml';

/** The XML parts of a workbook. Throws as soon as one is damaged or passes a limit. */
export async function unpack(bytes: Buffer): Promise<Record<string, Uint8Array>> {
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
