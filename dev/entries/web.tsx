import { App } from '@mennyi/mobile/App';
import { createHttpPriceService } from '@mennyi/mobile/src/api/httpPriceService';
import type { PriceService } from '@mennyi/mobile/src/api/priceService';
import { createDeviceServices } from '@mennyi/mobile/src/lib/deviceServices';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { createFakePriceService, freeEntitlements, type FakePriceMode } from '../stand-ins';
import { nameDialogs } from '../web/nameDialogs';

/** Set by the development server, or by the test that opens the page. */
declare const PRICE_SERVICE_URL: string;

function fakePriceService(): PriceService {
  const fake = createFakePriceService();
  const asked = new URLSearchParams(location.search).get('prices') as FakePriceMode | null;
  fake.setMode(asked ?? 'fixture');
  return fake;
}

// As on a phone, tabs that aren't shown are taken out of reach.
enableScreens();
nameDialogs();

const services = {
  ...createDeviceServices(),
  priceService: PRICE_SERVICE_URL ? createHttpPriceService(PRICE_SERVICE_URL) : fakePriceService(),
  entitlements: freeEntitlements,
};

createRoot(document.getElementById('root')!).render(<App services={services} />);
