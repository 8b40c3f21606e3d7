import type { PublishedLists } from '@mennyi/backend/src/database';
import { sampleList } from '../samples';

class NotTheFirstList extends Error {}

/** Publishes the sample only as a database's very first list. Says whether it did. */
export async function seedSample(lists: PublishedLists): Promise<boolean> {
  try {
    await lists.publish(sampleList, (_live, next) => {
      // A restored database may be empty while phones hold its real prices; its numbering shows it.
      if (next.version > 1) {
        throw new NotTheFirstList();
      }
    });
    return true;
  } catch (error) {
    if (error instanceof NotTheFirstList) {
      return false;
    }
    throw error;
  }
}
