import { readList } from '../files/listFile';
import { withDatabase } from '../publishing/database';
import { enforceGuards, GuardError, type Waivers } from '../publishing/guards';
import { reviewAgainstLive } from '../publishing/review';
import { confirm, say, warn } from '../terminal';

export async function publish(file: string, options: Waivers & { yes?: boolean }): Promise<void> {
  // Read once: saving the file again while the question is open must not change what goes out.
  const draft = await readList(file);
  const reviewed = await withDatabase(lists => lists.latest());
  say(`${reviewAgainstLive(reviewed, draft)}\n`);
  enforceGuards(reviewed, draft, options);
  if (!options.yes && !(await confirm('Publish this list?'))) {
    throw new Error('Nothing was published. To publish, answer yes, or add --yes.');
  }

  const { version } = await withDatabase(async lists => {
    if (options.aboveVersion !== undefined) {
      await lists.raiseNextVersionAbove(options.aboveVersion);
    }
    return lists.publish(draft, live => {
      if (live && live.version !== reviewed?.version) {
        warn(`Version ${live.version} was published meanwhile. Checking your list against it.`);
        say(`${reviewAgainstLive(live, draft)}\n`);
        enforceGuards(live, draft, options);
        // The answer was to other changes than these, which may undo a colleague's.
        if (!options.yes) {
          throw new GuardError(
            'Nothing was published. Read the changes above, then publish again.',
          );
        }
      }
    });
  });
  say(`Published version ${version}.`);
}
