import { prepareList, rankTrip, simpleTrip, type PreparedList } from '@mennyi/pricing';
import { pipeline } from 'node:stream/promises';
import { readJson } from '../files/json';
import { readList } from '../files/listFile';
import { estimateOf } from '../quoting/estimate';
import { quoteTable } from '../quoting/quoteTable';
import { checkTrips, noticesOn, type TripRequest } from '../quoting/trips';
import { say, warn } from '../terminal';

interface QuoteOptions {
  trips?: string;
  minutes?: number;
  km?: number;
}

export async function quote(file: string, { trips, minutes, km }: QuoteOptions): Promise<void> {
  if (trips !== undefined) {
    const list = await readList(file);
    const requests = checkTrips(trips, await readJson(trips));
    noticesOn(requests, list).forEach(warn);
    await pipeline(asJson(prepareList(list), requests), process.stdout);
  } else if (minutes !== undefined && km !== undefined) {
    say(quoteTable(await readList(file), simpleTrip(minutes, km)));
  } else {
    throw new Error('Give a trip with both --minutes and --km, or a file of trips with --trips.');
  }
}

/** A trip a line, so that the output can be far larger than memory. */
function* asJson(list: PreparedList, requests: TripRequest[]): Generator<string> {
  yield '[';
  for (const [at, { heldPlanIds, eligibility, ...trip }] of requests.entries()) {
    const rows = rankTrip(list, trip, { heldPlanIds, eligibility, disabledProviderIds: [] });
    yield `${at > 0 ? ',' : ''}\n${JSON.stringify(rows.map(row => estimateOf(row, trip)))}`;
  }
  yield '\n]\n';
}
