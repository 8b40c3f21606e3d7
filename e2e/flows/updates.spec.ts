import { dearerList, sampleList, scaledList } from '@mennyi/dev/samples';
import { APP_URL } from '@mennyi/dev/support/browser';
import { alfa, beta, listOf } from '../support/lists';
import { install, start } from '../support/world';

test('old prices hold until Apply, which installs the reviewed list even offline', async () => {
  const { phone, server } = await start(listOf([alfa()]));
  await server.publish(listOf([alfa(109)]));
  await phone.checkForUpdate();
  await phone.expectText('Per minute 100 → 109 HUF');
  await server.publish(listOf([alfa(120)]));

  await phone.setOffline(true);
  await phone.launch();
  await phone.calculate(20, 10);
  await phone.expectText('Version 1', '2,800 HUF');
  await phone.tap('Back');
  await phone.openTab('Updates');
  await phone.applyUpdate();
  await phone.openTab('Calculator');
  await phone.tap('Calculate');
  await phone.expectText('Version 2', '2,980 HUF');
});

test('offline, the tab gives the last check and the version in use', async () => {
  const { phone } = await start(listOf());
  await phone.setOffline(true);
  await phone.checkForUpdate();
  await phone.expectText('Last checked', 'Offline — using version 1');

  await phone.setOffline(false);
  await phone.tap('Check now');
  await phone.expectText('Prices are up to date');
});

test('a day later the app checks by itself, which only marks the tab', async () => {
  const { phone, server } = await start(listOf([alfa()]));
  await server.publish(listOf([alfa(109)]));
  await phone.page.clock.setSystemTime(Date.now() + 25 * 60 * 60 * 1000);
  await phone.launch();
  await phone.control('Updates, new prices available', 'tab').waitFor();
  await phone.calculate(20, 10);
  await phone.expectText('Version 1', '2,800 HUF');
});

test('a provider that an update adds is enabled', async () => {
  const { phone, server } = await start(listOf([alfa()]));
  await phone.tap('Settings');
  await phone.tap('Alfa', 'switch');
  await phone.tap('Back');
  await server.publish(listOf([alfa(), beta()]));
  await phone.checkForUpdate();
  await phone.expectText('Beta', 'Added');
  await phone.applyUpdate();
  await phone.openTab('Calculator');
  await phone.calculate(20, 10);
  await phone.expectRows('Cheapest: Škoda', 'Cargo');
});

test('of thousands of changes only a screenful is drawn, and a provider folds away', async () => {
  const large = scaledList(sampleList, 10);
  const { phone, server } = await start(large);
  await server.publish(dearerList(large));
  await phone.checkForUpdate();

  await phone.tap(/^MOL Limo, [\d,]+ changes/);
  await phone.control(/^GreenGo, \d,\d{3} changes/).waitFor();
  const drawn = await phone.page.getByRole('img', { name: 'Dearer' }).count();
  expect(drawn).toBeGreaterThan(0);
  expect(drawn).toBeLessThan(100);
});

test('the app makes two GET calls and no others, with nothing about the person', async () => {
  const { phone, server } = await install(listOf());
  const calls: string[] = [];
  phone.page.on('request', request => {
    if (!request.url().startsWith(APP_URL)) {
      calls.push(`${request.method()} ${request.url()} ${request.postData() ?? ''}`.trim());
    }
  });
  await phone.launch();
  await phone.calculate(20, 10);
  await phone.saveAs('Commute');
  await phone.tap('Back');
  await server.publish(listOf([alfa(109)]));
  await phone.checkForUpdate();
  await phone.applyUpdate();

  const [latest, version] = ['latest', 'version'].map(
    route => `GET ${server.url}/pricelist/${route}`,
  );
  expect(calls).toEqual([latest, version, latest]);
});
