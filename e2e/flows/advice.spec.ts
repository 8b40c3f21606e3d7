import { aPackage, aPlan, aProvider, aTariff } from '@mennyi/dev/samples';
import { alfa, beta, listOf } from '../support/lists';
import { start } from '../support/world';

test('says when a plan pays off, the soonest first, and counts only the extra fee', async () => {
  const gold = aPlan({
    id: 'alfa-gold',
    name: 'Gold',
    monthlyFeeHuf: 4_990,
    vehicleTariffs: [aTariff({ vehicleModel: 'Hatch', perMinuteHuf: 70 })],
  });
  const { phone } = await start(listOf([aProvider({ ...alfa(), plans: [...alfa().plans, gold] })]));
  await phone.calculate(15, 10);
  await phone.tap(/Hatch/);
  await phone.expectText('Pays for its 990 HUF monthly fee after 7 trips like this');
  expect(await phone.text()).toMatch(/after 7 trips.*4,990 HUF monthly fee after 12 trips/);

  await phone.page.getByRole('button', { name: 'I have this plan' }).first().click();
  await phone.expectText('Pays for its extra 4,000 HUF a month over Plus after 14 trips like this');
});

test('My month says to take a plan, to change nothing, and to drop it', async () => {
  const { phone } = await start(listOf([alfa()]));
  await phone.enterTrip(20, 10);
  await phone.saveAs('Commute', 10);
  await phone.openTab('Saved');
  await phone.tap(/^My month/);
  await phone.expectText(
    '28,000 HUF',
    'Save 1,010 HUF a month',
    'Take Alfa Plus (990 HUF a month)',
  );

  await phone.tap('Back');
  await phone.tap('Settings');
  await phone.tap(/^Plus/, 'checkbox');
  await phone.tap('Back');
  await phone.tap(/^My month/);
  await phone.expectText('Journeys 26,000 HUF + monthly fees 990 HUF', 'Change nothing');

  await phone.type('Times a month', '2');
  await phone.expectText('Save 590 HUF a month', 'Drop Alfa Plus');
});

test('gives the edges of a package that was picked beforehand', async () => {
  const { phone } = await start(listOf([alfa()]));
  await phone.calculate(24 * 60 - 5, 163);
  await phone.tap(/Hatch.*Pick at start/);
  await phone.expectText(
    'Pick this package at the start of the rental.',
    '5 more minutes are already paid for',
    '37 more km are already paid for',
    "A 15-minute delay adds 1,000 HUF, as this package can't be swapped afterwards",
  );
});

test('says when ending sooner drops to a cheaper package, and what walking up costs', async () => {
  const booked = { kind: 'hourly', activation: 'bookAhead', overtimePerMinuteHuf: 900 } as const;
  const packages = [
    aPackage({ ...booked, id: '3h', durationMin: 180, priceHuf: 6_000 }),
    aPackage({ ...booked, id: '6h', durationMin: 360, priceHuf: 9_000 }),
  ];
  const plans = [aPlan({ vehicleTariffs: [aTariff({ packages })] })];
  const { phone } = await start(listOf([aProvider({ plans })]));
  await phone.calculate(190, 10);
  await phone.tap(/9,000\sHUF.*Book ahead Without booking: 19,800\sHUF/);
  await phone.expectText('End 10 min sooner to save 3,000 HUF (3-hour package · Book ahead)');
});

test('charts the cost over time, with the same facts as text', async () => {
  const { phone } = await start(listOf());
  await phone.calculate(20, 10);
  await phone.tap('Longer trip');
  await phone.tap('+1 h');
  await phone.expectText(
    'This trip: Alfa is cheapest From 25 min · 10 km: Beta',
    'Alfa: 2,800 → 8,800 HUF Beta: 2,904 → 7,404 HUF',
  );
  const chart = phone.control('Cheapest total as the trip grows', 'img');
  expect(await chart.locator('path').count()).toBe(2);
  expect(await chart.locator('text').allTextContents()).toEqual(
    expect.arrayContaining(['Alfa', 'Beta', 'This trip']),
  );
});

test('shows what an update does to each saved journey', async () => {
  const { phone, server } = await start(listOf());
  await phone.enterTrip(20, 10);
  await phone.saveAs('Commute');
  await server.publish(listOf([alfa(109), beta()]));
  await phone.checkForUpdate();
  await phone.expectText('Commute 2,800 → 2,904 HUF +104 HUF New cheapest: Beta Škoda');
});

test('has an unranked taxi line for trips of up to two hours', async () => {
  const taxi = { baseFeeHuf: 1_300, airportBaseFeeHuf: 2_100, perKmHuf: 520 };
  const { phone } = await start({ ...listOf([alfa()]), taxi });
  await phone.calculate(120, 4);
  await phone.expectText('Taxi from 3,380 HUF. Waiting time comes on top.');
  await phone.expectRows('Cheapest: Hatch, Alfa, 12,320 HUF');
  await phone.compareLonger(1, 0);
  await phone.expectNo('Taxi');
});

test("dates the provider's figures, and links to its price page", async () => {
  const { phone } = await start(listOf());
  const opened = await phone.page.evaluateHandle(() => {
    const addresses: string[] = [];
    window.open = url => (addresses.push(String(url)), null);
    return addresses;
  });
  await phone.calculate(20, 10);
  await phone.tap(/Hatch/);
  await phone.expectText('Prices as of 15 Jan 2026', 'more than 90 days old');
  await phone.tap('Alfa price page', 'link');
  expect(await opened.jsonValue()).toEqual(['https://alfa.example/prices']);
});
