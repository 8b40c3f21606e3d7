import { formatPath, tripSchema, type DraftList, type Path } from '@mennyi/pricing';
import { z } from 'zod';
import { cite, MAX_PROBLEMS_SHOWN, refusal, type Problem } from '../refusal';

const ids = z.array(z.string()).default([]);
const requestSchema = tripSchema.safeExtend({ heldPlanIds: ids, eligibility: ids });

/** A trip, with the plans and the eligibility of the person who takes it. */
export type TripRequest = z.infer<typeof requestSchema>;

export function checkTrips(file: string, input: unknown): TripRequest[] {
  if (!Array.isArray(input)) {
    throw new Error(
      `${file} must hold an array of trips, such as [{"durationMin": 20, "distanceKm": 10}].`,
    );
  }
  const requests: TripRequest[] = [];
  const problems: Problem[] = [];
  for (let at = 0; at < input.length && problems.length <= MAX_PROBLEMS_SHOWN; at++) {
    const { data, error } = requestSchema.safeParse(input[at], { reportInput: true });
    error?.issues.forEach(issue => problems.push(problemOf(issue, at)));
    if (data) {
      requests.push(data);
    }
  }
  if (problems.length > 0) {
    throw refusal(file, problems);
  }
  return requests;
}

function problemOf(issue: z.core.$ZodIssue, at: number): Problem {
  const path = issue.path as Path;
  const place = [`Trip ${at + 1}`, formatPath(path)].filter(Boolean).join(', ');
  if (issue.code === 'unrecognized_keys' && path.length === 0) {
    const known = Object.keys(requestSchema.shape).join(', ');
    return {
      place,
      message: `unknown field ${cite(issue.keys.join(', '))}. A trip has: ${known}.`,
    };
  }
  const text = typeof issue.input === 'string' ? `is the text ${cite(issue.input)}; ` : '';
  return { place, message: `${issue.input === undefined ? 'missing; ' : text}${issue.message}.` };
}

/** Ids that the list doesn't know. They change no total, but are likely to be typos. */
export function noticesOn(requests: readonly TripRequest[], { providers }: DraftList): string[] {
  const plans = providers.flatMap(provider => provider.plans);
  const zones = providers.flatMap(provider => provider.zones);
  const unknown = (known: { id: string }[], idsOf: (trip: TripRequest) => string[]): string[] => {
    const asked = new Set(requests.flatMap(idsOf));
    known.forEach(({ id }) => asked.delete(id));
    return [...asked];
  };
  return [
    ...unknown(plans, trip => trip.heldPlanIds).map(
      id => `The list has no plan "${id}", so holding it changes nothing.`,
    ),
    ...unknown(providers, trip => trip.discounts.map(discount => discount.providerId)).map(
      id => `The list has no provider "${id}", so its discount changes nothing.`,
    ),
    ...unknown(zones, trip => (trip.zoneId === null ? [] : [trip.zoneId])).map(
      id => `The list has no zone "${id}", so no rental can end there.`,
    ),
  ];
}
