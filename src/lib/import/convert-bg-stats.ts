import { processInChunks, type ProgressReporter } from '@/lib/progress';
import { toIdentityKey } from '@/lib/text';

import { createGameIdResolver, getGameName, toSourceGame } from './bg-stats-games';
import { createPlayReader, type BgStatsReferences } from './bg-stats-plays';
import {
  bgStatsGameSchema,
  bgStatsLocationSchema,
  bgStatsPlayerSchema,
  type BgStatsFile,
  type BgStatsGame,
} from './bg-stats-schema';
import { createIdSequence, parseUuid } from './derived-ids';
import { describeUnusableRecord, type Finding } from './findings';
import {
  UNDATED_TIMESTAMP,
  type ImportSource,
  type SourceGame,
  type SourcePlay,
  type SourcePlayer,
} from './import-source';

/** Each record with the `id` that plays use to refer to it. */
type ReferenceEntries<Value> = [referenceId: string, value: Value][];

/** An absent `id` and an absent reference are both read as '', and must not resolve. */
function indexReferences<Value>(entries: ReferenceEntries<Value>): Map<string, Value> {
  return new Map(entries.filter(([referenceId]) => referenceId !== ''));
}

async function readGames(
  reporter: ProgressReporter,
  records: unknown[],
  unusableRecords: Finding[],
): Promise<ReferenceEntries<SourceGame>> {
  const games: BgStatsGame[] = [];
  await processInChunks(reporter, 'Reading games', records, (chunk) => {
    games.push(...chunk.map((record) => bgStatsGameSchema.parse(record)));
  });

  const namedGames = games.filter((game, index) => {
    const hasName = getGameName(game) !== '';
    if (!hasName)
      unusableRecords.push(describeUnusableRecord(`Game ${index + 1} in the file`, 'No name'));
    return hasName;
  });
  const resolveGameId = createGameIdResolver(namedGames);
  return namedGames.map((game) => [game.id, toSourceGame(game, resolveGameId(game))]);
}

function readPlayers(
  records: unknown[],
  unusableRecords: Finding[],
): ReferenceEntries<SourcePlayer> {
  const getNextId = createIdSequence('player');
  return records.flatMap((record, index): ReferenceEntries<SourcePlayer> => {
    const { id, uuid, name, isAnonymous, modificationDate } = bgStatsPlayerSchema.parse(record);
    if (isAnonymous) return [];
    if (name === '') {
      unusableRecords.push(describeUnusableRecord(`Player ${index + 1} in the file`, 'No name'));
      return [];
    }
    const playerId = parseUuid(uuid) ?? getNextId(toIdentityKey(name));
    const modifiedAt = modificationDate ?? UNDATED_TIMESTAMP;
    return [[id, { id: playerId, name, isGuest: false, modifiedAt }]];
  });
}

function readLocations(records: unknown[]): ReferenceEntries<string> {
  return records
    .map((record) => bgStatsLocationSchema.parse(record))
    .map(({ id, name }) => [id, name]);
}

/** Converts a BG Stats export or play file. Its tombstones are ignored: `plays` is authoritative. */
export async function convertBgStats(
  reporter: ProgressReporter,
  file: BgStatsFile,
): Promise<ImportSource> {
  const unusableRecords: Finding[] = [];
  const gameEntries = await readGames(reporter, file.games, unusableRecords);
  const playerEntries = readPlayers(file.players, unusableRecords);
  const references: BgStatsReferences = {
    games: indexReferences(gameEntries),
    players: indexReferences(playerEntries),
    locations: indexReferences(readLocations(file.locations)),
  };

  const plays: SourcePlay[] = [];
  const readPlay = createPlayReader(references);
  await processInChunks(reporter, 'Reading plays', [...file.plays.entries()], (chunk) => {
    for (const [index, record] of chunk) {
      const result = readPlay(record, index);
      if ('kind' in result) unusableRecords.push(result);
      else plays.push(result);
    }
  });

  return {
    format: file.about === '' ? 'bgStatsExport' : 'bgStatsPlayFile',
    games: gameEntries.map(([, game]) => game),
    players: playerEntries.map(([, player]) => player),
    plays,
    unusableRecords,
  };
}
