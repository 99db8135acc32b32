import { getTimestampAfter } from '@/lib/timestamps';
import { isScoreMode } from '@/lib/winners';
import type { Game } from '@/schemas/game';
import { LIMITS } from '@/schemas/limits';
import type { Play, PlayRevision, PlaySnapshot } from '@/schemas/play';

import {
  convertResult,
  describeScores,
  describeTeams,
  type ResolvedParticipant,
} from './convert-result';
import { deriveId } from './derived-ids';
import type { ReportFinding } from './findings';
import type { SourcePlay } from './import-source';
import { composeNotes, limitNumber, limitText } from './limit-values';

const VOID_REASON = 'Ignored for statistics in BG Stats';

function describeList(label: string, items: string[]): string[] {
  return items.length > 0 ? [`${label}: ${items.join(', ')}`] : [];
}

export function convertSnapshot(
  source: SourcePlay,
  game: Game,
  participants: ResolvedParticipant[],
  report: ReportFinding,
): PlaySnapshot {
  // Without participants the file records no result, not even a lost cooperative one.
  const resultMode = source.participants.length > 0 ? source.resultMode : 'none';
  const result = convertResult(resultMode, participants);
  if (result.resultMode !== source.resultMode) report('playUnscored');

  const noteLines = [
    ...(isScoreMode(result.resultMode) ? [] : describeScores(participants)),
    ...describeTeams(participants),
    ...describeList('Variant', source.variants),
    ...describeList('Expansions', source.expansionNames),
  ];
  if (noteLines.length > 0) report('playDetailsInNotes');

  return {
    gameId: game.id,
    gameNameAtPlay: game.name,
    playedAt: source.playedAt,
    durationMinutes: limitNumber(source.durationMinutes, LIMITS.minutes, report),
    location: limitText(source.location, LIMITS.locationLength, report),
    notes: composeNotes(source.comments, noteLines, LIMITS.playNotesLength, report),
    ...result,
  };
}

/** Ids and timestamps depend only on the file, so two devices that import it can merge. */
export function createPlayHistory(
  source: SourcePlay,
  snapshot: PlaySnapshot,
): { play: Play; revisions: PlayRevision[] } {
  const creation: PlayRevision = {
    id: deriveId('create', source.id),
    playId: source.id,
    seq: 1,
    kind: 'create',
    reason: null,
    recordedAt: source.enteredAt,
    snapshot,
  };
  const play: Play = {
    id: source.id,
    createdAt: source.enteredAt,
    status: 'active',
    latestRevisionId: creation.id,
  };
  if (!source.isIgnored) return { play, revisions: [creation] };

  const voiding: PlayRevision = {
    ...creation,
    id: deriveId('void', source.id),
    seq: 2,
    kind: 'void',
    reason: VOID_REASON,
    recordedAt: getTimestampAfter(source.enteredAt, new Date(source.modifiedAt)),
  };
  return {
    play: { ...play, status: 'voided', latestRevisionId: voiding.id },
    revisions: [creation, voiding],
  };
}
