import { describeRange, fitsRange, parseTyped, TRIP_RANGES, type Range } from '@mennyi/pricing';
import { Command, InvalidArgumentError, Option } from 'commander';
import { diff } from './commands/diff';
import { exportList } from './commands/export';
import { history } from './commands/history';
import { publish } from './commands/publish';
import { quote } from './commands/quote';
import { validate } from './commands/validate';
import { warn } from './terminal';

const LIST = 'a price list, .xlsx or .json';

/** Well below the highest possible version, so that a slip can't use up the numbers. */
const VERSIONS: Range = { min: 1, max: 1_000_000_000, decimals: 0 };

function numberOption(flags: string, description: string, range: Range): Option {
  return new Option(flags, description).argParser(text => {
    const typed = parseTyped(text);
    if (typed.ok && fitsRange(typed.value, range)) {
      return typed.value;
    }
    throw new InvalidArgumentError(
      !typed.ok && typed.problem === 'ambiguous'
        ? 'It can be read in two ways. Leave out the thousands mark.'
        : `It must be ${describeRange(range)}.`,
    );
  });
}

function examples(...lines: string[]): string {
  return ['\nExamples:', ...lines.map(line => `  npm run -s prices -- ${line}`)].join('\n');
}

const program = new Command('prices')
  .description(
    "Keeps Mennyi's price list current. Commands that touch published lists need DATABASE_URL, " +
      'in the environment or in .env.',
  )
  .showHelpAfterError('Add --help to see how to use it.')
  .addHelpText('after', examples('export prices.xlsx', 'publish prices.xlsx'));

program
  .command('export')
  .description('write the live list, another list or an empty template to a file')
  .argument('<out>', 'the file to write, .xlsx or .json')
  .addOption(new Option('--from <file>', 'convert this file').conflicts(['version', 'blank']))
  .addOption(numberOption('--version <n>', 'an earlier version', VERSIONS).conflicts('blank'))
  .option('--blank', 'an empty template')
  .option('--force', 'replace the file if it exists')
  .addHelpText('after', examples('export prices.xlsx', 'export old.xlsx --version 3'))
  .action(exportList);

program
  .command('validate')
  .description('list every fault of a file, each with its place and its remedy')
  .argument('<file>', LIST)
  .addHelpText('after', examples('validate prices.xlsx'))
  .action(validate);

program
  .command('diff')
  .description('show the changes that users will see, and how typical trips move')
  .argument('<file>', `${LIST}; alone, it is compared with the live list`)
  .argument('[other]', 'a newer list: the changes from the first file to this one are shown')
  .addHelpText('after', examples('diff prices.xlsx', 'diff old.json new.xlsx'))
  .action(diff);

program
  .command('publish')
  .description('validate a file, show its changes, ask, and make it the live list')
  .argument('<file>', LIST)
  .option('--yes', 'do not ask')
  .option(
    '--accept-large-changes',
    'allow what looks like a slip, such as a price that more than doubles or falls below half, or a provider that vanishes',
  )
  .option('--allow-sample', 'allow a list that is marked as a sample')
  .addOption(
    numberOption(
      '--above-version <n>',
      'after restoring a backup: number the list above n, the highest version ever served, even if it is unchanged',
      VERSIONS,
    ),
  )
  .addHelpText('after', examples('publish prices.xlsx', 'publish prices.xlsx --above-version 57'))
  .action(publish);

program
  .command('history')
  .description('list the published versions; to go back, export an old one and publish it')
  .action(history);

program
  .command('quote')
  .description('price one trip as a table, or a file of trips as JSON')
  .argument('<list>', LIST)
  .addOption(new Option('--trips <file>', 'a JSON array of trips').conflicts(['minutes', 'km']))
  .addOption(numberOption('--minutes <n>', 'the duration of one trip', TRIP_RANGES.durationMin))
  .addOption(numberOption('--km <n>', 'its distance', TRIP_RANGES.distanceKm))
  .addHelpText(
    'after',
    examples('quote prices.xlsx --minutes 20 --km 7,5', 'quote prices.json --trips trips.json'),
  )
  .action(quote);

function fail(error: NodeJS.ErrnoException): void {
  // A reader that has seen enough, such as `head`, is no failure.
  if (error.code !== 'EPIPE') {
    warn(error.message);
    // Not process.exit, which would cut off output that a pipe has not taken yet.
    process.exitCode = 1;
  }
}

process.stdout.on('error', fail);
program.parseAsync().catch(fail);
