import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { z } from 'zod';
import type { Services } from '../lib/services';
import { createStores, openStores } from '../storage/stores';
import { JourneysContext } from './JourneysContext';
import { LastTripContext } from './LastTripContext';
import { PreferencesContext } from './PreferencesContext';
import { PricesContext } from './PricesContext';
import { ServicesContext } from './ServicesContext';
import { useBackgroundWork } from './useBackgroundWork';

// Otherwise zod compiles its validators on the phone, with `new Function`.
z.config({ jitless: true });

interface Props {
  /** Read once, at the first render. */
  services: Services;
  children: ReactNode;
}

/** Renders its children at once: each hook's `status` says when its data has been read. */
export function AppProviders(props: Props): ReactElement {
  const [services] = useState(props.services);
  const [stores] = useState(() => createStores(services));
  useEffect(() => void openStores(stores), [stores]);
  useBackgroundWork(stores);

  return (
    <ServicesContext value={services}>
      <PreferencesContext value={stores.preferences}>
        <PricesContext value={stores}>
          <JourneysContext value={stores.journeys}>
            <LastTripContext value={stores.lastTrip}>{props.children}</LastTripContext>
          </JourneysContext>
        </PricesContext>
      </PreferencesContext>
    </ServicesContext>
  );
}
