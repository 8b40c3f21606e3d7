import { SEED } from '@mennyi/dev/samples/arbitraries';
import { checkDraft } from '@mennyi/pricing';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { Book, TARIFFS_XML, withXml } from '../../../test/curator/book';
import { smallList } from '../../../test/curator/smallList';
import { readWorkbook } from './readWorkbook';
import { writeWorkbook } from './writeWorkbook';

const REFUSAL =
  /^prices\.xlsx (has \d+ faults?:(\n {2}Sheet "[^]+)+|is damaged.*|is too large.*)\.$/;

let clean: Buffer;

beforeAll(async () => {
  clean = await writeWorkbook(smallList);
});

const read = (bytes: Buffer) => readWorkbook('prices.xlsx', bytes);

const withRows = (rows: string): Buffer =>
  withXml(clean, TARIFFS_XML, xml => xml.replace('</sheetData>', `${rows}$&`));

async function expectListOrRefusal(bytes: Buffer): Promise<void> {
  await read(bytes).then(
    list => expect(checkDraft(list).ok).toBe(true),
    ({ message }: Error) => {
      expect(message).toMatch(REFUSAL);
      expect(message).not.toMatch(/undefined|NaN|\[object/);
    },
  );
}

describe('a bad workbook', () => {
  it.each([
    ['nothing', Buffer.alloc(0)],
    ['a CSV file', Buffer.from('Provider;Plan\n')],
    ['another kind of archive', Buffer.from(zipSync({ 'content.xml': new Uint8Array(9) }))],
  ])('is refused when it is %s', async (_, bytes) => {
    await expect(read(bytes)).rejects.toThrow('is damaged, or is not an .xlsx workbook');
  });

  it('is refused when it unpacks to something huge, also if its headers deny it', async () => {
    const bomb = withXml(clean, TARIFFS_XML, xml => xml.padEnd(65_000_000));
    await expect(read(bomb)).rejects.toThrow('more than 64,000,000 bytes once unpacked');

    const size = Buffer.alloc(4);
    size.writeUInt32LE(65_000_000);
    for (let at = bomb.indexOf(size); at >= 0; at = bomb.indexOf(size)) {
      bomb.writeUInt32LE(1_000, at);
    }
    await expect(read(bomb)).rejects.toThrow('is damaged');
  });

  it.each([
    '<row><c r="XFD1048576"><v>1</v></c></row>',
    "<row r='9'><c s='1' r = 'XFD9'><v>1</v></c></row>",
    '<row r="1e12"><c r="A9"><v>1</v></c></row>',
    '<row r="9"><c r="&#88;FD9"><v>1</v></c></row>',
  ])('is refused when a tiny sheet names a far cell: %s', async row => {
    await expect(read(withRows(row))).rejects.toThrow(/too large: .* (rows|columns) on a sheet/);
  });

  it.each([
    ['cells', () => '<row r="99999"><c r="GA99999"><v>1</v></c></row>'],
    ['rows', () => '<row> </row>'.repeat(100_000)],
    ['XML tags', () => '<a>'.repeat(6_000_000)],
    ['bytes in one text', () => `<c${' t="e"'.repeat(50_000)}`],
  ])('is refused when it has too many %s', async (what, rows) => {
    await expect(read(withRows(rows()))).rejects.toThrow(`000 ${what}`);
  });

  it('is refused when many cells share one long text', async () => {
    const rows = Array.from(
      { length: 999 },
      (_, n) => `<row r="${n + 9}"><c r="A${n + 9}" t="s"><v>0</v></c></row>`,
    );
    const bytes = withXml(withRows(rows.join('')), 'xl/sharedStrings.xml', xml =>
      xml.replace('Mennyi', 'long '.repeat(6_000)),
    );
    await expect(read(bytes)).rejects.toThrow('characters of text');
  });

  it('is refused when many sheets claim one part', async () => {
    const bytes = withXml(clean, 'xl/workbook.xml', xml => xml.replace(/<sheet .*?>/, '$&$&'));
    await expect(read(bytes)).rejects.toThrow('is damaged');
  });

  it('never gives other prices when a byte is damaged', async () => {
    const property = fc.asyncProperty(fc.noBias(fc.nat()), fc.nat(255), async (at, byte) => {
      const bytes = Buffer.from(clean);
      bytes[at % bytes.length] = byte;
      const outcome = await read(bytes).catch(({ message }: Error) => REFUSAL.test(message));
      expect([smallList, true]).toContainEqual(outcome);
    });
    await fc.assert(property, { seed: SEED, numRuns: 150 });
  });

  it('gives a valid list or a clear refusal when its XML is cut about', async () => {
    const edits = fc.tuple(fc.noBias(fc.nat()), fc.nat(40), fc.string({ maxLength: 3 }));
    const property = fc.asyncProperty(edits, ([place, length, filler]) =>
      expectListOrRefusal(
        withXml(clean, TARIFFS_XML, xml => {
          const at = place % xml.length;
          return xml.slice(0, at) + filler + xml.slice(at + length);
        }),
      ),
    );
    await fc.assert(property, { seed: SEED, numRuns: 100 });
  });

  it('gives a valid list or a clear refusal whatever is typed into its cells', async () => {
    const words = [
      '(none)',
      '__proto__',
      'length',
      '""',
      '"\\',
      'Provider',
      'yes',
      '1e400',
      '9 nap',
    ];
    const anyCell = fc.oneof(
      fc.constantFrom(null, ...words),
      fc.string(),
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      fc.boolean(),
      fc.date({ noInvalidDate: true }),
    );
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.nat(), anyCell), { minLength: 1 });
    const property = fc.asyncProperty(fc.noBias(edits), async all => {
      const book = await Book.open(clean);
      for (const [sheet, row, column, cell] of all) {
        const { data = [] } = book.sheets[sheet % book.sheets.length] ?? {};
        const cells = data[row % data.length] ?? [];
        cells[column % cells.length] = cell;
      }
      await expectListOrRefusal(await book.bytes());
    });
    await fc.assert(property, { seed: SEED, numRuns: 100 });
  });
});
