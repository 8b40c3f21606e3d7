import type { DraftList } from '@mennyi/pricing';
import { readList, writeList } from '../files/listFile';
import { withDatabase } from '../publishing/database';
import { summaryOf } from '../publishing/review';
import { say } from '../terminal';

interface ExportOptions {
  from?: string;
  version?: number;
  blank?: boolean;
  force?: boolean;
}

export async function exportList(out: string, options: ExportOptions): Promise<void> {
  const list = await chosenList(options);
  await writeList(out, list, options.force === true);
  say(`Wrote ${out}: ${options.blank ? 'an empty template' : summaryOf(list)}.`);
}

async function chosenList({ from, version, blank }: ExportOptions): Promise<DraftList> {
  if (blank) {
    return { currency: 'HUF', providers: [] };
  }
  if (from !== undefined) {
    return readList(from);
  }
  const list = await withDatabase(lists => (version ? lists.byVersion(version) : lists.latest()));
  if (!list) {
    throw new Error(
      version
        ? `There is no version ${version}. The history command lists those that were published.`
        : 'Nothing is published yet. Start with --blank, or with --from FILE.',
    );
  }
  return list;
}
