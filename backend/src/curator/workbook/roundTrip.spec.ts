import { aList, aPackage, aPlan, aProvider, aTariff, sampleList } from '@mennyi/dev/samples';
import { anyList, SEED } from '@mennyi/dev/samples/arbitraries';
import { checkDraft, type DraftList } from '@mennyi/pricing';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TARIFFS_XML } from '../../../test/curator/book';
import { smallList } from '../../../test/curator/smallList';
import { readWorkbook } from './readWorkbook';
import { writeWorkbook } from './writeWorkbook';

async function expectToSurvive(list: DraftList): Promise<void> {
  expect(await readWorkbook('prices.xlsx', await writeWorkbook(list))).toEqual(list);
}

const AWKWARD = [
  '=1+1',
  '500',
  '007',
  '1e3',
  'TRUE',
  '#REF!',
  "'a",
  '"a"',
  '"',
  '(none)',
  'a, b',
  'a;b',
  'A',
  'a',
  ' a ',
  'a\r\nb',
  'a\nb',
  'a\tb',
  '_x0041_',
  '<c r="A1"/>',
  '&amp;',
  '\\n',
  'a\ud800',
  'a\u0000',
  '\ufdd0',
  '\ufffd',
  'a\u0085',
  'a\u2028b',
  'constructor',
  'toString',
];

const anyText = fc
  .oneof(fc.constantFrom(...AWKWARD), fc.string(), fc.string({ unit: 'binary' }))
  .filter(text => text.trim() !== '');

/** Every kind of text field holds `a` or `b`, and names repeat wherever they may. */
function listOfTexts(a: string, b: string): DraftList {
  const tariff = (id: string, electric: boolean) =>
    aTariff({ id, electric, vehicleModel: a, vehicleCategory: id, packages: [aPackage({ id })] });
  const plans = [
    aPlan({ id: a, name: b, vehicleTariffs: [], zoneFeesHuf: { [b]: 1 } }),
    aPlan({
      id: b,
      name: b,
      eligibility: [a, b],
      vehicleTariffs: [tariff(a, true), tariff(b, false)],
    }),
  ];
  const zones = [a, b].map(id => ({ id, name: a, feeHuf: 0 }));
  return aList({
    eligibilityLabels: [{ id: a, en: b, hu: b }],
    providers: [
      aProvider({ id: a, name: a, zones, plans, note: { en: a, hu: b } }),
      aProvider({ id: b, name: a, zones, plans: [] }),
      aProvider({ zones, plans: [] }),
    ],
  });
}

describe('a list through the workbook', () => {
  it('keeps the sample', () => expectToSurvive(sampleList));

  it('keeps random lists that use every field', async () => {
    await fc.assert(
      fc.asyncProperty(anyList, list => expectToSurvive(list)),
      { seed: SEED, numRuns: 40 },
    );
  });

  it('keeps any text, also where names repeat', async () => {
    const lists = fc.tuple(anyText, anyText).map(texts => listOfTexts(...texts));
    const valid = lists.filter(list => checkDraft(list).ok);
    await fc.assert(
      fc.asyncProperty(valid, list => expectToSurvive(list)),
      { seed: SEED, numRuns: 120 },
    );
  });

  it('keeps a name that objects reserve', () =>
    expectToSurvive(aList({ providers: [aProvider({ name: '__proto__' })] })));

  it('tells empty and false from absent', () => {
    const vehicleTariffs = [aTariff({ vignettes: [], madeUp: false, includedKmPerDay: 0 })];
    const plans = [aPlan({ zoneFeesHuf: {}, isDefault: false, vehicleTariffs })];
    return expectToSurvive({
      currency: 'HUF',
      sample: false,
      vignettes: [],
      categoryLabels: [],
      providers: [aProvider({ plans })],
    });
  });

  it('writes no formula, and freezes the header and the names', async () => {
    const xml = strFromU8(unzipSync(await writeWorkbook(smallList))[TARIFFS_XML] as Uint8Array);
    expect(xml).not.toMatch(/<f[ >]/);
    expect(xml).toMatch(/<pane (?=[^>]*xSplit="3")(?=[^>]*ySplit="1")[^>]*state="frozen"/);
  });

  // To make it again: export smallList, type =17*1.9 over 32.3, and save it from LibreOffice Calc.
  it('is the same after LibreOffice has saved it, with a formula for a price', async () => {
    const bytes = readFileSync(path.join(__dirname, '../../../test/curator/libreoffice.xlsx'));
    expect(await readWorkbook('prices.xlsx', bytes)).toEqual(smallList);
  });
});
