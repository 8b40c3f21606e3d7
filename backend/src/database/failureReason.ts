import { DrizzleQueryError } from 'drizzle-orm';

/** Why a database call failed, in one line that holds no password and no query. */
export function failureReason(error: unknown): string {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  // A host with several addresses fails with one error for each, and no message of its own.
  const { message, errors } = cause as Error & { errors?: Error[] };
  return errors?.map(failureReason).join(', ') ?? message;
}
