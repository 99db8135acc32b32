import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import { sanitizeText } from '@/lib/text';
import { isZonedTimestamp, toZonedTimestamp } from '@/lib/timestamps';

// BG Stats files have no format version, and third-party writers omit most fields. Each field
// therefore has a fallback, and the converter decides whether a record is still usable.

/** The years are 1900 to 2999, because near year 0 or 9999 an offset leaves the storable range. */
const DATE_PATTERN = /^(?:19|2\d)\d\d-\d\d-\d\d/;

function readText(value: unknown): string {
  const isText = ['string', 'number', 'boolean'].includes(typeof value);
  return isText ? sanitizeText(String(value)).trim() : '';
}

function readFlag(value: unknown): boolean | null {
  const text = readText(value).toLowerCase();
  if (text === 'true' || text === '1') return true;
  return text === 'false' || text === '0' ? false : null;
}

/** The format writes 0 for an unknown number. */
function readPositiveInteger(value: unknown): number | null {
  const integer = Math.round(Number(readText(value)));
  return Number.isSafeInteger(integer) && integer > 0 ? integer : null;
}

/** A value without a zone is the device's local time. */
function readInstant(value: unknown): Date | null {
  const text = readText(value);
  const instant = DATE_PATTERN.test(text) ? parseISO(text) : null;
  return isValid(instant) ? instant : null;
}

function readZonedTimestamp(value: unknown): string | null {
  const instant = readInstant(value);
  if (!instant) return null;
  return isZonedTimestamp(readText(value)) ? readText(value) : toZonedTimestamp(instant);
}

/** Returns the non-empty texts under `keys` in a string that contains JSON. */
function readEmbeddedTexts(value: unknown, keys: string[]): string[] {
  try {
    const metaData = JSON.parse(readText(value) || '{}');
    return keys.map((key) => readText(metaData[key])).filter(Boolean);
  } catch {
    // BG Stats itself writes truncated metaData. The record around it is intact.
    return [];
  }
}

/** `read` never fails. A `catch` per absent field would build an issue, which triples the time. */
function createField<Value>(read: (value: unknown) => Value): z.ZodType<Value> {
  return z.unknown().default(null).transform(read);
}

export const textField = createField(readText);
export const flagField = createField((value) => readFlag(value) ?? false);
export const optionalFlagField = createField(readFlag);
export const positiveIntegerField = createField(readPositiveInteger);
export const zonedTimestampField = createField(readZonedTimestamp);
export const utcTimestampField = createField((value) => readInstant(value)?.toISOString() ?? null);

export function createEmbeddedTextsField(keys: string[]): z.ZodType<string[]> {
  return createField((value) => readEmbeddedTexts(value, keys));
}

/** Reads any value that is not an array as an empty one. */
export function createListField<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(itemSchema).default([]).catch([]);
}

/** Reads any value that is not an object as an object without members. */
export function createRecordSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const schema = z.object(shape);
  return schema.catch(() => schema.parse({}));
}
