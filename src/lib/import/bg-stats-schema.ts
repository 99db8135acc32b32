import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import { sanitizeText } from '@/lib/text';
import { isZonedTimestamp, toZonedTimestamp } from '@/lib/timestamps';

// BG Stats files have no format version, and third-party writers omit most fields. Each field
// therefore has a fallback, and the converter decides whether a record is still usable.

const textSchema = z
  .union([z.string(), z.number()])
  .transform((value) => sanitizeText(String(value)).trim())
  .catch('');

const booleanSchema = z.union([z.boolean(), z.literal([0, 1])]).transform(Boolean);
const flagSchema = booleanSchema.catch(false);
const optionalFlagSchema = booleanSchema.nullable().catch(null);

/** The format writes 0 for an unknown number. */
const positiveIntegerSchema = textSchema.transform((text) => {
  const value = Math.round(Number(text));
  return Number.isSafeInteger(value) && value > 0 ? value : null;
});

/** A full date in the years 1900 to 2999. Near year 0 or 9999 an offset leaves the storable range. */
const DATE_PATTERN = /^(?:19|2\d)\d\d-\d\d-\d\d/;

/** Yields a zoned timestamp. A value without a zone is the device's local time. */
const timestampSchema = textSchema.transform((text) => {
  if (!DATE_PATTERN.test(text)) return null;
  if (isZonedTimestamp(text)) return text;
  const instant = parseISO(text);
  return isValid(instant) ? toZonedTimestamp(instant) : null;
});

function parseEmbeddedJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    // BG Stats itself writes truncated metaData. The record around it is intact.
    return {};
  }
}

/** Yields the non-empty texts under `keys` in a string that contains JSON. */
function createCommentsSchema(keys: string[]): z.ZodType<string[]> {
  return z
    .preprocess(parseEmbeddedJson, z.record(z.string(), z.unknown()))
    .transform((metaData) => keys.map((key) => textSchema.parse(metaData[key])).filter(Boolean))
    .catch([]);
}

/** Reads any value that is not an object as an object without members. */
function createRecordSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const schema = z.object(shape);
  return schema.catch(() => schema.parse({}));
}

const copySchema = createRecordSchema({
  statusOwned: flagSchema,
  statusPrevOwned: flagSchema,
  statusWishlist: flagSchema,
  statusPreordered: flagSchema,
  statusWantInTrade: flagSchema,
  statusWantToBuy: flagSchema,
  statusWantToPlay: flagSchema,
  metaData: createCommentsSchema(['PublicComment', 'PrivateComment']),
});

export const bgStatsGameSchema = createRecordSchema({
  id: textSchema,
  uuid: textSchema,
  name: textSchema,
  bggName: textSchema,
  bggId: positiveIntegerSchema,
  modificationDate: timestampSchema,
  cooperative: flagSchema,
  noPoints: flagSchema,
  highestWins: optionalFlagSchema,
  minPlayerCount: positiveIntegerSchema,
  maxPlayerCount: positiveIntegerSchema,
  minPlayTime: positiveIntegerSchema,
  maxPlayTime: positiveIntegerSchema,
  isBaseGame: flagSchema,
  isExpansion: flagSchema,
  copies: z.array(copySchema).catch([]),
  metaData: createCommentsSchema(['GameNotes']),
});
export type BgStatsGame = z.output<typeof bgStatsGameSchema>;

export const bgStatsPlayerSchema = createRecordSchema({
  id: textSchema,
  uuid: textSchema,
  name: textSchema,
  isAnonymous: flagSchema,
  modificationDate: timestampSchema,
});

export const bgStatsLocationSchema = createRecordSchema({ id: textSchema, name: textSchema });

const playerScoreSchema = createRecordSchema({
  playerRefId: textSchema,
  score: textSchema,
  winner: flagSchema,
  team: textSchema,
});

export const bgStatsPlaySchema = createRecordSchema({
  uuid: textSchema,
  gameRefId: textSchema,
  locationRefId: textSchema,
  playDate: timestampSchema,
  entryDate: timestampSchema,
  modificationDate: timestampSchema,
  durationMin: positiveIntegerSchema,
  scoringSetting: positiveIntegerSchema,
  comments: textSchema,
  board: textSchema,
  ignored: flagSchema,
  usesTeams: flagSchema,
  expansionPlays: z.array(createRecordSchema({ gameRefId: textSchema })).catch([]),
  playerScores: z.array(playerScoreSchema).catch([]),
});
export type BgStatsPlay = z.output<typeof bgStatsPlaySchema>;

const recordListSchema = z.array(z.unknown());

export const bgStatsFileSchema = z.object({
  /** Only a play file has this member. */
  about: textSchema,
  games: recordListSchema,
  players: recordListSchema,
  plays: recordListSchema,
  locations: recordListSchema.catch([]),
});
export type BgStatsFile = z.output<typeof bgStatsFileSchema>;

/** Converts the output of a timestamp field. */
export function toUtcTimestamp(zonedTimestamp: string | null, fallback: string): string {
  return zonedTimestamp === null ? fallback : new Date(zonedTimestamp).toISOString();
}
