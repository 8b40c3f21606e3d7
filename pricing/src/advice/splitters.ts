import type { Offer } from '../estimate/option';
import { MINUTES_PER_DAY } from '../numbers/format';
import type { Sample } from './standings';
import { coveredMin, nextStep } from './steps';

/** As parts of the chart's width. The finest is a few pixels. */
const WIDEST_GAP = 1 / 30;
const FINEST_GAP = 1 / 120;

/** A duration strictly between two samples that is worth pricing too, if there is one. */
export type Splitter = (left: Sample, right: Sample) => number | null;

/** Evenly, and then where a line isn't straight: steps to the minute, bends to the finest gap. */
export function atStepsAndBends(spanMin: number): Splitter {
  return (left, right) => {
    const width = (right.durationMin - left.durationMin) / spanMin;
    const middleMin = middleOf(left, right);
    if (width > WIDEST_GAP) {
      return middleMin;
    }
    const bent = left.standings.flatMap(({ offer }, index) => {
      const later = right.standings[index]?.offer ?? null;
      const straight = offer && later && billedAlike(offer, left, later, right);
      return straight ? [] : [offer, later].flatMap(one => (one ? [one.tariff] : []));
    });
    if (bent.length === 0) {
      return null;
    }
    const stepMin = [middleMin, left.durationMin]
      .map(fromMin => Math.min(...bent.map(tariff => nextStep(tariff, fromMin))))
      .find(step => step < right.durationMin);
    if (stepMin !== undefined) {
      return besideStep(stepMin, left);
    }
    return width > FINEST_GAP ? middleMin : null;
  };
}

/** While no total falls, a rival that starts at the leader's closing price can't undercut it. */
export const whereRivalsMayLead: Splitter = (left, right) => {
  const risesUntilMin = Math.min(...left.standings.map(standing => standing.risesUntilMin));
  if (risesUntilMin < right.durationMin) {
    return besideStep(risesUntilMin, left);
  }
  const closingHuf = right.cheapest?.totalHuf ?? Infinity;
  const contested = left.standings.some(
    ({ offer }) =>
      offer && offer.totalHuf < closingHuf && offer.tariff.plan.provider !== right.leader,
  );
  return contested ? middleOf(left, right) : null;
};

export const atNewLeader: Splitter = (left, right) =>
  left.leader === right.leader ? null : middleOf(left, right);

function billedAlike(offer: Offer, left: Sample, later: Offer, right: Sample): boolean {
  const packagesEnd = coveredMin(offer.option);
  return (
    offer.tariff === later.tariff &&
    packagesEnd === coveredMin(later.option) &&
    (packagesEnd < left.durationMin || packagesEnd >= right.durationMin) &&
    Math.ceil(left.durationMin / MINUTES_PER_DAY) === Math.ceil(right.durationMin / MINUTES_PER_DAY)
  );
}

/** The step's last minute, and once that is priced, the minute after it. */
function besideStep(stepMin: number, left: Sample): number {
  return Math.max(stepMin, left.durationMin + 1);
}

function middleOf(left: Sample, right: Sample): number {
  return Math.floor((left.durationMin + right.durationMin) / 2);
}
