import { withDatabase } from '../publishing/database';
import { say, table } from '../terminal';

export async function history(): Promise<void> {
  const publications = await withDatabase(lists => lists.history());
  const rows = publications.map(({ version, publishedAt }, at) => [
    String(version),
    // Swedish writes 2027-01-31 09:00:00.
    publishedAt.toLocaleString('sv', { timeZone: 'Europe/Budapest' }),
    at === 0 ? 'live' : '',
  ]);
  say(
    rows.length > 0
      ? table({ Version: 'right', 'Published (Budapest time)': 'left', State: 'left' }, rows)
      : 'Nothing is published yet.',
  );
}
