import type { Game } from '@/schemas/game';
import type { PlayInput, PlaySnapshot } from '@/schemas/play';
import type { FormPlayer, PlayFormValues } from '@/schemas/play-form';

import { formatCount, formatNameList, formatPlayerRange, joinDetails } from '../format-values';
import { toZonedTimestamp } from '../timestamps';
import { computeWinnerIds, getFormScore } from './form-winners';
import { STOPPED_TIMER } from './timer';

export function toFormPlayer({ id, nickname }: FormPlayer): FormPlayer {
  return { id, nickname };
}

export function createFormValues(game: Game | null, now: Date): PlayFormValues {
  return {
    game,
    resultMode: game?.resultMode ?? 'highest',
    players: [],
    scoreTexts: {},
    tieBreak: null,
    markedWinnerIds: [],
    coopOutcome: null,
    playedAt: toZonedTimestamp(now),
    durationText: '',
    timer: STOPPED_TIMER,
    location: '',
    notes: '',
    reason: '',
  };
}

/** Prefills a correction. The form shows the names of the snapshot, which the correction keeps. */
export function toCorrectionValues(snapshot: PlaySnapshot, game: Game): PlayFormValues {
  const { participants } = snapshot;
  const winningScore = participants.find(({ isWinner }) => isWinner)?.score ?? null;
  const tieLosers = participants.filter(
    ({ isWinner, score }) => !isWinner && score === winningScore,
  );
  return {
    game: { ...game, name: snapshot.gameNameAtPlay },
    resultMode: snapshot.resultMode,
    players: participants.map(({ playerId, nicknameAtPlay }) => ({
      id: playerId,
      nickname: nicknameAtPlay,
    })),
    scoreTexts: Object.fromEntries(
      participants.map(({ playerId, score }) => [playerId, String(score ?? '')]),
    ),
    tieBreak:
      winningScore === null
        ? null
        : { score: winningScore, loserIds: tieLosers.map(({ playerId }) => playerId) },
    markedWinnerIds: participants
      .filter(({ isWinner }) => isWinner)
      .map(({ playerId }) => playerId),
    coopOutcome: snapshot.coopOutcome,
    playedAt: snapshot.playedAt,
    durationText: String(snapshot.durationMinutes || ''),
    timer: STOPPED_TIMER,
    location: snapshot.location,
    notes: snapshot.notes,
    reason: '',
  };
}

/** `values` must have passed the form's schema. */
export function toPlayInput(values: PlayFormValues): PlayInput {
  if (!values.game) throw new Error('values.game is null');
  const winnerIds = computeWinnerIds(values);
  return {
    gameId: values.game.id,
    resultMode: values.resultMode,
    playedAt: values.playedAt,
    durationMinutes: Number(values.durationText),
    location: values.location,
    notes: values.notes,
    coopOutcome: values.resultMode === 'coop' ? values.coopOutcome : null,
    participants: values.players.map(({ id }) => ({
      playerId: id,
      score: getFormScore(values, id),
      isWinner: winnerIds.includes(id),
    })),
  };
}

/** "Azul · Ann and Bo". It is empty without a game and players. */
export function describeDraft({ game, players }: PlayFormValues): string {
  return joinDetails(game?.name, formatNameList(players.map(({ nickname }) => nickname)));
}

export function getPlayerRangeWarning({
  game,
  players,
}: Pick<PlayFormValues, 'game' | 'players'>): string | undefined {
  const playerCount = players.length;
  if (!game || playerCount === 0) return undefined;
  if (playerCount >= game.minPlayers && playerCount <= game.maxPlayers) return undefined;
  return `This play has ${formatCount(playerCount, 'player')}, but ${game.name} takes ${formatPlayerRange(game)}.`;
}
