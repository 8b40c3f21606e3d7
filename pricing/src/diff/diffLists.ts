import type { Field } from '../fields/field';
import { TARIFF_FIELDS, ZONE_FIELDS } from '../fields/tables';
import type { Words } from '../numbers/language';
import type { DraftList } from '../schema/priceList';
import { outlineList, type Outline } from './outline';
import { readingsOf, unlikeFields, type Reading } from './readings';

export interface Change {
  /** Null for what belongs to the whole list, such as the taxi fare. */
  providerId: string | null;
  providerName: string | null;
  path: string;
  /** The plan, vehicle, package or zone that changed, the widest first. */
  subject: (Words | string)[];
  field: Field;
  old: string | null;
  new: string | null;
  /** For notes, categories and requirements: what people call the two values. */
  oldWords?: Words;
  newWords?: Words;
}

type Place = Pick<Change, 'providerId' | 'providerName' | 'path' | 'subject'>;

interface Diff {
  old: DraftList;
  new: DraftList;
  changes: Change[];
}

/** What differs between two valid lists, apart from order and stamps. Without `before`, all is new. */
export function diffLists(before: DraftList | null, after: DraftList): Change[] {
  const old = before ?? { currency: after.currency, sample: after.sample, providers: [] };
  const diff: Diff = { old, new: after, changes: [] };
  const root: Place = { providerId: null, providerName: null, path: '', subject: [] };
  compare(diff, outlineList(old), outlineList(after), root);
  return diff.changes;
}

function compare(diff: Diff, before: Outline, after: Outline, parent: Place): void {
  // An update leaves most tariffs and packages alone, and this is the quickest way to tell.
  const withinPlan = parent.subject.length > 0;
  if (withinPlan && JSON.stringify(before.item) === JSON.stringify(after.item)) {
    return;
  }
  const place = enter(parent, after);
  const fields = unlikeFields(before.item, after.item, after.fields);
  const olds = readingsOf(diff.old, before.item, fields);
  readingsOf(diff.new, after.item, fields).forEach((reading, at) => {
    if (olds[at]?.value !== reading.value) {
      record(diff, place, reading, { old: olds[at], new: reading });
    }
  });

  const unmatched = new Map(before.children().map(child => [child.key, child]));
  for (const child of after.children()) {
    const match = unmatched.get(child.key);
    unmatched.delete(child.key);
    if (match) {
      compare(diff, match, child, place);
    } else {
      announce(diff, child, 'new', place);
    }
  }
  for (const child of unmatched.values()) {
    announce(diff, child, 'old', place);
  }
}

/** Reports an item that only one side has, and what a new one holds, down to vehicles. */
function announce(diff: Diff, node: Outline, side: 'old' | 'new', parent: Place): void {
  const place = enter(parent, node);
  // A zone that goes is named, lest it read as a fee that was abolished.
  const headlineKey = side === 'old' && node.fields === ZONE_FIELDS ? 'name' : node.headline;
  const headline = readingsOf(diff[side], node.item, node.fields).find(
    ({ key }) => key === headlineKey,
  );
  if (headline) {
    record(diff, place, headline, { [side]: headline });
  }
  if (side === 'new' && node.fields !== TARIFF_FIELDS) {
    node.children().forEach(child => announce(diff, child, side, place));
  }
}

function record(
  diff: Diff,
  place: Place,
  { key, field }: Reading,
  sides: { old?: Reading; new?: Reading },
): void {
  diff.changes.push({
    providerId: place.providerId,
    providerName: place.providerName,
    subject: place.subject,
    path: place.path + key,
    field,
    old: sides.old?.value ?? null,
    new: sides.new?.value ?? null,
    oldWords: sides.old?.words,
    newWords: sides.new?.words,
  });
}

function enter(parent: Place, { key, name, provider }: Outline): Place {
  return {
    providerId: provider?.id ?? parent.providerId,
    providerName: provider?.name ?? parent.providerName,
    path: key && `${parent.path}${key}/`,
    subject: name === null ? parent.subject : [...parent.subject, name],
  };
}
