import * as z from 'zod';

import { formatNumber } from '@/lib/format-values';
import { countCodePoints, sanitizeText } from '@/lib/text';
import { isUtcTimestamp, isZonedTimestamp } from '@/lib/timestamps';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export const idSchema = z.string().regex(new RegExp(`^${UUID}$`));
export const photoFileNameSchema = z.string().regex(new RegExp(`^${UUID}\\.jpg$`));
export const utcTimestampSchema = z.string().refine(isUtcTimestamp);
export const zonedTimestampSchema = z.string().refine(isZonedTimestamp);

function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countCodePoints(text) <= maxLength;
}

/** Validates text in a stored record. It never changes the value, which checksums cover. */
export function createStoredTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => isWithinLength(text, maxLength) && sanitizeText(text) === text);
}

/** Sanitizes and trims typed text. The text may be empty unless `requiredMessage` is given. */
export function createTextInputSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  const schema = z
    .string()
    .overwrite((text) => sanitizeText(text).trim())
    .refine(
      (text) => isWithinLength(text, maxLength),
      `Use ${formatNumber(maxLength)} characters or fewer.`,
    );
  return requiredMessage === undefined ? schema : schema.min(1, requiredMessage);
}

/** Accepts digits only: `Number` alone would read "1.000" as 1 and "1e2" as 100. */
export function createCountInputSchema(maximum: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= maximum,
      `Enter a whole number from 1 to ${formatNumber(maximum)}.`,
    )
    .transform(Number);
}
