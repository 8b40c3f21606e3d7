import { foldName, simpleTrip, type Trip } from '@mennyi/pricing';
import { countGraphemes } from 'unicode-segmenter/grapheme';

export interface TripInput {
  mode: 'simple' | 'detailed';
  /** In simple mode it may still hold remembered Detailed inputs: price `tripOf(input)`. */
  trip: Trip;
}

export interface JourneyDraft extends TripInput {
  name: string;
  categories: string[];
  /** 0 when the person hasn't said. */
  timesPerMonth: number;
  lastCheapestHuf: number | null;
  lastCalcVersion: number | null;
  /** By `zone:ID` and `provider:ID`, so that one that has left the list can still be named. */
  names: Record<string, string>;
}

export interface Journey extends JourneyDraft {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export type NameProblem = 'empty' | 'tooLong' | 'taken';

export class JourneyNameError extends Error {
  readonly problem: NameProblem;

  constructor(problem: NameProblem) {
    super(`The journey's name is refused: ${problem}`);
    this.problem = problem;
  }
}

export const MAX_NAME_LENGTH = 40;

/** One character can carry any number of accents. Forty of the longest emoji still fit. */
const MAX_NAME_CODE_UNITS = 1_000;

/** The trip that is priced. */
export function tripOf({ mode, trip }: TripInput): Trip {
  return mode === 'simple' ? simpleTrip(trip.durationMin, trip.distanceKm) : trip;
}

export function tidyName(name: string): string {
  return name.trim().normalize();
}

/** Characters as a person counts them: a flag or a family emoji is one. */
export function nameLength(name: string): number {
  return countGraphemes(tidyName(name));
}

/** `ownId` is the journey being renamed, which may keep its name. */
export function nameProblem(
  name: string,
  journeys: readonly Pick<Journey, 'id' | 'name'>[],
  ownId?: string,
): NameProblem | null {
  const folded = foldName(name);
  if (folded === '') {
    return 'empty';
  }
  if (folded.length > MAX_NAME_CODE_UNITS || nameLength(name) > MAX_NAME_LENGTH) {
    return 'tooLong';
  }
  return journeys.some(other => other.id !== ownId && foldName(other.name) === folded)
    ? 'taken'
    : null;
}
