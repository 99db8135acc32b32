import { groupByKey } from '@/lib/arrays';
import { getActiveIdentityKeys } from '@/lib/nicknames';
import type { LedgerRecords } from '@/schemas/ledger';
import type { Play, PlayRevision } from '@/schemas/play';

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size !== values.length;
}

function findDuplicate(records: LedgerRecords, photoFileNames: string[]): string | null {
  for (const section of ['games', 'players', 'plays', 'revisions'] as const) {
    if (hasDuplicates(records[section].map(({ id }) => id))) return `${section} repeats an id`;
  }
  if (hasDuplicates(photoFileNames)) return 'photos repeats a fileName';
  const identityKeys = getActiveIdentityKeys(records.players);
  return hasDuplicates(identityKeys) ? 'active players repeat a nickname' : null;
}

function findBrokenReference(records: LedgerRecords, photoFileNames: string[]): string | null {
  const fileNames = new Set(photoFileNames);
  const game = records.games.find(({ photoPath }) => photoPath && !fileNames.has(photoPath));
  if (game) return `photoPath of game ${game.id} does not resolve`;

  const gameIds = new Set(records.games.map(({ id }) => id));
  const playerIds = new Set(records.players.map(({ id }) => id));
  const playIds = new Set(records.plays.map(({ id }) => id));
  const revision = records.revisions.find(
    ({ playId, snapshot }) =>
      !playIds.has(playId) ||
      !gameIds.has(snapshot.gameId) ||
      snapshot.participants.some(({ playerId }) => !playerIds.has(playerId)),
  );
  return revision ? `a reference of revision ${revision.id} does not resolve` : null;
}

function isHistoryConsistent(play: Play, history: PlayRevision[]): boolean {
  const latestRevision = history.at(-1);
  return (
    history[0]?.kind === 'create' &&
    history.every(({ seq }, index) => seq === index + 1) &&
    play.latestRevisionId === latestRevision?.id &&
    (play.status === 'voided') === (latestRevision.kind === 'void')
  );
}

function findInconsistentHistory({ plays, revisions }: LedgerRecords): string | null {
  const histories = groupByKey(revisions, ({ playId }) => playId);
  const play = plays.find((entry) => !isHistoryConsistent(entry, histories.get(entry.id) ?? []));
  return play ? `play ${play.id} disagrees with its revisions` : null;
}

/** Checks the rules that span records. Returns a description of the first violation, or null. */
export function findLedgerDefect(
  records: LedgerRecords,
  photoFileNames: string[] = [],
): string | null {
  return (
    findDuplicate(records, photoFileNames) ??
    findBrokenReference(records, photoFileNames) ??
    findInconsistentHistory(records)
  );
}
