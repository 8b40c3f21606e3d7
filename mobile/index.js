import { PRICE_SERVICE_URL } from '@env';
import { AppRegistry, Platform } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createHttpPriceService } from './src/api/httpPriceService';
import { createDeviceServices } from './src/lib/deviceServices';

function priceServiceUrl() {
  if (__DEV__ && !PRICE_SERVICE_URL) {
    // The development server, as Android's emulator and the iOS simulator see it.
    return Platform.OS === 'android' ? 'http://10.0.2.2:3001' : 'http://localhost:3001';
  }
  return PRICE_SERVICE_URL;
}

const services = {
  ...createDeviceServices(),
  priceService: createHttpPriceService(priceServiceUrl()),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
