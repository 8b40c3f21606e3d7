import { alfa, beta, listOf } from '../support/lists';
import type { Phone } from '../support/phone';
import { start } from '../support/world';

async function swipeLeft(phone: Phone, name: string): Promise<void> {
  const card = phone.control(new RegExp(`^${name}`));
  await card.hover();
  const { y } = (await card.boundingBox())!;
  await phone.page.mouse.down();
  await phone.page.mouse.move(25, y + 40, { steps: 10 });
  await phone.page.mouse.up();
}

test('a name is 1 to 40 characters, unique, and only ever text', async () => {
  const { phone } = await start(listOf());
  const odd = '<b>Őrség</b> 🚗 {{max}} $t(common.back)';
  await phone.saveAs(odd);

  await phone.tap('Save journey');
  await phone.field('Name').and(phone.page.locator(':focus')).waitFor();
  await phone.tap('Save');
  await phone.expectText('Enter a name of 1 to 40 characters');
  await phone.type('Name', 'x'.repeat(41));
  await phone.expectText('Use at most 40 characters', '41/40');
  await phone.type('Name', ` ${odd.toUpperCase()} `);
  await phone.tap('Save');
  await phone.expectText('You already have a journey with this name');
  await phone.finishSheet('Close');

  await phone.openTab('Saved');
  await phone.tap(`Actions for ${odd}`);
  await phone.tap('Delete');
  await phone.expectText(`Delete “${odd}”?`);
});

test('a swipe offers Edit and Delete, and Cancel changes nothing', async () => {
  const { phone } = await start(listOf());
  await phone.enterTrip(20, 10);
  await phone.saveAs('Commute');
  await phone.openTab('Saved');

  await swipeLeft(phone, 'Commute');
  await phone.tap('Delete');
  await phone.finishSheet('Cancel');

  await swipeLeft(phone, 'Commute');
  await phone.tap('Edit');
  await phone.type('Distance', '99');
  await phone.tap('Cancel');
  await phone.expectText('Commute 20 min · 10 km 2,800 HUF');

  await phone.tap(/^Commute/);
  await phone.expectText('Longer trip');
});

test('a journey keeps its category filter wherever it is priced', async () => {
  const { phone, server } = await start(listOf());
  await phone.calculate(20, 10);
  await phone.tap('Van', 'checkbox');
  await phone.saveAs('Moving day', 2);

  await phone.launch();
  await phone.openTab('Saved');
  await phone.expectText('4,000 HUF Beta Cargo Only: Van');
  await phone.tap(/^Moving day/);
  await phone.expectRows('Cheapest shown: Cargo, Beta, 4,000 HUF');
  await phone.tap('All', 'checkbox');
  await phone.tap('Back');
  await phone.tap(/^My month/);
  await phone.expectText('2 × 4,000 HUF · Beta Cargo');
  await phone.tap('Back');

  await server.publish(listOf([alfa(50), beta()]));
  await phone.checkForUpdate();
  await phone.expectText('Moving day 4,000 → 4,000 HUF');
});

test('after an update a journey asks to be recalculated', async () => {
  const { phone, server } = await start(listOf([alfa()]));
  await phone.enterTrip(20, 10);
  await phone.saveAs('Commute');
  await server.publish(listOf([alfa(109)]));
  await phone.checkForUpdate();
  await phone.applyUpdate();

  await phone.openTab('Saved');
  await phone.expectText('2,800 HUF Recalculate — prices updated');
  await phone.tap(/^Commute/);
  await phone.expectRows('Cheapest: Hatch, Alfa, 2,980 HUF');
  await phone.tap('Back');
  await phone.expectText('2,980 HUF');
  await phone.expectNo('Recalculate');
});

test('a journey says what has left the list, and is not priced as another trip', async () => {
  const { phone, server } = await start(listOf());
  await phone.launch('mennyi://trip?minutes=20&km=10&zone=erd&discount.beta=10');
  await phone.saveAs('To Érd');
  await phone.tap('Simple', 'radio');
  await phone.tap('Calculate');
  await phone.tap('Van', 'checkbox');
  await phone.saveAs('Moving day');
  await phone.tap('Back');
  await server.publish(listOf([{ ...alfa(), zones: [] }]));
  await phone.checkForUpdate();
  await phone.expectText('To Érd 3,500 HUF → No car available');
  await phone.applyUpdate();

  await phone.openTab('Saved');
  await phone.tap(/^To Érd/);
  await phone.expectText(
    'The end zone Érd is no longer in the price list',
    'Beta is no longer in the price list, so its discount is unused',
    'No car can be rented for this trip',
  );
  await phone.tap('Back');
  await phone.tap(/^Moving day/);
  await phone.expectText('The category Van is no longer in the price list', 'No vehicle matches');
  await phone.tap('Back');

  await phone.tap('Actions for To Érd');
  await phone.finishSheet('Edit');
  await phone.expectText("End zone Érd This place isn't in the price list");
  expect(await phone.control('Save changes').isDisabled()).toBe(true);
});

test('a double tap neither closes a sheet, deletes a journey nor applies an update', async () => {
  const { phone, server } = await start(listOf([alfa()]));
  await phone.saveAs('Commute');
  await phone.openTab('Saved');
  await phone.doubleTap('Actions for Commute');
  await phone.doubleTap('Delete');
  await phone.finishSheet('Cancel');

  await server.publish(listOf([alfa(109)]));
  await phone.openTab('Updates');
  await phone.doubleTap('Check now');
  await phone.expectText('Version 1', 'Commute', 'New prices start after Apply');
});
