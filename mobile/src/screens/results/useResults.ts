import {
  cheapestRow,
  extendTrip,
  type Extension,
  type Row,
  type Trip,
  type Vehicle,
} from '@mennyi/pricing';
import { useMemo, useState } from 'react';
import { usePreparedList } from '../../context/PricesContext';
import { useEstimates } from '../../hooks/useEstimates';
import { NO_FILTER, passes, type Filter } from '../../lib/filter';
import type { Journey } from '../../lib/journey';
import { namesOf, type Names } from '../../lib/names';

export interface Results {
  /** The longer trip while one is compared, else the trip itself. */
  pricedTrip: Trip;
  /** Of the trip's zone and providers, even where they have left the list. */
  names: Names;
  /** The trip itself, unfiltered. */
  tripRows: Row[];
  /** What the filter lets through, ranked for `pricedTrip`. */
  rows: Row[];
  hero: Row | null;
  /** While a longer trip is compared: the same vehicles, ranked for the trip itself. */
  before: Map<Vehicle, Row> | null;
  /** Everything that the filter could let through, in list order. */
  vehicles: Vehicle[];
  filter: Filter;
  setFilter: (filter: Filter) => void;
  extension: Extension | null;
  setExtension: (extension: Extension | null) => void;
}

export function useResults(trip: Trip, journey: Journey | undefined): Results {
  const list = usePreparedList();
  const [chosen, setFilter] = useState<Filter>({
    ...NO_FILTER,
    categories: journey?.categories ?? [],
  });
  const [extension, setExtension] = useState<Extension | null>(null);
  const longerTrip = useMemo(
    () => extension && extendTrip(trip, extension.extraMin, extension.extraKm),
    [trip, extension],
  );
  const remembered = journey?.names;
  const tripRows = useEstimates(trip);
  const longerRows = useEstimates(longerTrip);

  return useMemo(() => {
    const priced = new Set(tripRows.map(row => row.vehicle.id));
    const vehicles = [...list.vehicles.values()].filter(({ id }) => priced.has(id));
    // A provider or car that Settings has since removed has no control left to turn it off.
    const filter = {
      categories: chosen.categories,
      providerIds: chosen.providerIds.filter(id => vehicles.some(v => v.provider.source.id === id)),
      vehicleIds: chosen.vehicleIds.filter(id => priced.has(id)),
    };
    const shown = (all: Row[]): Row[] => all.filter(row => passes(filter, row.vehicle));
    const rows = shown(longerTrip ? longerRows : tripRows);
    return {
      pricedTrip: longerTrip ?? trip,
      names: namesOf(list.source, trip, remembered),
      tripRows,
      rows,
      hero: cheapestRow(rows),
      before: longerTrip && new Map(shown(tripRows).map(row => [row.vehicle, row])),
      vehicles,
      filter,
      setFilter,
      extension,
      setExtension,
    };
  }, [list, remembered, trip, tripRows, longerTrip, longerRows, chosen, extension]);
}
