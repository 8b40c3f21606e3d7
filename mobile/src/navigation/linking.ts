import type { LinkingOptions } from '@react-navigation/native';
import { LINK_PATH, LINK_SCHEME } from '../lib/tripLink';
import type { StackRoutes } from './routes';

/** A link can fill in Calculator, and reach nothing else. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [LINK_SCHEME],
  config: { screens: { Tabs: { screens: { Calculator: LINK_PATH } } } },
  // Screens have no address of their own.
  getPathFromState: () => '/',
};
