import type { PreparedTariff } from '../estimate/prepared';
import { extendTrip, type Extension, type Trip } from '../schema/trip';
import { atNewLeader, atStepsAndBends, whereRivalsMayLead, type Splitter } from './splitters';
import { sampleAfter, unpriced, type Sample } from './standings';

/** Changes of leader come on top. */
const MAX_DRAWN = 200;
/** Rivals that run neck and neck for days would otherwise be priced at every minute. */
const MAX_PRICED = 1_000;

/** A growing trip, priced at even gaps, around steps and bends, and where the lead changes. */
export function sampleGrowth(
  tariffsByProvider: PreparedTariff[][],
  trip: Trip,
  { extraMin, extraKm }: Extension,
): Sample[] {
  const first = sampleAfter(tariffsByProvider.map(unpriced), trip);
  if (extraMin === 0) {
    return [first];
  }
  const grow = (earlier: Sample, durationMin: number): Sample => {
    const addedMin = durationMin - trip.durationMin;
    const addedKm = (extraKm * addedMin) / extraMin;
    return sampleAfter(earlier.standings, extendTrip(trip, addedMin, addedKm));
  };

  // New gaps wait their turn, so that reaching the limit leaves the whole span equally fine.
  const refine = (coarse: Sample[], split: Splitter, limit: number): Sample[] => {
    const samples = [...coarse];
    const gaps = coarse.slice(1).map((right, index) => ({ left: coarse[index] ?? first, right }));
    for (let gap = gaps.shift(); gap && samples.length < limit; gap = gaps.shift()) {
      const { left, right } = gap;
      const splitMin = right.durationMin - left.durationMin > 1 ? split(left, right) : null;
      if (splitMin !== null) {
        const middle = grow(left, splitMin);
        samples.push(middle);
        gaps.push({ left, right: middle }, { left: middle, right });
      }
    }
    return samples.sort((a, b) => a.durationMin - b.durationMin);
  };

  const ends = [first, grow(first, trip.durationMin + extraMin)];
  const shape = refine(ends, atStepsAndBends(extraMin), MAX_DRAWN);
  const drawn = new Set(shape);
  return refine(refine(shape, whereRivalsMayLead, MAX_PRICED), atNewLeader, Infinity).filter(
    (sample, index, all) => drawn.has(sample) || sample.leader !== all[index - 1]?.leader,
  );
}
