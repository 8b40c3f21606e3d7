import { sampleList } from '@mennyi/dev/samples';
import { nextList } from '@mennyi/dev/stand-ins';
import { en } from '@mennyi/mobile/src/i18n/en';
import { hu } from '@mennyi/mobile/src/i18n/hu';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { install } from '../support/world';

/** What axe objects to, and any text that is wider than its box. */
async function faultsOn(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  const clipped = await page
    .locator('[dir=auto]:visible')
    .evaluateAll(texts =>
      texts
        .filter(text => text.clientWidth > 0 && text.scrollWidth > text.clientWidth + 1)
        .map(text => `clipped: ${text.textContent}`),
    );
  return [...violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`), ...clipped];
}

const startOf = (text: string): RegExp => new RegExp(`^${text.split('{{')[0]}`);

test.each([
  { locale: 'en-GB', words: en, colorScheme: 'light', width: 390 },
  { locale: 'hu-HU', words: hu, colorScheme: 'dark', width: 320 },
] as const)('no screen or sheet has a fault: $locale, $colorScheme, $width wide', async setup => {
  const { locale, words, colorScheme, width } = setup;
  const { common, calculator, results, journey, saved, updates, settings, tabs } = words;
  const { phone, server } = await install(sampleList, {
    locale,
    colorScheme,
    viewport: { width, height: 700 },
    reducedMotion: 'reduce',
    offline: true,
  });
  const faults: string[] = [];
  const visit = async (...control: Parameters<typeof phone.tap>): Promise<void> => {
    await phone.tap(...control);
    await phone.page.waitForTimeout(400);
    faults.push(
      ...(await faultsOn(phone.page)).map(fault => `after ${String(control[0])}: ${fault}`),
    );
  };
  const visitSheet = async (opener: string | RegExp): Promise<void> => {
    await visit(opener);
    await phone.finishSheet(common.close);
  };

  await phone.launch();
  await visit(words.loader.needed, 'heading');
  await phone.setOffline(false);
  await phone.tap(common.retry);

  await phone.type(calculator.distance, '-5');
  await visit(calculator.detailed, 'radio');
  await visit(startOf(calculator.discounts));
  await visitSheet(startOf(calculator.zone));
  await visitSheet(words.fromUntil.link);
  await visit(calculator.presets.halfDay);

  await visit(calculator.calculate);
  await visitSheet(results.cars);
  await visit(words.longer.title);
  await phone.type(words.longer.extraMinutes, '5000');
  await visit(words.longer.compare);
  await visit(startOf(results.cheapest));
  await phone.tap(common.back);
  await phone.tap(common.back);

  await visit(tabs.Saved, 'tab');
  await phone.tap(saved.planTrip);
  await visit(journey.save);
  await phone.type(journey.name, 'Balaton');
  await phone.type(journey.times, '8');
  await phone.finishSheet(journey.confirm);
  await phone.expectNo(journey.saved);
  await visit(tabs.Saved, 'tab');
  await visit(startOf(saved.actions));
  await visitSheet(saved.delete);
  await phone.tap(startOf(saved.actions));
  await visit(saved.edit);
  await phone.tap(common.cancel);
  await visit(startOf(words.month.title));
  await phone.tap(common.back);

  await visit(tabs.Updates, 'tab');
  await server.publish(nextList(sampleList));
  await phone.tap(updates.check);
  await phone.control(updates.apply).waitFor();
  await visit(updates.check);
  await visit(settings.title);
  await visitSheet(settings.licences);

  expect(faults).toEqual([]);
});
