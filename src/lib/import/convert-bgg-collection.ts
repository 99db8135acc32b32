import * as z from 'zod';

import { processInChunks, type ProgressReporter } from '@/lib/progress';

import type { CollectionRow, CollectionTable } from './bgg-collection-table';
import { deriveId } from './derived-ids';
import { describeUnusableRecord, type Finding } from './findings';
import { UNDATED_TIMESTAMP, type ImportSource, type SourceGame } from './import-source';

/** A spreadsheet may group thousands (`1,200`, `1.200`, `1 200`) or add decimals (`60.0`). */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[.,'’\s]\d{3})+)(?:[.,]0{1,2})?$/;

/** The format writes 0 for an unknown number. An unreadable one is unknown too. */
const positiveIntegerSchema = z
  .string()
  .regex(INTEGER_PATTERN)
  .transform((text) => Number(text.replace(INTEGER_PATTERN, '$1').replace(/\D/g, '')) || null)
  .pipe(z.int().nullable())
  .catch(null);

const flagSchema = z
  .stringbool({ truthy: ['1', '1.0', 'true', 'yes'], falsy: ['', '0', '0.0', 'false', 'no'] })
  .default(false);

const rowSchema = z.object({
  objectname: z.string().min(1),
  objectid: positiveIntegerSchema.pipe(z.int()),
  numplays: positiveIntegerSchema,
  own: flagSchema,
  prevowned: flagSchema,
  wishlist: flagSchema,
  preordered: flagSchema,
  want: flagSchema,
  wanttobuy: flagSchema,
  wanttoplay: flagSchema,
  minplayers: positiveIntegerSchema,
  maxplayers: positiveIntegerSchema,
  playingtime: positiveIntegerSchema,
  maxplaytime: positiveIntegerSchema,
  minplaytime: positiveIntegerSchema,
  itemtype: z.string().toLowerCase().default(''),
  comment: z.string().default(''),
  privatecomment: z.string().default(''),
});

/** A spreadsheet may drop the empty cells at the end of a row, and these are often empty. */
const OMISSIBLE_COLUMNS = ['comment', 'privatecomment'];

function toSourceGame(row: z.output<typeof rowSchema>): SourceGame {
  return {
    id: deriveId('bgg-game', row.objectid),
    name: row.objectname,
    minPlayers: row.minplayers,
    maxPlayers: row.maxplayers,
    typicalMinutes: row.maxplaytime ?? row.playingtime ?? row.minplaytime,
    resultMode: null,
    isOwned: row.own,
    isPreviouslyOwned: row.prevowned,
    isWishlisted: row.wishlist || row.preordered || row.want || row.wanttobuy || row.wanttoplay,
    isPureExpansion: row.itemtype === 'expansion',
    hasUndatedPlays: row.numplays !== null,
    copyCount: 1,
    comments: [row.comment, row.privatecomment].filter(Boolean),
    modifiedAt: UNDATED_TIMESTAMP,
  };
}

function convertRow(row: CollectionRow, expectedColumns: string[]): SourceGame | Finding {
  const { rowNumber, cells } = row;
  const subject = cells.objectname ? `${cells.objectname} (row ${rowNumber})` : `Row ${rowNumber}`;
  if (row.hasExtraCells) return describeUnusableRecord(subject, 'More cells than columns');
  if (expectedColumns.some((name) => cells[name] === undefined)) {
    return describeUnusableRecord(subject, 'The row is incomplete');
  }

  const result = rowSchema.safeParse(cells);
  if (result.success) return toSourceGame(result.data);
  const columnName = String(result.error.issues[0]?.path[0]);
  const value = cells[columnName];
  const cause = value ? `“${value}” is not a valid ${columnName}` : `Its ${columnName} is empty`;
  return describeUnusableRecord(subject, cause);
}

export async function convertBggCollection(
  reporter: ProgressReporter,
  { columnNames, rows }: CollectionTable,
): Promise<ImportSource> {
  const expectedColumns = Object.keys(rowSchema.shape).filter(
    (name) => columnNames.includes(name) && !OMISSIBLE_COLUMNS.includes(name),
  );
  const games: SourceGame[] = [];
  const unusableRecords: Finding[] = [];
  await processInChunks(reporter, 'Reading games', rows, (chunk) => {
    for (const result of chunk.map((row) => convertRow(row, expectedColumns))) {
      if ('kind' in result) unusableRecords.push(result);
      else games.push(result);
    }
  });
  return { format: 'bggCollection', games, players: [], plays: [], unusableRecords };
}
