import { getTimestampAfter } from '@/lib/timestamps';
import type { CollectionStatus, Game } from '@/schemas/game';
import { LIMITS } from '@/schemas/limits';

import type { ReportFinding } from './findings';
import { UNDATED_TIMESTAMP, type SourceGame, type SourcePlay } from './import-source';
import { composeNotes, limitNumber, limitText } from './limit-values';

const DEFAULTS = { minPlayers: 2, maxPlayers: 4, typicalMinutes: 60 };

const ASSUMPTION_NOTES = {
  minPlayers: 'Minimum players was not in the imported file.',
  maxPlayers: 'Maximum players was not in the imported file.',
  typicalMinutes: 'Typical time was not in the imported file.',
  resultMode: 'Result mode was not in the imported file.',
};
const ASSUMABLE_FIELDS = Object.keys(ASSUMPTION_NOTES) as (keyof typeof ASSUMPTION_NOTES)[];

/** `values` must be in ascending order. */
function getMedian(values: number[]): number | null {
  const lowerValue = values[Math.floor((values.length - 1) / 2)];
  const upperValue = values[Math.floor(values.length / 2)];
  if (lowerValue === undefined || upperValue === undefined) return null;
  return Math.round((lowerValue + upperValue) / 2);
}

function sortKnownValues(values: number[]): number[] {
  return values.filter((value) => value > 0).sort((first, second) => first - second);
}

function getPlayerRange(
  source: SourceGame,
  plays: SourcePlay[],
  report: ReportFinding,
): Pick<Game, 'minPlayers' | 'maxPlayers'> {
  const counts = sortKnownValues(plays.map(({ participants }) => participants.length));
  const lowerBound =
    source.minPlayers ?? Math.min(counts[0] ?? DEFAULTS.minPlayers, source.maxPlayers ?? Infinity);
  const upperBound = source.maxPlayers ?? counts.at(-1) ?? DEFAULTS.maxPlayers;
  if (source.maxPlayers !== null && upperBound < lowerBound) {
    report('numberLimited', `${upperBound} became ${lowerBound}`);
  }

  const maxPlayers = limitNumber(Math.max(lowerBound, upperBound), LIMITS.gamePlayerCount, report);
  const minPlayers = Math.min(lowerBound, maxPlayers);
  if (source.minPlayers === null || source.maxPlayers === null) {
    report('playerRangeAssumed', `${minPlayers} to ${maxPlayers} players`);
  }
  return { minPlayers, maxPlayers };
}

function getTypicalMinutes(source: SourceGame, plays: SourcePlay[], report: ReportFinding): number {
  const minutes =
    source.typicalMinutes ??
    getMedian(sortKnownValues(plays.map(({ durationMinutes }) => durationMinutes))) ??
    DEFAULTS.typicalMinutes;
  const typicalMinutes = limitNumber(minutes, LIMITS.minutes, report);
  if (source.typicalMinutes === null) report('minutesAssumed', `${typicalMinutes} min`);
  return typicalMinutes;
}

function getCollectionStatus(source: SourceGame, hasPlays: boolean): CollectionStatus {
  if (source.isPureExpansion) return 'archived';
  if (source.isOwned) return 'owned';
  if (source.isPreviouslyOwned) return 'previously_owned';
  if (source.isWishlisted) return 'wishlist';
  return hasPlays || source.hasUndatedPlays ? 'borrowed' : 'archived';
}

/** `plays` are the game's plays in the file, which supply the values that `source` lacks. */
export function convertGame(source: SourceGame, plays: SourcePlay[], report: ReportFinding): Game {
  if (source.copyCount > 1) report('gameCopiesMerged', `${source.copyCount} copies`);
  if (source.isPureExpansion) report('expansionArchived');
  if (source.hasUndatedPlays) report('playCountOmitted');
  if (source.resultMode === null) report('modeAssumed');

  const comments = [...new Set(source.comments)].join('\n\n');
  const assumedFields = ASSUMABLE_FIELDS.filter((field) => source[field] === null);
  const noteLines = assumedFields.map((field) => ASSUMPTION_NOTES[field]);
  return {
    id: source.id,
    name: limitText(source.name, LIMITS.gameNameLength, report),
    ...getPlayerRange(source, plays, report),
    typicalMinutes: getTypicalMinutes(source, plays, report),
    resultMode: source.resultMode ?? 'highest',
    collectionStatus: getCollectionStatus(source, plays.length > 0),
    notes: composeNotes(comments, noteLines, LIMITS.gameNotesLength, report),
    photoPath: null,
    createdAt: source.modifiedAt,
    updatedAt: source.modifiedAt,
  };
}

/** Returns `game` with the mode of `source`, or null unless its mode is assumed and unedited. */
export function replaceAssumedMode(game: Game, source: SourceGame): Game | null {
  const isAssumed =
    game.updatedAt === UNDATED_TIMESTAMP && game.notes.endsWith(ASSUMPTION_NOTES.resultMode);
  if (!isAssumed || source.resultMode === null || source.resultMode === game.resultMode) {
    return null;
  }
  return {
    ...game,
    resultMode: source.resultMode,
    notes: game.notes.slice(0, -ASSUMPTION_NOTES.resultMode.length).trimEnd(),
    updatedAt: getTimestampAfter(game.updatedAt, new Date(source.modifiedAt)),
  };
}
