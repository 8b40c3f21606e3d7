import { alfa, beta, listOf } from '../support/lists';
import { install, start } from '../support/world';

test('1. Fresh install, offline', async () => {
  const { phone } = await install(listOf(), { offline: true });
  await phone.launch();
  await phone.control('Retry').waitFor();
  expect(await phone.text()).toBe('Price data needed — connect once to download Retry');

  await phone.setOffline(false);
  await phone.tap('Retry');
  await phone.expectText('Calculator', 'Calculate');
});

test('2. Simple per-minute estimate', async () => {
  const { phone } = await start(listOf([alfa()]));
  await phone.calculate(20, 10);
  await phone.expectRows('Cheapest: Hatch, Alfa, 2,800 HUF, Basic · Per minute');
});

test('3. Minimum charge', async () => {
  const { phone } = await start(listOf([alfa()]));
  await phone.calculate(2, 0);
  await phone.tap(/^Cheapest 500\sHUF/);
  await phone.expectText(
    'Minimum-charge top-up Up to the minimum of 500 HUF 300 HUF Total 500 HUF',
  );
});

test('4. Over-km charge on a package', async () => {
  const { phone } = await start(listOf([alfa()]));
  await phone.calculate(24 * 60, 250);
  await phone.expectRows('Cheapest: Hatch, Alfa, 18,000 HUF, Basic · 1-day package');
  await phone.tap(/Hatch/);
  await phone.expectText(
    '1-day package 15,000 HUF Distance 50 km × 60 HUF 3,000 HUF Included km 200 km Total 18,000 HUF',
  );
});

test('5. Vignette inclusion', async () => {
  const { phone } = await start(listOf());
  await phone.tap('Detailed', 'radio');
  await phone.tap('Motorway vignette', 'switch');
  await phone.calculate(20, 10);

  await phone.tap(/Hatch/);
  await phone.expectText('Total 2,800 HUF');
  await phone.expectNo('Vignette');

  await phone.tap('Back');
  await phone.tap(/Cargo/);
  await phone.expectText('Vignette 1 × 6,000 HUF, valid for 10 days 6,000 HUF Total 10,000 HUF');
});

test('6. Cheaper alternative badge', async () => {
  const { phone } = await start(listOf());
  await phone.calculate(20, 10);
  await phone.expectText(
    'Cheaper with Plus: −200 HUF (990 HUF a month)',
    'Cheaper with Campus: −500 HUF (no monthly fee). Requires: Student',
  );
});

test('7. Disabled provider', async () => {
  const { phone } = await start(listOf());
  await phone.tap('Settings');
  await phone.tap('Beta', 'switch');
  await phone.tap('Back');
  await phone.calculate(20, 10);
  await phone.expectRows('Cheapest: Hatch, Alfa');
});

test('8. Save and recalculate', async () => {
  const { phone } = await start(listOf());
  await phone.tap('Detailed', 'radio');
  await phone.tap('To', 'radio');
  await phone.calculate(40, 22.5);
  const earlier = await phone.rows();
  expect(earlier).toHaveLength(3);
  await phone.saveAs('Airport run');

  await phone.launch();
  await phone.openTab('Saved');
  await phone.tap(/^Airport run/);
  await phone.expectRows(...earlier);
});

test('9. Edit and delete', async () => {
  const { phone } = await start(listOf([alfa()]));
  await phone.enterTrip(20, 10);
  await phone.saveAs('Commute');
  await phone.openTab('Saved');
  await phone.expectText('Commute 20 min · 10 km 2,800 HUF');

  await phone.tap('Actions for Commute');
  await phone.finishSheet('Edit');
  await phone.type('Distance', '15');
  await phone.tap('Save changes');
  await phone.expectText('Commute 20 min · 15 km 3,200 HUF');

  await phone.tap('Actions for Commute');
  await phone.tap('Delete');
  await phone.expectText('Delete “Commute”?');
  await phone.finishSheet('Delete');
  await phone.expectText('No saved journeys yet');
});

test('10. Update diff and apply', async () => {
  const { phone, server } = await start(listOf());
  await server.publish(listOf([alfa(109), beta()]));
  await phone.checkForUpdate();
  await phone.expectText('Version 1', 'Alfa 1 change Hatch · Basic Per minute 100 → 109 HUF');

  await phone.applyUpdate();
  await phone.expectText('Version 2', 'Prices are up to date');
  await phone.openTab('Calculator');
  await phone.calculate(20, 10);
  await phone.expectText('Version 2 · Estimates', '2,980 HUF');
});

test('11. Longer-trip scenario', async () => {
  const { phone } = await start(listOf());
  await phone.calculate(20, 10);
  await phone.compareLonger(60, 30);
  await phone.expectRows(
    'Cheapest: Škoda, Beta, 2,904 →, 7,404 HUF, +4,500 HUF',
    'Hatch, Alfa, 2,800 → 11,200 HUF, +8,400 HUF',
    'Cargo, Beta, 4,000 → 16,000 HUF, +12,000 HUF',
  );
});

test('12. Input validation', async () => {
  const { phone } = await start(listOf());
  await phone.type('Distance', '−5');
  await phone.expectText('Enter a number from 0 to 5000 with at most one decimal');
  expect(await phone.control('Calculate').isDisabled()).toBe(true);
});
