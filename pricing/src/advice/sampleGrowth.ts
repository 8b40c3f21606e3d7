import { betterOffer, type Offer } from '../estimate/option';
import type { PreparedProvider, PreparedTariff } from '../estimate/prepared';
import { MINUTES_PER_DAY } from '../numbers/format';
import type { Trip } from '../schema/trip';
import { advance, unpriced, type Standing } from './standings';
import { coveredMin, nextStep } from './steps';

const EVEN_GAPS = 32;
/** A bend is located to this part of the chart's width, which is a few pixels. */
const FINEST_GAPS = 128;
/** Changes of leader come on top. */
const MAX_SAMPLES = 240;

export interface Sample {
  durationMin: number;
  /** One for each provider. */
  standings: Standing[];
  cheapest: Offer | null;
}

/** The durations strictly between two samples that are worth pricing too, ascending. */
type Splitter = (left: Sample, right: Sample) => number[];

/** Prices a growing trip at even gaps, then around steps and bends, then where the lead changes. */
export function sampleGrowth(
  tariffsByProvider: PreparedTariff[][],
  fromMin: number,
  toMin: number,
  tripAt: (durationMin: number) => Trip,
): Sample[] {
  const sampleAt = (durationMin: number, earlier: Standing[]): Sample => {
    const trip = tripAt(durationMin);
    const standings = earlier.map(standing => advance(standing, trip));
    const cheapest = standings.reduce<Offer | null>(
      (best, { offer }) => (offer ? betterOffer(best, offer) : best),
      null,
    );
    return { durationMin, standings, cheapest };
  };
  const followedBy = (first: Sample, durations: number[]): Sample[] => {
    let last = first;
    return [first, ...durations.map(durationMin => (last = sampleAt(durationMin, last.standings)))];
  };
  const refine = (samples: Sample[], split: Splitter, limit: number): Sample[] => {
    const gaps = samples.map((left, index) => {
      const right = samples[index + 1];
      const hasRoom = right && right.durationMin - left.durationMin > 1;
      return { left, inside: hasRoom ? split(left, right) : [] };
    });
    const count = gaps.reduce((sum, gap) => sum + gap.inside.length, samples.length);
    if (count === samples.length || count > limit) {
      return samples;
    }
    const finer = gaps.flatMap(({ left, inside }) => followedBy(left, inside));
    return refine(finer, split, limit);
  };

  const spanMin = toMin - fromMin;
  const length = Math.min(spanMin, EVEN_GAPS);
  const even = followedBy(
    sampleAt(fromMin, tariffsByProvider.map(unpriced)),
    Array.from({ length }, (_, index) => fromMin + Math.round((spanMin * (index + 1)) / length)),
  );
  const shaped = refine(even, atStepsAndBends(spanMin / FINEST_GAPS), MAX_SAMPLES);
  return refine(shaped, atNewLeader, Infinity);
}

export function leaderOf({ cheapest }: Sample): PreparedProvider | null {
  return cheapest?.tariff.plan.provider ?? null;
}

function atNewLeader(left: Sample, right: Sample): number[] {
  return leaderOf(left) === leaderOf(right) ? [] : [middleOf(left, right)];
}

function atStepsAndBends(finestMin: number): Splitter {
  return (left, right) => {
    const bent = left.standings.flatMap(({ offer }, index) => {
      const later = right.standings[index]?.offer ?? null;
      const alike = billedAs(offer, left) === billedAs(later, right);
      return alike ? [] : [offer, later].flatMap(one => (one ? [one.tariff] : []));
    });
    const middleMin = middleOf(left, right);
    const stepMin = [middleMin, left.durationMin]
      .map(fromMin => Math.min(...bent.map(tariff => nextStep(tariff, fromMin))))
      .find(step => step < right.durationMin);
    if (stepMin === undefined) {
      return bent.length > 0 && right.durationMin - left.durationMin > finestMin ? [middleMin] : [];
    }
    return [stepMin, stepMin + 1].filter(min => min > left.durationMin && min < right.durationMin);
  };
}

/** Between two samples that are billed alike, a line has no step. */
function billedAs(offer: Offer | null, { durationMin }: Sample): string {
  if (!offer) {
    return '';
  }
  const packagesMin = coveredMin(offer.option);
  const day = Math.ceil(durationMin / MINUTES_PER_DAY);
  return `${offer.tariff.order} ${packagesMin} ${packagesMin >= durationMin} ${day}`;
}

function middleOf(left: Sample, right: Sample): number {
  return Math.floor((left.durationMin + right.durationMin) / 2);
}
