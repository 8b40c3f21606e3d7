import type { PreparedList, PriceList } from '@mennyi/pricing';
import { createContext, useMemo } from 'react';
import { preparedOnce } from '../lib/preparedOnce';
import type { PricesActions, PricesState } from '../storage/pricesStore';
import type { PriceStores } from '../storage/stores';
import type { UpdatesActions, UpdatesState } from '../storage/updatesStore';
import { useField, useProvided, useStore } from './useStore';

interface Updates extends UpdatesState, UpdatesActions {
  pending: PriceList | null;
  /** When a check last succeeded. */
  lastCheckedAt: string | null;
}

export const PricesContext = createContext<PriceStores | null>(null);

export function usePrices(): PricesState & PricesActions {
  return useStore(useProvided(PricesContext).prices);
}

/** The active list. Only for screens that are shown once prices are `ready`. */
export function usePriceList(): PriceList {
  const list = useField(useProvided(PricesContext).shelf, 'active');
  if (!list) {
    throw new Error('There is no price list until prices are ready');
  }
  return list;
}

export function usePreparedList(): PreparedList {
  return preparedOnce(usePriceList());
}

export function useUpdates(): Updates {
  const stores = useProvided(PricesContext);
  const updates = useStore(stores.updates);
  const pending = useField(stores.shelf, 'pending');
  const lastCheckedAt = useField(stores.checkLog, 'lastCheckedAt');
  return useMemo(() => ({ ...updates, pending, lastCheckedAt }), [updates, pending, lastCheckedAt]);
}
