import { applyEdit } from '@/lib/apply-edit';
import { AppError } from '@/lib/errors';
import { parseInput } from '@/lib/parse-input';
import { upsertPlayers } from '@/repositories/player-records';
import { deletePlayerRow, selectActivePlayerByNickname } from '@/repositories/player-roster';
import type { Player } from '@/schemas/player';
import { playerFormSchema, type PlayerFormValues } from '@/schemas/player-form';

import type { ServiceContext } from '../service-context';
import { canDeletePlayer, getPlayer } from './player-queries';

function writePlayer({ database }: ServiceContext, player: Player): Promise<Player> {
  return database.transaction().execute(async (transaction) => {
    const duplicate = await selectActivePlayerByNickname(transaction, player.nickname);
    if (player.active && duplicate && duplicate.id !== player.id) {
      throw new AppError(`nickname is used by active player ${duplicate.id}`, {
        userMessage: `You already have a player called ${duplicate.nickname}. Choose another nickname.`,
        fieldName: 'nickname',
      });
    }
    await upsertPlayers(transaction, [player]);
    return player;
  });
}

export async function createPlayer(
  context: ServiceContext,
  values: PlayerFormValues,
): Promise<Player> {
  const fields = parseInput(playerFormSchema, values);
  const createdAt = context.getCurrentTime().toISOString();
  const player = { id: context.generateId(), ...fields, createdAt, updatedAt: createdAt };
  return writePlayer(context, player);
}

/** Also deactivates and reactivates a player, through `values.active`. */
export async function updatePlayer(
  context: ServiceContext,
  playerId: string,
  values: PlayerFormValues,
): Promise<Player> {
  const fields = parseInput(playerFormSchema, values);
  const player = await getPlayer(context, playerId);
  return writePlayer(context, applyEdit(player, fields, context.getCurrentTime()));
}

export function reactivatePlayer(context: ServiceContext, player: Player): Promise<Player> {
  return updatePlayer(context, player.id, { ...player, active: true });
}

export async function deletePlayer(context: ServiceContext, playerId: string): Promise<void> {
  if (!(await canDeletePlayer(context, playerId))) {
    throw new AppError(`Player ${playerId} is referenced by a revision`, {
      userMessage: 'This player is part of your play history. Deactivate them instead.',
    });
  }
  await deletePlayerRow(context.database, playerId);
}
