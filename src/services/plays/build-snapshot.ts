import type { Database } from '@/database/tables';
import { AppError } from '@/lib/errors';
import { selectGamesByIds } from '@/repositories/game-records';
import { selectPlayersByIds } from '@/repositories/player-records';
import { playSnapshotSchema, type PlayInput, type PlaySnapshot } from '@/schemas/play';

/** Adds names and seats to `input`. A game or player in `previousSnapshot` keeps its name from there. */
export async function buildSnapshot(
  database: Database,
  input: PlayInput,
  previousSnapshot?: PlaySnapshot,
): Promise<PlaySnapshot> {
  const [game] = await selectGamesByIds(database, [input.gameId]);
  if (!game) {
    throw new AppError(`Game ${input.gameId} does not exist`, {
      userMessage: 'That game has been deleted. Choose another.',
    });
  }

  const players = await selectPlayersByIds(
    database,
    input.participants.map(({ playerId }) => playerId),
  );
  const nicknames = new Map(players.map(({ id, nickname }) => [id, nickname]));
  for (const { playerId, nicknameAtPlay } of previousSnapshot?.participants ?? []) {
    nicknames.set(playerId, nicknameAtPlay);
  }

  const participants = input.participants.map(({ playerId, score, isWinner }, index) => {
    const nicknameAtPlay = nicknames.get(playerId);
    if (nicknameAtPlay === undefined) {
      throw new AppError(`Player ${playerId} does not exist`, {
        userMessage: 'One of these players has been deleted. Remove them, then save.',
      });
    }
    return { playerId, nicknameAtPlay, score, isWinner, seat: index + 1 };
  });

  const gameNameAtPlay =
    previousSnapshot?.gameId === game.id ? previousSnapshot.gameNameAtPlay : game.name;
  return playSnapshotSchema.parse({ ...input, gameNameAtPlay, participants });
}
