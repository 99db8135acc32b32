import * as z from 'zod';

import { formatNumber } from '@/lib/format-values';
import { parseScore } from '@/lib/score';
import { isScoreMode } from '@/lib/winners';

import { createTextInputSchema, idSchema, zonedTimestampSchema } from './fields';
import { gameSchema, resultModeSchema } from './game';
import { LIMITS } from './limits';
import { coopOutcomeSchema, optionalReasonSchema, requiredReasonSchema } from './play';
import type { Setting } from './setting';

const formPlayerSchema = z.object({ id: idSchema, nickname: z.string() });
export type FormPlayer = z.infer<typeof formPlayerSchema>;

const timerSchema = z.object({
  /** The time measured before the current run. */
  accumulatedMs: z.number(),
  /** An epoch time, so a running timer keeps counting while the app is not running. */
  runningSinceMs: z.number().nullable(),
});
export type PlayTimer = z.infer<typeof timerSchema>;

/** The play form as typed, which may be invalid. */
const playFormValuesSchema = z.object({
  // Not strict: a picker hands over a game with its list figures.
  game: z.object(gameSchema.shape).nullable(),
  resultMode: resultModeSchema,
  /** In seat order. */
  players: z.array(formPlayerSchema),
  /** By player id. A removed player's entry stays, so adding them again restores the score. */
  scoreTexts: z.record(z.string(), z.string().optional()),
  /** Applies only while the best score equals `score`, so it cannot affect a later tie. */
  tieBreak: z.object({ score: z.number(), loserIds: z.array(idSchema) }).nullable(),
  /** Used in no-score mode only. */
  markedWinnerIds: z.array(idSchema),
  coopOutcome: coopOutcomeSchema.nullable(),
  playedAt: zonedTimestampSchema,
  durationText: z.string(),
  timer: timerSchema,
  location: z.string(),
  notes: z.string(),
  reason: z.string(),
});
export type PlayFormValues = z.infer<typeof playFormValuesSchema>;

export const PLAY_DRAFT_SETTING: Setting<PlayFormValues | null> = {
  key: 'playDraft',
  schema: playFormValuesSchema.nullable(),
  defaultValue: null,
};

const SCORE_MESSAGES = {
  empty: 'Enter a score.',
  invalid: 'Use a number or a sum, such as 41+22-3.',
  outOfRange: `Use a score within ±${formatNumber(LIMITS.scoreMagnitude)}.`,
};

function checkResult(values: PlayFormValues, context: z.RefinementCtx): void {
  const addIssue = (path: string[], message: string): void =>
    context.addIssue({ code: 'custom', path, message });

  if (!values.game) addIssue(['game'], 'Choose a game.');
  if (values.resultMode === 'coop' && !values.coopOutcome) {
    addIssue(['coopOutcome'], 'Choose whether the team won or lost.');
  }
  if (!isScoreMode(values.resultMode)) return;
  for (const { id } of values.players) {
    const { status } = parseScore(values.scoreTexts[id] ?? '');
    if (status !== 'valid') addIssue(['scoreTexts', id], SCORE_MESSAGES[status]);
  }
}

const validFieldsSchema = playFormValuesSchema.extend({
  players: z
    .array(formPlayerSchema)
    .min(1, 'Add at least one player.')
    .max(LIMITS.participantCount, `A play can have at most ${LIMITS.participantCount} players.`),
  durationText: z
    .string()
    .trim()
    .refine(
      (text) => /^\d*$/.test(text) && Number(text) <= LIMITS.minutes,
      `Enter whole minutes from 0 to ${formatNumber(LIMITS.minutes)}.`,
    ),
  location: createTextInputSchema(LIMITS.locationLength),
  notes: createTextInputSchema(LIMITS.playNotesLength),
  reason: optionalReasonSchema,
});

export const newPlayFormSchema = validFieldsSchema.superRefine(checkResult);
export const correctionFormSchema = validFieldsSchema
  .extend({ reason: requiredReasonSchema })
  .superRefine(checkResult);
