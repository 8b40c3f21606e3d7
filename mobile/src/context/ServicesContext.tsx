import { createContext, useEffect, useState } from 'react';
import type { Services } from '../lib/services';
import { useProvided } from './useStore';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}

/** True only while the device knows that it has no connection. */
export function useOffline(): boolean {
  const { network } = useServices();
  const [offline, setOffline] = useState<boolean | null>(null);
  useEffect(() => {
    // A change that is announced first is newer than this answer.
    void network.isOffline().then(atStart => setOffline(known => known ?? atStart));
    return network.subscribe(setOffline);
  }, [network]);
  return offline === true;
}
