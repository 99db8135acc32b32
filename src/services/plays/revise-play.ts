import { areJsonValuesEqual } from '@/lib/backup/canonical-json';
import { AppError } from '@/lib/errors';
import { getTimestampAfter } from '@/lib/timestamps';
import { appendRevisions } from '@/repositories/revision-writes';
import {
  optionalReasonSchema,
  requiredReasonSchema,
  type PlayInput,
  type RevisionKind,
} from '@/schemas/play';

import type { ServiceContext } from '../service-context';
import { buildSnapshot } from './build-snapshot';
import { getPlayHistory } from './get-play-history';

interface RevisionRequest {
  playId: string;
  kind: Exclude<RevisionKind, 'create'>;
  reason: string;
  /** Without it, the revision copies the previous snapshot. */
  input?: PlayInput;
}

const STATUS_RULES = {
  correct: { requiredStatus: 'active', userMessage: 'Restore this play before correcting it.' },
  void: { requiredStatus: 'active', userMessage: 'This play is already voided.' },
  restore: { requiredStatus: 'voided', userMessage: 'This play is already active.' },
};

async function revisePlay(context: ServiceContext, request: RevisionRequest): Promise<void> {
  const { playId, kind, input } = request;
  const reason = (kind === 'restore' ? optionalReasonSchema : requiredReasonSchema).parse(
    request.reason,
  );

  await context.database.transaction().execute(async (transaction) => {
    const play = await getPlayHistory({ database: transaction }, playId);
    const { requiredStatus, userMessage } = STATUS_RULES[kind];
    if (play.status !== requiredStatus) {
      throw new AppError(`Cannot ${kind} play ${playId} with status ${play.status}`, {
        userMessage,
      });
    }

    const snapshot = input ? await buildSnapshot(transaction, input, play.snapshot) : play.snapshot;
    if (input && areJsonValuesEqual(snapshot, play.snapshot)) {
      throw new AppError(`Correction of play ${playId} equals its latest snapshot`, {
        userMessage: 'Nothing has changed yet, so there is nothing to correct.',
      });
    }

    const { seq, recordedAt } = play.latestRevision;
    const revision = {
      id: context.generateId(),
      playId,
      seq: seq + 1,
      kind,
      reason: reason || null,
      recordedAt: getTimestampAfter(recordedAt, context.getCurrentTime()),
      snapshot,
    };
    await appendRevisions(transaction, [play], [revision]);
  });
}

export function correctPlay(
  context: ServiceContext,
  playId: string,
  input: PlayInput,
  reason: string,
): Promise<void> {
  return revisePlay(context, { playId, kind: 'correct', reason, input });
}

export function voidPlay(context: ServiceContext, playId: string, reason: string): Promise<void> {
  return revisePlay(context, { playId, kind: 'void', reason });
}

export function restorePlay(context: ServiceContext, playId: string, reason = ''): Promise<void> {
  return revisePlay(context, { playId, kind: 'restore', reason });
}
