import { isNest, type Field, type FieldTable, type Nest } from '@mennyi/pricing';
import { z } from 'zod';

/** A provider, plan, tariff or any other part of a list, before it is known to be valid. */
export type Item = Record<string, unknown>;

export interface Column {
  field: Field;
  key: string;
  /** The nested object that holds the value, as `airportFees` holds `toHuf`. */
  group?: string;
  /** What an empty cell stands for. */
  whenEmpty: 'fault' | 'absent' | 'null' | 'foundOrMade';
}

/** The columns by which a row points at a row of another sheet. */
export interface Link {
  target: Sheet;
  names: Column[];
  id: Column;
}

export interface Sheet {
  name: string;
  about: string;
  fields: FieldTable;
  schema: z.ZodType;
  parent?: Link;
  /** For a map, what its keys are the ids of. */
  keyedBy?: Link;
  values: Column[];
  /** The value that other sheets call its rows by. */
  title?: Column;
  /** The id that a new row is given. */
  id?: Column;
  /** All of them, as exported: names first, ids last. */
  columns: Column[];
}

/** Each list or map of the format is a sheet, with a row for each of its items. */
export interface ItemSheet extends Sheet {
  /** Where its items are kept: under this key of an item of that sheet. */
  home: { sheet: Sheet; key: string; optional: boolean };
}

/** Its columns follow from the field table and the schema, so a new field needs nothing here. */
export function sheet(
  name: string,
  owner: Sheet,
  key: string,
  options: { about: string; title?: string; keyedBy?: Sheet },
): ItemSheet {
  const { fields } = owner.fields[key] as Nest;
  const schema = schemaAt(owner.schema, key);
  const values = columnsOf(fields, schema);
  const title = values.find(column => column.key === options.title);
  const parent = linkTo(owner);
  const keyedBy = options.keyedBy && linkTo(options.keyedBy);
  // The id of a label is the word that other sheets use, so only the curator can give it.
  const id = title || parent ? values.find(column => column.key === 'id') : undefined;
  if (id) {
    id.whenEmpty = 'foundOrMade';
  }
  if (keyedBy && parent) {
    // A plan and its zones have one provider, which a row names once.
    keyedBy.names.splice(0, 1, ...parent.names.slice(0, 1));
  }
  const own = values.filter(column => column.field !== parent?.id.field);
  const links = [parent, keyedBy].filter(link => link !== undefined);
  const columns = new Set([
    ...links.flatMap(link => link.names),
    ...own.filter(column => column !== id),
    ...own,
    ...links.map(link => link.id),
  ]);
  const home = { sheet: owner, key, optional: schema.safeParse(undefined).success };
  const { about } = options;
  return {
    name,
    about,
    fields,
    schema,
    home,
    parent,
    keyedBy,
    values: own,
    title,
    id,
    columns: [...columns],
  };
}

function linkTo(target: Sheet): Link | undefined {
  const { parent, title, id } = target;
  const names = [...(parent?.names ?? []), ...(title ? [title] : [])];
  return id && { target, names: names.map(name => ({ ...name })), id: { ...id } };
}

export function columnsOf(fields: FieldTable, schema: z.ZodType): Column[] {
  return Object.entries(fields).flatMap(([key, field]): Column[] => {
    const own = schemaAt(schema, key);
    if (isNest(field)) {
      const inner = field.holds === 'object' ? columnsOf(field.fields, own) : [];
      return inner.map(column => ({ ...column, group: key, whenEmpty: 'absent' }));
    }
    const takes = (value: unknown): boolean => own.safeParse(value).success;
    return [
      { field, key, whenEmpty: takes(undefined) ? 'absent' : takes(null) ? 'null' : 'fault' },
    ];
  });
}

/** The schema of one field of an object, or of the items of a list or a map. */
function schemaAt(schema: unknown, key: string): z.ZodType {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodArray) {
    return schemaAt(schema.unwrap(), key);
  }
  return (
    schema instanceof z.ZodRecord ? schema.valueType : (schema as z.ZodObject).shape[key]
  ) as z.ZodType;
}
