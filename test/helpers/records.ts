import { upsertGames } from '@/repositories/game-records';
import { upsertPlayers } from '@/repositories/player-records';
import { appendRevisions } from '@/repositories/revision-writes';
import { gameSchema, type Game } from '@/schemas/game';
import { playSnapshotSchema, type PlayRevision, type PlaySnapshot } from '@/schemas/play';
import { playerSchema, type Player } from '@/schemas/player';
import type { ServiceContext } from '@/services/service-context';

import { generateTestId, TEST_START_TIME } from './test-context';

const TIMESTAMPS = { createdAt: TEST_START_TIME, updatedAt: TEST_START_TIME };

export function buildGame(overrides: Partial<Game> = {}) {
  return gameSchema.parse({
    id: generateTestId(),
    name: 'Azul',
    minPlayers: 2,
    maxPlayers: 4,
    typicalMinutes: 60,
    resultMode: 'highest',
    collectionStatus: 'owned',
    notes: '',
    photoPath: null,
    ...TIMESTAMPS,
    ...overrides,
  });
}

export function buildPlayer(nickname: string, overrides: Partial<Player> = {}) {
  const defaults = { id: generateTestId(), nickname, notes: '', active: true, ...TIMESTAMPS };
  return playerSchema.parse({ ...defaults, ...overrides });
}

export type SnapshotOptions = Partial<PlaySnapshot> & { scores?: number[] };

/** In a score mode the first player wins unless `scores` is given. A cooperative play is won. */
export function buildSnapshot(game: Game, players: Player[], options: SnapshotOptions = {}) {
  const resultMode = options.resultMode ?? game.resultMode;
  const direction = { highest: 1, lowest: -1, coop: 0, none: 0 }[resultMode];
  const { scores = players.map((_, index) => 50 - index * direction), ...overrides } = options;
  const coopOutcome = resultMode === 'coop' ? (options.coopOutcome ?? 'won') : null;
  const bestScore = direction > 0 ? Math.max(...scores) : Math.min(...scores);
  return playSnapshotSchema.parse({
    gameId: game.id,
    gameNameAtPlay: game.name,
    resultMode,
    playedAt: '2027-01-10T18:00:00+00:00',
    durationMinutes: 45,
    location: '',
    notes: '',
    coopOutcome,
    participants: players.map((player, index) => ({
      playerId: player.id,
      nicknameAtPlay: player.nickname,
      score: direction === 0 ? null : scores[index],
      isWinner: direction === 0 ? coopOutcome === 'won' : scores[index] === bestScore,
      seat: index + 1,
    })),
    ...overrides,
  });
}

export async function insertGame(context: ServiceContext, overrides: Partial<Game> = {}) {
  const game = buildGame(overrides);
  await upsertGames(context.database, [game]);
  return game;
}

export async function insertPlayers(context: ServiceContext, ...nicknames: string[]) {
  const players = nicknames.map((nickname) => buildPlayer(nickname));
  await upsertPlayers(context.database, players);
  return players;
}

/** Returns the play's `create` revision. */
export async function insertPlay(
  context: ServiceContext,
  game: Game,
  players: Player[],
  options: SnapshotOptions = {},
) {
  const play = { id: generateTestId(), createdAt: context.getCurrentTime().toISOString() };
  const revision: PlayRevision = {
    id: generateTestId(),
    playId: play.id,
    seq: 1,
    kind: 'create',
    reason: null,
    recordedAt: play.createdAt,
    snapshot: buildSnapshot(game, players, options),
  };
  await context.database
    .transaction()
    .execute((transaction) => appendRevisions(transaction, [play], [revision]));
  return revision;
}

export function saveGame(context: ServiceContext, game: Game, changes: Partial<Game>) {
  return upsertGames(context.database, [{ ...game, ...changes }]);
}

export function savePlayer(context: ServiceContext, player: Player, changes: Partial<Player>) {
  return upsertPlayers(context.database, [{ ...player, ...changes }]);
}

/** Appends the revision that follows `previous`, such as a void or a correction. */
export function insertNextRevision(
  context: ServiceContext,
  previous: PlayRevision,
  overrides: Partial<PlayRevision>,
) {
  const play = { id: previous.playId, createdAt: previous.recordedAt };
  const revision = { ...previous, id: generateTestId(), seq: previous.seq + 1, ...overrides };
  return context.database
    .transaction()
    .execute((transaction) => appendRevisions(transaction, [play], [revision]));
}
