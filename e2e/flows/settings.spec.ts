import { alfa, beta, listOf } from '../support/lists';
import type { Phone } from '../support/phone';
import { start } from '../support/world';

async function set(phone: Phone, ...control: Parameters<Phone['tap']>): Promise<void> {
  await phone.tap('Settings');
  await phone.tap(...control);
  await phone.tap('Back');
}

test('a held plan reprices open Results, once its requirement is met, and is kept', async () => {
  const { phone } = await start(listOf());
  await phone.calculate(20, 10);
  await phone.tap('Choose my plans');
  await phone.tap(/^Campus/, 'checkbox');
  await phone.expectText('Campus is not used until you tick: Student');
  await phone.tap('Back');
  await phone.expectRows('Cheapest: Hatch', 'Škoda, Beta, 2,904 HUF', 'Cargo');

  await set(phone, 'Student', 'checkbox');
  await phone.expectRows('Cheapest: Škoda, Beta, 2,404 HUF', 'Hatch', 'Cargo');
  await phone.expectNo('Choose my plans');

  await phone.launch();
  await phone.tap('Calculate');
  await phone.expectRows('Cheapest: Škoda, Beta, 2,404 HUF', 'Hatch', 'Cargo');
});

test('"I have this plan" reprices Result detail and the Results behind it', async () => {
  const { phone } = await start(listOf([alfa()]));
  await phone.calculate(20, 10);
  await phone.tap(/Hatch/);
  await phone.expectText('990 HUF a month, not included in the total');
  await phone.tap('I have this plan');
  await phone.expectText('Total 2,600 HUF');
  await phone.tap('Back');
  await phone.expectRows('Cheapest: Hatch, Alfa, 2,600 HUF, Plus · Per minute');
});

test('the hint about plans can be dismissed', async () => {
  const { phone } = await start(listOf());
  await phone.calculate(20, 10);
  await phone.tap('Dismiss');
  await phone.expectNo('Priced with basic plans');
});

test('rounded totals and their differences add up, and the breakdown stays exact', async () => {
  const { phone } = await start(listOf());
  await phone.calculate(20, 10);
  await set(phone, 'Round totals', 'switch');
  await phone.tap(/^Škoda 2,900\sHUF.*\+100\sHUF/);
  await phone.expectText('2,900 HUF', 'Total 2,904 HUF');
});

test('result details can be hidden', async () => {
  const { phone } = await start(listOf());
  await phone.calculate(20, 10);
  await set(phone, 'Show per-km line', 'switch');
  await set(phone, 'Show alternatives', 'switch');
  await phone.expectNo('Cheaper with');
  await phone.tap(/Hatch/);
  await phone.expectText('Time and distance 2,800 HUF Total 2,800 HUF');
  await phone.expectNo('Plus');
});

test('sorting by provider keeps the cheapest on top', async () => {
  const { phone } = await start(listOf([beta(), alfa(200)]));
  await phone.calculate(20, 10);
  await phone.expectRows('Cheapest: Škoda', 'Cargo', 'Hatch');
  await set(phone, 'By provider', 'radio');
  await phone.expectRows('Cheapest: Škoda', 'Hatch', 'Cargo');
  expect(await phone.page.getByRole('heading', { level: 2 }).allTextContents()).toEqual([
    'Alfa',
    'Beta',
  ]);
});

test('with every provider off, Results leads back to Settings', async () => {
  const { phone } = await start(listOf([alfa()]));
  await phone.calculate(20, 10);
  await set(phone, 'Alfa', 'switch');
  await phone.expectText('No vehicle matches your providers and plans');
  await phone.tap('Open Settings');
  await phone.expectText('Turn on a provider to see prices');
});

test('theme and language override the phone, also after a restart', async () => {
  const { phone } = await start(listOf(), { colorScheme: 'light' });
  await set(phone, 'Dark', 'radio');
  await phone.tap('Settings');
  await phone.tap('Magyar', 'radio');
  await phone.tap('Vissza');
  await phone.launch();
  const title = phone.control('Kalkulátor', 'heading');
  expect(await title.evaluate(text => getComputedStyle(text).color)).toBe('rgb(255, 255, 255)');
});
