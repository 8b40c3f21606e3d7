import { Book } from '@mennyi/backend/test/curator/book';
import { Desk } from '@mennyi/backend/test/curator/prices';
import { untilServed } from '@mennyi/dev/support/server';
import { readFileSync } from 'node:fs';
import { alfa, listOf } from '../support/lists';
import { start } from '../support/world';

const desk = new Desk();
afterAll(() => desk.clear());

test("a changed cell reaches the phone's total", async () => {
  const { phone, server } = await start(listOf([alfa()]));

  expect(await desk.prices('export prices.xlsx', server)).toMatchObject({ status: 0 });
  const book = await Book.open(readFileSync(desk.path('prices.xlsx')));
  book.set('Tariffs', { Plan: 'Basic', Vehicle: 'Hatch' }, { 'Per minute': '109 Ft' });
  desk.save('prices.xlsx', await book.bytes());
  expect(await desk.prices('publish prices.xlsx --yes', server)).toMatchObject({ status: 0 });
  await untilServed(server.url, 2);

  await phone.checkForUpdate();
  await phone.expectText('1 change Hatch · Basic Per minute 100 → 109 HUF');
  await phone.applyUpdate();
  await phone.openTab('Calculator');
  await phone.calculate(20, 10);
  await phone.expectRows('Cheapest: Hatch, Alfa, 2,980 HUF');
});
