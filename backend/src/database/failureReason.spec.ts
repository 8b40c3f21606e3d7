import { DrizzleQueryError } from 'drizzle-orm';
import { failureReason } from './failureReason';

it("gives each address's failure, and leaves the query out", () => {
  const cause = new AggregateError([new Error('refused at A'), new Error('refused at B')]);
  expect(failureReason(new DrizzleQueryError('select $1', ['a list'], cause))).toBe(
    'refused at A, refused at B',
  );
});
