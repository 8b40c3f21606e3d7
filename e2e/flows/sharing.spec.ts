import { listOf } from '../support/lists';
import { eventually, plain } from '../support/phone';
import { start } from '../support/world';

test('shares the cheapest totals as text, with a link that brings the same trip back', async () => {
  const { phone } = await start(listOf());
  const shared = await phone.page.evaluateHandle(() => {
    const last: ShareData = {};
    navigator.share = data => Promise.resolve(void Object.assign(last, data));
    return last;
  });
  await phone.tap('Detailed', 'radio');
  await phone.tap('To', 'radio');
  await phone.calculate(20, 7.5);
  const rows = await phone.rows();
  await phone.tap('Share');

  const link = 'mennyi://trip?minutes=20&km=7.5&airport=to';
  expect((await shared.jsonValue()).text?.split('\n').map(plain)).toEqual([
    'Shared cars in Budapest for 20 min · 7.5 km · to airport',
    '2,904 HUF: Beta Škoda (Basic · Per minute)',
    '3,600 HUF: Alfa Hatch (Basic · Per minute)',
    '3,750 HUF: Beta Cargo (Basic · Per minute)',
    'All prices are estimates and may differ from actual charges.',
    `Open in Mennyi: ${link}`,
  ]);

  await phone.tap('Back');
  await phone.calculate(5, 1);
  await phone.launch(link);
  await phone.tap('Calculate');
  await phone.expectRows(...rows);
});

test('says so when the device cannot share', async () => {
  const { phone } = await start(listOf());
  await phone.page.evaluate(() => {
    navigator.share = () => Promise.reject(new Error('Not allowed'));
  });
  await phone.calculate(20, 10);
  await phone.tap('Share');
  await phone.expectText("Couldn't open sharing on this device");
});

test('a link is checked like typed input, and changes nothing that is stored', async () => {
  const { phone } = await start(listOf());
  await phone.launch('mennyi://trip?minutes=1e3&km=-5');
  await phone.expectText('Enter 1 minute to 30 days', 'Enter a number from 0 to 5000');
  expect(await phone.control('Calculate').isDisabled()).toBe(true);

  await phone.launch('mennyi://trip?minutes=20&km=10&airport=moon');
  await phone.expectText("This link isn't a trip that Mennyi can read");

  await phone.launch('mennyi://trip?minutes=90&km=12&name=Saved');
  await eventually(async () => expect(await phone.field('Distance').inputValue()).toBe('12'));
  await phone.launch();
  expect(await phone.field('Distance').inputValue()).toBe('5');
  await phone.openTab('Saved');
  await phone.expectText('No saved journeys yet');
});

test('a link opens no other screen', async () => {
  const { phone } = await start(listOf());
  for (const link of ['mennyi://Settings', 'mennyi://Results?input=1', 'mennyi://EditJourney']) {
    await phone.launch(link);
    await phone.expectText('Quick hop');
  }
});
