import { diffLists, LIST_RANGES, MAX_LIST_BYTES, type DraftList } from '@mennyi/pricing';
import { largeChanges } from './largeChanges';

export interface Waivers {
  acceptLargeChanges?: boolean;
  allowSample?: boolean;
  /** After a restore, the same prices have to go out under a higher version. */
  aboveVersion?: number;
}

export class GuardError extends Error {}

/** Throws every reason why a valid list should not replace the live one. */
export function enforceGuards(live: DraftList | null, draft: DraftList, waivers: Waivers): void {
  const objections = sizeObjections(draft);
  if (live && waivers.aboveVersion === undefined && diffLists(live, draft).length === 0) {
    objections.push('There is no change from the live list. Did you save the file?');
  }
  if (draft.sample && !waivers.allowSample) {
    objections.push(
      'The list is marked as a sample. Once its prices are real, set "Sample prices" to no. ' +
        'To publish it as a sample, add --allow-sample.',
    );
  }
  const large = live && !waivers.acceptLargeChanges ? largeChanges(live, draft) : [];
  if (large.length > 0) {
    const heading = 'These are large changes. If they are right, add --accept-large-changes.';
    objections.push([heading, ...large].join('\n    '));
  }
  if (objections.length > 0) {
    throw new GuardError(['Nothing was published.', ...objections].join('\n- '));
  }
}

export function sizeObjections(draft: DraftList): string[] {
  const now = new Date().toISOString();
  const served = { ...draft, version: LIST_RANGES.version.max, publishedAt: now, validatedAt: now };
  const bytes = Buffer.byteLength(JSON.stringify(served));
  if (bytes <= MAX_LIST_BYTES) {
    return [];
  }
  return [
    `The list is too large to publish: it would be served as ${megabytes(bytes)}, and phones ` +
      `can keep ${megabytes(MAX_LIST_BYTES)}. Remove some tariffs, packages or notes.`,
  ];
}

function megabytes(bytes: number): string {
  return `${Math.ceil(bytes / 10_000) / 100} MB`;
}
