import type { FileContent, Row, Sheet } from 'write-excel-file/universal-single-thread';
import { TAB_ORDER } from './sheets';

const TEXT_WIDTH = 100;
export const LINE_HEIGHT = 15;

const TOPICS: Record<string, [string, string][]> = {
  'How to': [
    [
      'Change a price',
      'Find its row on Tariffs or Packages, type over the old price, and save as .xlsx. The arrows in the header filter the rows.',
    ],
    [
      'Publish',
      'Run: npm run -s prices -- publish FILE\nIt checks the file, shows what will change, and asks before anything goes live.',
    ],
    [
      'Add a row',
      'Type it below the others, or copy a similar row and empty its grey id cells. Spell the provider, plan and vehicle as on their own sheets.',
    ],
    [
      'Rename',
      'Change the name on its own sheet and keep the grey ids. The other sheets follow it by those.',
    ],
    [
      'Remove',
      "Delete the row, and the rows that belong to it: a vehicle's packages, for example.",
    ],
  ],
  'What to type': [
    [
      'Headers',
      'Dark columns must be filled in: an empty price is an error, so type 0 for free. Light columns may stay empty. Ids are made for you.',
    ],
    [
      'Numbers',
      '1690, 1 690 Ft, 32,3 and 32.3 all work, and so do formulas. Avoid 1.690, which can be read in two ways.',
    ],
    ['Lengths of time', '90 min, 3 h, 2 days or 2 nap. A number alone means minutes.'],
    [
      'Empty cells',
      'Per parked minute: the same as Per minute. A limit: none. Airport fees of a plan: those of its provider. Notes: fill in both languages or neither.',
    ],
    [
      'Your own notes',
      'Keep them on a sheet of your own, which is ignored. Moving columns and leaving empty rows is fine.',
    ],
  ],
  Sheets: TAB_ORDER.map(({ name, about }) => [name, about]),
};

export function helpSheet(): Sheet<FileContent> {
  const data: Row[] = [
    [{ value: 'Mennyi price list', fontSize: 18, fontWeight: 'bold', height: 30 }],
  ];
  for (const [topic, entries] of Object.entries(TOPICS)) {
    const rule = { bottomBorderStyle: 'thin', height: 32 } as const;
    data.push([{ value: topic, fontSize: 13, fontWeight: 'bold', ...rule }, rule]);
    for (const [term, text] of entries) {
      const height = Math.ceil(text.length / TEXT_WIDTH) * LINE_HEIGHT + 5;
      data.push([
        { value: term, fontWeight: 'bold', alignVertical: 'center', height },
        { value: text, wrap: true, alignVertical: 'center' },
      ]);
    }
  }
  const columns = [{ width: 22 }, { width: TEXT_WIDTH }];
  return { sheet: 'Help', data, columns, showGridLines: false, orientation: 'landscape' };
}
