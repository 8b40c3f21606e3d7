import {
  billingName,
  breakdownOf,
  checkPublished,
  describeChange,
  diffLists,
  formatHuf,
  prepareList,
  rankTrip,
  type PriceList,
  type Profile,
  type Trip,
} from '@mennyi/pricing';

export interface Question {
  list: PriceList;
  trips: Trip[];
  profile: Profile;
}

/** All that the app asks of the engine, as plain data that two runtimes can be compared on. */
export function main(questions: Question[]): object[] {
  return questions.map(({ list, trips, profile }, at) => {
    const prepared = prepareList(list);
    return {
      valid: checkPublished(list).ok,
      refusal: checkPublished({ ...list, version: 0.5, validatedAt: 'today' }),
      changes: diffLists(questions[at - 1]?.list ?? null, list).map(change =>
        describeChange(change, 'hu'),
      ),
      rankings: trips.map(trip =>
        rankTrip(prepared, trip, profile).map(row => ({
          tariffId: row.tariff.source.id,
          billing: billingName(row.option, 'hu'),
          total: formatHuf(row.totalHuf, 'hu'),
          alternativeHuf: row.alternative?.totalHuf,
          lines: breakdownOf(row, trip),
        })),
      ),
    };
  });
}
