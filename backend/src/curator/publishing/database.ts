import type { PublishedLists } from '../../database';
import { GuardError } from './guards';

/** The database code is loaded here, on demand, so that the other commands need none of it. */
export async function withDatabase<Result>(
  work: (lists: PublishedLists) => Promise<Result>,
): Promise<Result> {
  const { readEnvironment } = await import('../../config/environment');
  const { parseSettings, serverSettingsSchema } = await import('../../config/settings');
  const needed = serverSettingsSchema.pick({ DATABASE_URL: true });
  const { DATABASE_URL } = parseSettings(needed, readEnvironment());

  const { failureReason, withPublishedLists } = await import('../../database');
  return withPublishedLists(DATABASE_URL, work).catch((error: unknown) => {
    throw error instanceof GuardError
      ? error
      : new Error(`The database at DATABASE_URL could not be used: ${failureReason(error)}.`);
  });
}
