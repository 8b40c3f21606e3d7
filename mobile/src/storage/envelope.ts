import { buf as crc32 } from 'crc-32';
import { z } from 'zod';
import { utf8 } from '../api/utf8';

export interface DocumentFormat<Value> {
  version: number;
  /** Throws when the data isn't a valid value. */
  parse: (data: unknown) => Value;
}

export type Contents<Value> =
  | { state: 'whole'; value: Value }
  | { state: 'missing' | 'damaged' | 'laterFormat'; value?: undefined };

const DATA_FIELD = '"data":';

// A later release may change everything but `format`.
const envelopeSchema = z.looseObject({ format: z.int().positive() });

export function seal<Value>(format: DocumentFormat<Value>, value: Value): string {
  const data = JSON.stringify(format.parse(value));
  return `{"format":${format.version},"checksum":${checksum(data)},${DATA_FIELD}${data}}`;
}

export function unseal<Value>(format: DocumentFormat<Value>, text: string | null): Contents<Value> {
  if (text === null) {
    return { state: 'missing' };
  }
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.format > format.version) {
      return { state: 'laterFormat' };
    }
    const data = text.slice(text.indexOf(DATA_FIELD) + DATA_FIELD.length, -1);
    return envelope.checksum === checksum(data)
      ? { state: 'whole', value: format.parse(envelope.data) }
      : { state: 'damaged' };
  } catch {
    return { state: 'damaged' };
  }
}

/** Of bytes, which Hermes walks much faster than a string. */
export function checksum(text: string): number {
  return crc32(utf8(text));
}
