import type { LedgerRecords } from '@/schemas/ledger';
import type { PlayRevision, PlaySnapshot, RevisionKind } from '@/schemas/play';

import type { Random } from './random';

export interface PlayHistory {
  /** The state after the last revision. */
  snapshot: PlaySnapshot;
  /** The revisions that follow `create`. */
  edits: Exclude<RevisionKind, 'create'>[];
}

const REASONS: Record<RevisionKind, string | null> = {
  create: null,
  correct: 'Typo in the duration',
  void: 'We didn’t finish the game',
  restore: 'It counts after all',
};

const MINUTE_MS = 60_000;

export function pickEdits(random: Random): PlayHistory['edits'] {
  if (random.getBoolean(0.04)) return ['correct'];
  if (random.getBoolean(0.005)) return ['void'];
  return random.getBoolean(0.003) ? ['void', 'restore'] : [];
}

/** Each play is recorded when it ends, and its edits follow at intervals of one minute. */
export function buildPlayRecords(
  random: Random,
  histories: PlayHistory[],
): Pick<LedgerRecords, 'plays' | 'revisions'> {
  const revisions: PlayRevision[] = [];
  const plays = histories.map(({ snapshot, edits }) => {
    const playId = random.generateId();
    const endTimeMs = Date.parse(snapshot.playedAt) + snapshot.durationMinutes * MINUTE_MS;
    const kinds: RevisionKind[] = ['create', ...edits];
    const mistypedSnapshot = { ...snapshot, durationMinutes: snapshot.durationMinutes + 100 };
    let latestRevisionId = '';
    kinds.forEach((kind, index) => {
      latestRevisionId = random.generateId();
      revisions.push({
        id: latestRevisionId,
        playId,
        seq: index + 1,
        kind,
        reason: REASONS[kind],
        recordedAt: new Date(endTimeMs + index * MINUTE_MS).toISOString(),
        snapshot: index < kinds.indexOf('correct') ? mistypedSnapshot : snapshot,
      });
    });
    const status = kinds.at(-1) === 'void' ? ('voided' as const) : ('active' as const);
    return { id: playId, createdAt: new Date(endTimeMs).toISOString(), status, latestRevisionId };
  });
  return { plays, revisions };
}
