import { formatDay } from '@/lib/format-dates';
import { describePlayerRange, formatDuration } from '@/lib/format-values';
import { COLLECTION_STATUS_LABELS, RESULT_MODE_LABELS, REVISION_KIND_LABELS } from '@/lib/labels';
import { getWallClockDay } from '@/lib/timestamps';
import type { Game } from '@/schemas/game';
import type { PlayRevision } from '@/schemas/play';
import type { Player } from '@/schemas/player';

import type { MergeConflict, MergeSide, VersionConflict } from './merge-conflict';

export interface ConflictDescription {
  title: string;
  description: string;
}

const GAME_FORMATTERS: ((game: Game) => string)[] = [
  ({ name }) => `“${name}”`,
  describePlayerRange,
  ({ typicalMinutes }) => formatDuration(typicalMinutes),
  ({ resultMode }) => `“${RESULT_MODE_LABELS[resultMode]}”`,
  ({ collectionStatus }) => `“${COLLECTION_STATUS_LABELS[collectionStatus]}”`,
];

const PLAYER_FORMATTERS: ((player: Player) => string)[] = [
  ({ nickname }) => `“${nickname}”`,
  ({ active }) => (active ? '“Active”' : '“Inactive”'),
];

const OUTCOMES: Record<MergeSide, string> = {
  local: 'The version here stays current.',
  file: 'The file’s version becomes current.',
};

function describeDifferences<Version extends { notes: string; photoPath?: string | null }>(
  { local, file, winner }: VersionConflict<Version>,
  formatters: ((version: Version) => string)[],
): string {
  const sentences = formatters
    .filter((formatValue) => formatValue(local) !== formatValue(file))
    .map((formatValue) => `${formatValue(local)} here, ${formatValue(file)} in the file.`);
  if (local.notes !== file.notes) sentences.push('The notes differ.');
  if (local.photoPath !== file.photoPath) sentences.push('The photo differs.');
  return [...sentences, OUTCOMES[winner]].join(' ');
}

function describeEdits({ local, file, hasDiverged }: MergeConflict & { type: 'history' }): string {
  const fileEdit = REVISION_KIND_LABELS[file.kind];
  if (!hasDiverged) return `${fileEdit} in the file.`;
  if (local.kind === file.kind) return `${fileEdit} in both.`;
  return `${REVISION_KIND_LABELS[local.kind]} here, ${fileEdit.toLowerCase()} in the file.`;
}

function formatPlayTitle({ snapshot }: PlayRevision, now: Date): string {
  return `${snapshot.gameNameAtPlay}, ${formatDay(getWallClockDay(snapshot.playedAt), now)}`;
}

/** Names a conflict in the user's terms, and says which version a merge makes current. */
export function describeConflict(conflict: MergeConflict, now: Date): ConflictDescription {
  switch (conflict.type) {
    case 'game':
      return {
        title: conflict.local.name,
        description: describeDifferences(conflict, GAME_FORMATTERS),
      };
    case 'player':
      return {
        title: conflict.local.nickname,
        description: describeDifferences(conflict, PLAYER_FORMATTERS),
      };
    case 'nickname':
      return {
        title: conflict.nickname,
        description: `Another player here has this nickname. The file’s player becomes “${conflict.freeNickname}”.`,
      };
    case 'history':
      return {
        title: formatPlayTitle(conflict.local, now),
        description: `${describeEdits(conflict)} ${OUTCOMES[conflict.winner]}`,
      };
    case 'revision':
      return {
        title: formatPlayTitle(conflict.local, now),
        description: 'One entry of its history is different in the file. The entry here stays.',
      };
  }
}
