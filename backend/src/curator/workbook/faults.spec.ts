import { Book, TARIFFS_XML, withMerged, withXml, type Cells } from '../../../test/curator/book';
import { smallList } from '../../../test/curator/smallList';
import { readWorkbook } from './readWorkbook';
import { writeWorkbook } from './writeWorkbook';

let book: Book;

beforeEach(async () => {
  book = await Book.of(smallList);
});

async function expectFaults(...patterns: RegExp[]): Promise<void> {
  expect(await book.faults()).toEqual(patterns.map((one): unknown => expect.stringMatching(one)));
}

describe("a workbook's faults", () => {
  it('are listed at once, each with its sheet, row, column and remedy', async () => {
    book
      .set('Tariffs', { Vehicle: '500' }, { 'Per km': null })
      .set('Tariffs', {}, { Electric: 'maybe' })
      .set('Plans', { Plan: 'Plus' }, { 'Monthly fee': '1.690' });
    book.rows('Plans').unshift(['Our plans'], []);
    await expectFaults(
      /^Sheet "Tariffs", row 2, column "Electric" \(cell E2\): "maybe" .* Type yes or no\.$/,
      /^Sheet "Tariffs", row 4, column "Per km" \(cell I4\): Per km is missing\. It must be a number/,
      /^Sheet "Plans", row 5, column "Monthly fee" \(cell C5\): "1\.690" is ambiguous/,
    );
  });

  it.each<[string, Cells, RegExp]>([
    ['Tariffs', { 'Per minute': -5 }, /G2.* from 0 to/],
    ['Tariffs', { 'Per minute': 32.333 }, /G2.* two decimals/],
    ['Tariffs', { 'Per minute': '80 Ft/km' }, /G2.* in HUF\/min/],
    ['Tariffs', { 'Per parked minute': '-' }, /H2.* Type a number/],
    ['Tariffs', { 'Per parked minute': new Date('2027-03-05') }, /H2.* took this for a date/],
    ['Tariffs', { 'Maximum rental length': '2 weeks' }, /M2.* Type a number/],
    ['Tariffs', { 'Per km': '80\nor so' }, /I2.* "80 or so" cannot be read/],
    ['Tariffs', { Category: null }, /D2.* missing/],
    ['Tariffs', { 'Invented figures': 'yes' }, /"Invented figures".* only a sample/],
    ['Packages', { 'Package price': '40 EUR' }, /F2.* in HUF/],
    ['Packages', { 'Package price': '15,000 Ft' }, /F2.* ambiguous/],
    ['Packages', { 'Package kind': 'weekly' }, /D2.* hourly or daily or multi-day/],
    ['Plans', { 'Fee to the airport': 900 }, /"Fee from the airport".* missing/],
    ['Plan zone fees', { 'Zone fee': null }, /"Plan zone fees".*D2.* missing/],
    [
      'Plan zone fees',
      { Zone: 'Vác', 'Zone id': null },
      /C2.* "Zones" has no row for "Alpha", "Vác"/,
    ],
    ['Providers', { 'Date of the figures': '01/02/2027' }, /F2.* such as 2027-01-31/],
    ['Providers', { 'Date of the figures': '2027.02.31.' }, /F2.* such as 2027-01-31/],
    ['General', { 'Taxi per km': null }, /"General".*D2.* missing/],
    ['Category names', { Key: null }, /"Category names".*A2.* missing/],
  ])('%s with %j', async (sheet, cells, fault) => {
    book.set(sheet, {}, cells);
    await expectFaults(fault);
  });

  it.each([
    ['Per parkd minute', /cell H1.* Unknown column "Per parkd minute".* Per parked minute/],
    ['Per parked minute (EUR)', /cell H1.* Unknown column/],
    ['Per minute', /cell H1.* twice/],
    [null, /cell H2.* no header/],
  ])('data under the header %j is not dropped', async (header, fault) => {
    book.rows('Tariffs')[0]?.splice(book.column('Tariffs', 'Per parked minute'), 1, header);
    await expectFaults(fault);
  });

  it('a missing column is one fault, not one for each row', async () => {
    const at = book.column('Tariffs', 'Per km');
    book.rows('Tariffs').forEach(row => row.splice(at, 1));
    await expectFaults(/^Sheet "Tariffs": The column "Per km \(HUF\/km\)" is missing/);
  });

  it('a missing sheet is not taken for an empty one', async () => {
    book.sheets = book.sheets.filter(({ sheet }) => sheet !== 'Packages');
    await expectFaults(/^Sheet "Packages": The sheet is missing/);
  });

  it('rows that were sorted above the header are not taken for a title', async () => {
    book.rows('Packages').reverse();
    book.rows('Vignettes').reverse();
    await expectFaults(/"Packages", row 1: .* above the header/, /"Vignettes", row 1: .* above/);
  });

  it('a second fee for one zone, or a second general row, is not dropped', async () => {
    book.add('Plan zone fees', { 'Zone fee': 1 }, {}).add('General', {}, {});
    await expectFaults(/row 3: This repeats row 2/, /"General", row 3: .* one row/);
  });

  it.each([
    ['H2:H3', 'H2'],
    ['G3:H3', 'G3'],
  ])(
    'a price merged over %s is not taken for one price and an empty cell',
    async (range, first) => {
      const bytes = withMerged(await writeWorkbook(smallList), range);
      await expect(readWorkbook('prices.xlsx', bytes)).rejects.toThrow(
        `${first}): This cell is merged`,
      );
    },
  );

  it.each([
    '<c r="H2" t="e"><f>1/0</f><v>#DIV/0!</v></c>',
    '<c r="H2" s="1" t="e"><v>#N/A</v></c>',
    '<c r="H2"><f>G2/2</f></c>',
  ])('a failed formula is not taken for an empty cell: %s', async cell => {
    const bytes = withXml(await writeWorkbook(smallList), TARIFFS_XML, xml =>
      xml.replace(/<c r="H2".*?<\/c>/, cell),
    );
    await expect(readWorkbook('prices.xlsx', bytes)).rejects.toThrow(/cell H2\): The formula/);
  });
});
