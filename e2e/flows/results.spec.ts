import { sampleList } from '@mennyi/dev/samples';
import { listOf } from '../support/lists';
import { start } from '../support/world';

const ALL_ROWS = [
  'Cheapest: Hatch, Alfa, 2,800 HUF, 104 HUF below the next price',
  'Škoda, Beta, 2,904 HUF, +104 HUF',
  'Cargo, Beta, 4,000 HUF, +1,200 HUF',
];

test('filters by provider, category and car, and no filter survives its reset', async () => {
  const { phone } = await start(listOf());
  await phone.calculate(20, 10);
  await phone.tap('Beta', 'checkbox');
  await phone.expectRows('Cheapest shown: Škoda', 'Cargo');
  await phone.tap('Van', 'checkbox');
  await phone.expectRows('Cheapest shown: Cargo');
  await phone.tap('All', 'checkbox');
  await phone.expectRows(...ALL_ROWS);

  await phone.tap('Cars');
  await phone.type('Search cars', 'SKODA');
  await phone.tap(/^Škoda/, 'checkbox');
  expect(await phone.control(/^Cargo/, 'checkbox').count()).toBe(0);
  await phone.finishSheet('Done');
  await phone.expectRows('Cheapest shown: Škoda');

  await phone.tap('Alfa', 'checkbox');
  await phone.expectText('No vehicle matches your providers and plans');
  await phone.tap('Clear filters');
  await phone.expectRows(...ALL_ROWS);
});

test('puts cars that cannot be had last, with the reason', async () => {
  const { phone } = await start(listOf());
  await phone.tap('Detailed', 'radio');
  await phone.tap(/^End zone/);
  await phone.finishSheet('Érd, Alfa', 'radio');
  await phone.calculate(90, 10);
  await phone.expectRows(
    'Cheapest: Hatch, Alfa, 10,500 HUF',
    "Škoda, Beta, 8,154 HUF, Basic · Per minute, A rental can't end in this zone",
    'Cargo, Beta, 14,500 HUF, Basic · Per minute, Exceeds the maximum rental length',
  );

  await phone.tap('Van', 'checkbox');
  await phone.expectText('No car can be rented for this trip');
  await phone.expectRows('Cargo');
});

test('a longer trip shows a new winner, a new billing and a passed cap', async () => {
  const { phone } = await start(listOf());
  await phone.calculate(20, 10);
  await phone.compareLonger(130, 0);
  const [winner, hatch, cargo] = await phone.rows();
  expect(winner).toContain('New winner, in place of Alfa Hatch');
  expect(hatch).toMatch(/Basic · 1-day package.*Was: Basic · Per minute/);
  expect(cargo).toContain('Exceeds the maximum rental length');

  await phone.tap(/^Hatch/);
  await phone.expectText('2 h 30 min', 'Total 15,000 HUF');
  await phone.tap('Back');
  await phone.tap('Clear');
  await phone.expectRows(...ALL_ROWS);
});

test('a longer trip keeps to its limits', async () => {
  const { phone } = await start(listOf());
  await phone.calculate(30 * 24 * 60, 5_000);
  await phone.tap('Longer trip');
  await phone.type('Extra minutes', '10081');
  await phone.type('Extra km', '2000,1');
  await phone.expectText('from 0 to 10080', 'from 0 to 2000');
  expect(await phone.control('Compare').isDisabled()).toBe(true);
  await phone.finishSheet('Close');

  await phone.compareLonger(10_080, 2_000);
  await phone.expectText('3,241,404 → 3,997,404 HUF');
});

test('every screen with a price says when it is a sample', async () => {
  const { phone } = await start(sampleList);
  const notice = 'Sample prices, not current tariffs';
  await phone.calculate(25, 7.5);
  await phone.expectText(notice, 'MOL Limo', 'GreenGo', 'wigo', 'Made-up figures');
  await phone.saveAs('Commute', 4);
  await phone.tap(/^Cheapest/);
  await phone.expectText('Price details', notice);
  await phone.launch();
  await phone.openTab('Updates');
  await phone.expectText('Check now', notice);
  await phone.openTab('Saved');
  await phone.expectText('Commute', notice);
  await phone.tap(/^My month/);
  await phone.expectText('Times a month', notice);
});
