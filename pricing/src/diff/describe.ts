import { isMoney, type Field } from '../fields/field';
import { formatDuration, formatHuf, formatKm, formatNumber } from '../numbers/format';
import type { Language, Words } from '../numbers/language';
import type { Change } from './diffLists';

export type Effect = 'dearer' | 'cheaper' | 'changed' | 'added' | 'removed';

/** A change in words, for the Updates tab and the command line alike. */
export interface ChangeText {
  /** "VW e-up! · Plus"; empty for a field of the provider or the list. */
  subject: string;
  /** "Per minute 100 → 109 HUF" */
  text: string;
  effect: Effect;
}

export interface ChangeGroup {
  providerId: string | null;
  title: string;
  changes: Change[];
}

const YES: Words = { en: 'yes', hu: 'igen' };
const NO: Words = { en: 'no', hu: 'nem' };
/** For a value that reads as before, such as a note that changed in the other language only. */
const REWORDED: Words = { en: 'wording revised', hu: 'pontosított szöveg' };
const WHOLE_LIST: Words = { en: 'General', hu: 'Általános' };

export function groupChanges(changes: readonly Change[], language: Language): ChangeGroup[] {
  const groups = new Map<string | null, ChangeGroup>();
  for (const change of changes) {
    const { providerId, providerName } = change;
    const title = providerName ?? WHOLE_LIST[language];
    const group = groups.get(providerId) ?? { providerId, title, changes: [] };
    group.changes.push(change);
    groups.set(providerId, group);
  }
  return [...groups.values()];
}

export function describeChange(change: Change, language: Language): ChangeText {
  const { field } = change;
  const values = describeValues(change, language);
  // The plan comes first in the list, but people look for the vehicle.
  const [plan, vehicle, ...rest] = change.subject.map(name =>
    typeof name === 'string' ? name : name[language],
  );
  return {
    // "Vehicle: Kia Niro", when it comes or goes, needs only its plan beside it.
    subject: [vehicle, plan, ...rest].filter(name => name && name !== values).join(' · '),
    text: `${field.label[language]}${field.dearerWhen ? '' : ':'} ${values}`,
    effect: effectOf(change),
  };
}

function describeValues(change: Change, language: Language): string {
  const { field } = change;
  const say = (value: string | null, words?: Words): string =>
    value === null ? '' : (words?.[language] ?? formatValue(field, value, language));
  const old = say(change.old, change.oldWords);
  const next = say(change.new, change.newWords);
  if (!old || !next) {
    return old || next;
  }
  if (old === next) {
    return REWORDED[language];
  }
  return `${isMoney(field) ? formatNumber(Number(change.old), language) : old} → ${next}`;
}

function effectOf({ field, old, new: next }: Change): Effect {
  if (old === null || next === null) {
    return old === null ? 'added' : 'removed';
  }
  if (!field.dearerWhen) {
    return 'changed';
  }
  const moved = Number(next) > Number(old) ? 'higher' : 'lower';
  return moved === field.dearerWhen ? 'dearer' : 'cheaper';
}

function formatValue(field: Field, value: string, language: Language): string {
  switch (field.unit) {
    case 'minutes':
      return formatDuration(Number(value), language);
    case 'km':
      return formatKm(Number(value), language);
    case 'yesNo':
      return (value === 'true' ? YES : NO)[language];
    case 'choice':
      return field.choices?.[value]?.[language] ?? value;
    default:
      return isMoney(field) ? formatHuf(Number(value), language) : value;
  }
}
