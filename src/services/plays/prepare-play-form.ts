import { resolveIds } from '@/lib/arrays';
import { createFormValues, toCorrectionValues, toFormPlayer } from '@/lib/plays/form-values';
import { selectGamesByIds } from '@/repositories/game-records';
import { selectPlayersByIds } from '@/repositories/player-records';
import { PLAY_DRAFT_SETTING, type PlayFormValues } from '@/schemas/play-form';
import type { Player } from '@/schemas/player';

import { getGame } from '../games/game-queries';
import type { ServiceContext } from '../service-context';
import { getSetting } from '../settings';
import { getPlayHistory } from './get-play-history';

export interface NewPlaySource {
  gameId?: string;
  /** Carries over the game, the active players and the location of this play. */
  replayPlayId?: string;
}

export interface ResumedDraft {
  values: PlayFormValues;
  /** The game and players that were deleted since the draft was written. */
  removedNames: string[];
}

/** Returns the players that still exist, in the order of `playerIds`. */
async function getExistingPlayers(
  { database }: ServiceContext,
  playerIds: string[],
): Promise<Player[]> {
  return resolveIds(playerIds, await selectPlayersByIds(database, playerIds));
}

export async function prepareNewPlay(
  context: ServiceContext,
  { gameId, replayPlayId }: NewPlaySource,
): Promise<PlayFormValues> {
  const now = context.getCurrentTime();
  if (!replayPlayId) return createFormValues(gameId ? await getGame(context, gameId) : null, now);

  const { snapshot } = await getPlayHistory(context, replayPlayId);
  const players = await getExistingPlayers(
    context,
    snapshot.participants.map(({ playerId }) => playerId),
  );
  return {
    ...createFormValues(await getGame(context, snapshot.gameId), now),
    players: players.filter(({ active }) => active).map(toFormPlayer),
    location: snapshot.location,
  };
}

export async function prepareCorrection(
  context: ServiceContext,
  playId: string,
): Promise<PlayFormValues> {
  const { snapshot } = await getPlayHistory(context, playId);
  return toCorrectionValues(snapshot, await getGame(context, snapshot.gameId));
}

/**
 * Returns the stored draft with current names, and without a game or player that was deleted.
 * It takes the game's current result mode, unless the user chose another one for this play.
 */
export async function getPlayDraft(context: ServiceContext): Promise<ResumedDraft | null> {
  const draft = await getSetting(context, PLAY_DRAFT_SETTING);
  if (!draft) return null;

  const [game = null] = await selectGamesByIds(context.database, draft.game ? [draft.game.id] : []);
  const players = await getExistingPlayers(
    context,
    draft.players.map(({ id }) => id),
  );
  const removedNames = draft.players
    .filter((draftPlayer) => !players.some(({ id }) => id === draftPlayer.id))
    .map(({ nickname }) => nickname);
  if (draft.game && !game) removedNames.unshift(draft.game.name);

  const hasOwnMode = draft.resultMode !== draft.game?.resultMode;
  const resultMode = game && !hasOwnMode ? game.resultMode : draft.resultMode;

  return {
    values: { ...draft, game, resultMode, players: players.map(toFormPlayer) },
    removedNames,
  };
}
