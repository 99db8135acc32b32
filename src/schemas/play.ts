import * as z from 'zod';

import { isResultConsistent } from '@/lib/winners';

import {
  createStoredTextSchema,
  createTextInputSchema,
  idSchema,
  utcTimestampSchema,
  zonedTimestampSchema,
} from './fields';
import { resultModeSchema } from './game';
import { LIMITS } from './limits';

export const coopOutcomeSchema = z.enum(['won', 'lost']);
export type CoopOutcome = z.infer<typeof coopOutcomeSchema>;

const participantSchema = z.strictObject({
  playerId: idSchema,
  nicknameAtPlay: createStoredTextSchema(LIMITS.nicknameLength).min(1),
  score: z.number().min(-LIMITS.scoreMagnitude).max(LIMITS.scoreMagnitude).nullable(),
  isWinner: z.boolean(),
  seat: z.int(),
});
export type Participant = z.infer<typeof participantSchema>;

const participantListSchema = z
  .array(participantSchema)
  .min(1)
  .max(LIMITS.participantCount)
  .refine((list) => list.every(({ seat }, index) => seat === index + 1), 'seat is not 1, 2, 3, …')
  .refine(
    (list) => new Set(list.map(({ playerId }) => playerId)).size === list.length,
    'playerId is repeated',
  );

export const playSnapshotSchema = z
  .strictObject({
    gameId: idSchema,
    gameNameAtPlay: createStoredTextSchema(LIMITS.gameNameLength).min(1),
    resultMode: resultModeSchema,
    playedAt: zonedTimestampSchema,
    durationMinutes: z.int().min(0).max(LIMITS.minutes),
    location: createStoredTextSchema(LIMITS.locationLength),
    notes: createStoredTextSchema(LIMITS.playNotesLength),
    coopOutcome: coopOutcomeSchema.nullable(),
    participants: participantListSchema,
  })
  .refine((snapshot): boolean => isResultConsistent(snapshot), 'result contradicts resultMode');
export type PlaySnapshot = z.infer<typeof playSnapshotSchema>;

export const playRevisionSchema = z.strictObject({
  id: idSchema,
  playId: idSchema,
  seq: z.int().min(1),
  kind: z.enum(['create', 'correct', 'void', 'restore']),
  reason: createStoredTextSchema(LIMITS.reasonLength).nullable(),
  recordedAt: utcTimestampSchema,
  snapshot: playSnapshotSchema,
});
export type PlayRevision = z.infer<typeof playRevisionSchema>;
export type RevisionKind = PlayRevision['kind'];

export const playSchema = z.strictObject({
  id: idSchema,
  createdAt: utcTimestampSchema,
  status: z.enum(['active', 'voided']),
  latestRevisionId: idSchema,
});
export type Play = z.infer<typeof playSchema>;

/** A play with the snapshot of its latest revision. */
export interface CurrentPlay extends Play {
  snapshot: PlaySnapshot;
}

/** A current play with what a list needs to draw its cover. */
export interface ListedPlay extends CurrentPlay {
  gamePhotoPath: string | null;
}

/** A snapshot without the names and seats, which the services fill in. */
export interface PlayInput extends Omit<PlaySnapshot, 'gameNameAtPlay' | 'participants'> {
  participants: Pick<Participant, 'playerId' | 'score' | 'isWinner'>[];
}

export const requiredReasonSchema = createTextInputSchema(
  LIMITS.reasonLength,
  'Give a short reason.',
);
export const optionalReasonSchema = createTextInputSchema(LIMITS.reasonLength);
