import type { Services } from '../lib/services';
import { createCheckLog, type CheckLog } from './checkLog';
import { Documents } from './documents';
import { createJourneysStore, type JourneysStore } from './journeysStore';
import { createLastTripStore, type LastTripStore } from './lastTripStore';
import { createListShelf, type ListShelf } from './listShelf';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createPricesStore, type PricesStore } from './pricesStore';
import { createUpdatesStore, type UpdatesStore } from './updatesStore';

export interface PriceStores {
  shelf: ListShelf;
  checkLog: CheckLog;
  prices: PricesStore;
  updates: UpdatesStore;
}

export interface Stores extends PriceStores {
  preferences: PreferencesStore;
  journeys: JourneysStore;
  lastTrip: LastTripStore;
}

export function createStores(services: Services): Stores {
  const documents = new Documents(services.storage);
  const shelf = createListShelf(documents);
  const checkLog = createCheckLog(documents, services.clock);
  return {
    shelf,
    checkLog,
    prices: createPricesStore(services, shelf, checkLog),
    updates: createUpdatesStore(services, shelf, checkLog),
    preferences: createPreferencesStore(documents),
    journeys: createJourneysStore(documents, services.clock),
    lastTrip: createLastTripStore(documents),
  };
}

/** What a launch reads. Never rejects: each store's state tells how it went. */
export async function openStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.preferences.actions.reload(),
    stores.lastTrip.load(),
    stores.prices.open(),
    stores.checkLog.load(),
    stores.journeys.actions.reload(),
  ]);
}
