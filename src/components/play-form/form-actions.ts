import type { FieldPath, FieldPathValue, UseFormReturn } from 'react-hook-form';

import { toFormPlayer } from '@/lib/plays/form-values';
import { toggleId, toggleTiedWinner } from '@/lib/plays/form-winners';
import { pauseTimer, startTimer, toTimedMinutes } from '@/lib/plays/timer';
import { isScoreMode } from '@/lib/winners';
import type { Game, ResultMode } from '@/schemas/game';
import type { FormPlayer, PlayFormValues } from '@/schemas/play-form';

type PlayForm = UseFormReturn<PlayFormValues>;

/** Validates again only a field that shows an error, so that the error clears once it is fixed. */
export function setField<Name extends FieldPath<PlayFormValues>>(
  form: PlayForm,
  name: Name,
  value: FieldPathValue<PlayFormValues, Name>,
): void {
  form.setValue(name, value, {
    shouldDirty: true,
    shouldValidate: form.getFieldState(name).invalid,
  });
}

export function setResultMode(form: PlayForm, resultMode: ResultMode): void {
  setField(form, 'resultMode', resultMode);
  form.clearErrors(['scoreTexts', 'coopOutcome']);
}

/** Picking the same game again keeps the mode and, in a correction, the recorded name. */
export function setGame(form: PlayForm, game: Game): void {
  if (game.id === form.getValues('game')?.id) return;
  setField(form, 'game', game);
  setResultMode(form, game.resultMode);
}

export function setPlayers(form: PlayForm, players: FormPlayer[]): void {
  setField(form, 'players', players.map(toFormPlayer));
}

export function togglePlayer(form: PlayForm, player: FormPlayer): void {
  const players = form.getValues('players');
  const otherPlayers = players.filter(({ id }) => id !== player.id);
  setPlayers(form, otherPlayers.length < players.length ? otherPlayers : [...players, player]);
}

export function toggleWinner(form: PlayForm, playerId: string): void {
  const values = form.getValues();
  if (isScoreMode(values.resultMode))
    setField(form, 'tieBreak', toggleTiedWinner(values, playerId));
  else setField(form, 'markedWinnerIds', toggleId(values.markedWinnerIds, playerId));
}

export function startFormTimer(form: PlayForm, now: Date): void {
  setField(form, 'timer', startTimer(form.getValues('timer'), now));
  setField(form, 'durationText', '');
}

/** Fills in the duration, unless the user typed one while the timer ran. */
export function pauseFormTimer(form: PlayForm, now: Date): void {
  const { timer, durationText } = form.getValues();
  if (timer.runningSinceMs === null) return;
  const pausedTimer = pauseTimer(timer, now);
  setField(form, 'timer', pausedTimer);
  if (durationText === '')
    setField(form, 'durationText', String(toTimedMinutes(pausedTimer.accumulatedMs)));
}

/** Returns the first player whose score is still to be typed, once the form is ready for scores. */
export function findUnscoredPlayerId({
  game,
  resultMode,
  players,
  scoreTexts,
}: PlayFormValues): string | null {
  if (!game || !isScoreMode(resultMode)) return null;
  return players.find(({ id }) => !scoreTexts[id])?.id ?? null;
}
