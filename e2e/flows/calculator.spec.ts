import { listOf } from '../support/lists';
import { eventually, type Phone } from '../support/phone';
import { start } from '../support/world';

function typed(phone: Phone): Promise<string[]> {
  const fields = ['Days', 'Hours', 'Minutes', 'Distance'];
  return Promise.all(fields.map(label => phone.field(label).inputValue()));
}

test('understands numbers as people type them', async () => {
  const { phone } = await start(listOf());
  await phone.type('Minutes', '90');
  for (const [text, meant] of [
    ['7,5', '7.5'],
    ['7.5', '7.5'],
    [' 1 200', '1,200'],
  ] as const) {
    await phone.type('Distance', text);
    await phone.tap('Calculate');
    await phone.expectText(`1 h 30 min · ${meant} km`);
    await phone.tap('Back');
  }
  expect(await typed(phone)).toEqual(['0', '1', '30', ' 1 200']);
});

test('refuses what could mean something else, and leaves it as typed', async () => {
  const { phone } = await start(listOf());
  for (const text of ['-5', '−5', '1,200', '1e3']) {
    await phone.type('Minutes', text);
    await phone.type('Distance', text);
    await phone.expectText('Enter 1 minute to 30 days', 'Enter a number from 0 to 5000');
    expect(await typed(phone)).toEqual(['0', '0', text, text]);
    expect(await phone.control('Calculate').isDisabled()).toBe(true);
    expect(await phone.control('Save journey').isDisabled()).toBe(true);
  }
});

test('brings an error into view on a small screen', async () => {
  const { phone } = await start(listOf(), { viewport: { width: 320, height: 568 } });
  await phone.type('Distance', '-5');
  await eventually(async () => {
    const error = await phone.page.getByRole('alert').boundingBox();
    const dock = await phone.control('Calculate').boundingBox();
    expect(error!.y + error!.height).toBeLessThanOrEqual(dock!.y);
  });
});

test('says why Calculate is off when the fault is further down', async () => {
  const { phone } = await start(listOf());
  await phone.launch('mennyi://trip?minutes=90&km=10&parked=60');
  await phone.tap('Quick hop');
  await phone.expectText('Fix this first: Parked during the rental');
});

test('shows 26 hours as a day and two hours', async () => {
  const { phone } = await start(listOf());
  await phone.calculate(26 * 60, 10);
  await phone.expectText('1 day 2 h · 10 km');
});

test('fills the trip from a preset, the step buttons, and two times', async () => {
  const { phone } = await start(listOf());
  await phone.tap('Half day');
  await phone.tap('+15 min');
  await phone.tap('−5 km');
  expect(await typed(phone)).toEqual(['0', '4', '15', '35']);

  await phone.tap('From–until');
  await phone.control('From', 'radiogroup').getByRole('radio', { name: 'Fri' }).click();
  await phone.type('Start time', '17');
  await phone.control('Until', 'radiogroup').getByRole('radio', { name: 'Sun' }).click();
  await phone.type('End time', '2030');
  await phone.finishSheet('Use 2 days 3 h 30 min');
  expect(await typed(phone)).toEqual(['2', '3', '30', '35']);
});

test('prices every Detailed input, and Simple remembers but ignores them', async () => {
  const { phone } = await start(listOf());
  await phone.tap('Detailed', 'radio');
  await phone.type('Parked minutes', '10');
  await phone.tap('Charging', 'switch');
  await phone.type('Charged kWh', '2,5');
  await phone.tap(/^Discounts/);
  await phone.type('Beta discount', '10');
  await phone.calculate(30, 10);
  await phone.tap(/Škoda/);
  await phone.expectText(
    'Start fee 1,404 HUF Time 20 min × 75 HUF 1,500 HUF Parked time 10 min × 25 HUF 250 HUF',
    'Charging credit 2.5 kWh × 100 HUF −250 HUF',
    'Discount 10% off time and distance −175 HUF Total 2,729 HUF',
  );

  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Simple', 'radio');
  await phone.tap('Calculate');
  await phone.expectText('3,654 HUF');

  await phone.tap('Back');
  await phone.tap('Detailed', 'radio');
  expect(await phone.field('Charged kWh').inputValue()).toBe('2,5');
});

test('starts on the last trip, and prices it offline', async () => {
  const { phone } = await start(listOf());
  await phone.calculate(25, 7.5);
  await phone.setOffline(true);
  await phone.launch();
  expect(await typed(phone)).toEqual(['0', '0', '25', '7.5']);
  await phone.tap('Calculate');
  await phone.expectText('3,100 HUF');
});

test('follows a Hungarian phone', async () => {
  const { phone } = await start(listOf(), { locale: 'hu-HU' });
  await phone.type('Perc', '20');
  await phone.type('Távolság', '10,5');
  await phone.tap('Számolás');
  await phone.expectText('20 perc · 10,5 km', '2 840 Ft');
});
