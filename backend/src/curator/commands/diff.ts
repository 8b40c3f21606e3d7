import { readList } from '../files/listFile';
import { withDatabase } from '../publishing/database';
import { reviewAgainstLive, reviewOf } from '../publishing/review';
import { say } from '../terminal';

export async function diff(file: string, other: string | undefined): Promise<void> {
  const list = await readList(file);
  if (other === undefined) {
    say(reviewAgainstLive(await withDatabase(lists => lists.latest()), list));
  } else {
    say(`From ${file} to ${other}:\n\n${reviewOf(list, await readList(other))}`);
  }
}
