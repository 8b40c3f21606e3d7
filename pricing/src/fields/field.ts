import type { Words } from '../numbers/language';

export type MoneyUnit = 'HUF' | 'HUF/min' | 'HUF/km' | 'HUF/kWh';
export type NumberUnit = MoneyUnit | 'minutes' | 'days' | 'km' | 'number';
export type Unit = NumberUnit | 'id' | 'text' | 'date' | 'yesNo' | 'choice' | 'flags';

/** A field that holds one value. */
export interface Field {
  label: Words;
  unit: Unit;
  /** Which way the value moves when trips get dearer. */
  dearerWhen?: 'higher' | 'lower';
  /** The value that leaving the field out stands for, where there is one. */
  whenAbsent?: number | boolean;
  choices?: Record<string, Words>;
  /** Where the list keeps the names of this field's keys. */
  labelledBy?: 'categoryLabels' | 'eligibilityLabels';
}

/** A field that holds more: one object, a list of them, or a map from ids to values. */
export interface Nest {
  label: Words;
  holds: 'object' | 'list' | 'map';
  fields: FieldTable;
}

export type FieldTable = Record<string, Field | Nest>;

/** The compiler refuses a table that lacks one of the schema's fields. */
export type FieldsOf<Item> = Record<keyof Item, Field | Nest>;

export function isNest(entry: Field | Nest): entry is Nest {
  return 'holds' in entry;
}

export function isMoney({ unit }: Field): boolean {
  return unit.startsWith('HUF');
}

export function field(unit: Unit, en: string, hu: string, more: Partial<Field> = {}): Field {
  return { unit, label: { en, hu }, ...more };
}

export function price(unit: MoneyUnit, en: string, hu: string, more: Partial<Field> = {}): Field {
  return field(unit, en, hu, { dearerWhen: 'higher', ...more });
}

export function nest(holds: Nest['holds'], en: string, hu: string, fields: FieldTable): Nest {
  return { holds, label: { en, hu }, fields };
}
