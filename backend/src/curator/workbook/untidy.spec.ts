import { Book, TARIFFS_XML, withMerged, withXml, type Cells } from '../../../test/curator/book';
import { smallList } from '../../../test/curator/smallList';
import type { Grid } from './openWorkbook';
import { readWorkbook } from './readWorkbook';
import { writeWorkbook } from './writeWorkbook';

const PLUS = { Plan: 'Plus' };

describe('a workbook as people save it gives the clean result', () => {
  it.each<[string, Cells, string, Cells[string][]]>([
    ['Plans', PLUS, 'Monthly fee', ['1 690 Ft', '1\u00a0690', '1690,-', 'HUF 1690', '1.690,00 ft']],
    [
      'Tariffs',
      {},
      'Per minute',
      ['32,3', ' 32.3 ', '32,3 Ft/perc', '32.30 HUF / min', 32.300000000000004],
    ],
    ['Tariffs', {}, 'Per km', ['80 Ft/km']],
    ['Packages', {}, 'Included distance', ['200 km', '200KM']],
    ['Packages', {}, 'Package length', [1440, '1 440 perc', '24h', '1 nap', '23,5 óra 30 min']],
    ['Vignettes', {}, 'Valid for', ['10 nap', '10 days']],
    ['Providers', {}, 'In service', ['igen', 'IGEN', 'Yes', true, 1]],
    ['Tariffs', {}, 'Electric', ['nem', 'No ', false, 'HAMIS']],
    ['Packages', {}, 'Package kind', ['DAILY', 'napi']],
    [
      'Providers',
      {},
      'Date of the figures',
      [new Date('2027-01-31'), '2027.01.31.', '2027. 1. 31'],
    ],
    ['Plans', PLUS, 'Requirements', ['STUDENT', 'Diák', ' student, ']],
    ['Tariffs', PLUS, 'Category', ['VAN', 'furgon']],
    ['Tariffs', {}, 'Category', ['Small']],
    ['Tariffs', PLUS, 'Vehicle', [500, '500 ']],
    ['Packages', {}, 'Vehicle', ['CITY CAR', null]],
    ['Packages', {}, 'Tariff id', [null]],
    ['General', {}, 'Currency', ['huf', 'Ft']],
  ])('%s %j, %s: %j', async (sheet, where, header, forms) => {
    const book = await Book.of(smallList);
    for (const form of forms) {
      expect(await book.set(sheet, where, { [header]: form }).read()).toEqual(smallList);
    }
  });

  const withHeader =
    (change: (text: string) => string) =>
    ([header = [], ...rows]: Grid['data']) => [header.map(cell => change(String(cell))), ...rows];

  it.each<[string, (rows: Grid['data']) => Grid['data']]>([
    ['moved columns', rows => rows.map(row => [...row].reverse())],
    ['empty columns', rows => rows.map(row => row.flatMap(cell => [null, cell]))],
    ['an unknown column without data', ([header = [], ...rows]) => [[...header, 'To do'], ...rows]],
    ['empty rows', rows => rows.flatMap(row => [[], row, [' ', null]])],
    [
      'a title above the header',
      rows => [['Prices', new Date('2027-01-31')], ['Provider'], [], ...rows],
    ],
    ['headers in capitals', withHeader(text => text.toUpperCase())],
    ['headers without units', withHeader(text => text.replace(/\n.*/, ''))],
    ['headers with Ft', withHeader(text => text.replace('\n(HUF', ' (Ft'))],
  ])('%s', async (_, change) => {
    const book = await Book.of(smallList);
    book.sheets = book.sheets.map(({ sheet, data }) => ({ sheet, data: change(data) }));
    expect(await book.read()).toEqual(smallList);
  });

  it("sheets in another order and letter case, beside one of the curator's own", async () => {
    const book = await Book.of(smallList);
    book.sheets = book.sheets.reverse().map(grid => ({ ...grid, sheet: grid.sheet.toUpperCase() }));
    book.sheets.unshift({
      sheet: 'Notes',
      data: [
        ['Provider', 'Plan'],
        ['ask', 'them'],
      ],
    });
    expect(await book.read()).toEqual(smallList);
  });

  it('a title in merged cells', async () => {
    const book = await Book.of(smallList);
    book.rows('Tariffs').unshift(['Prices']);
    const bytes = withMerged(await book.bytes(), 'A1:F1');
    expect(await readWorkbook('prices.xlsx', bytes)).toEqual(smallList);
  });

  it('formatting that reaches the last cell of a sheet', async () => {
    const bytes = withXml(await writeWorkbook(smallList), TARIFFS_XML, xml =>
      xml.replace('</sheetData>', '<row r="1048576" ht="12"><c r="XFD1048576" s="1"/></row>$&'),
    );
    expect(await readWorkbook('prices.xlsx', bytes)).toEqual(smallList);
  });
});
