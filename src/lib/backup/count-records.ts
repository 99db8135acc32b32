import type { LedgerCounts } from '@/schemas/backup';
import type { LedgerRecords } from '@/schemas/ledger';

export function countRecords(sections: Record<keyof LedgerCounts, unknown[]>): LedgerCounts {
  return {
    games: sections.games.length,
    photos: sections.photos.length,
    players: sections.players.length,
    plays: sections.plays.length,
    revisions: sections.revisions.length,
  };
}

export function hasRecords(records: LedgerRecords): boolean {
  return Object.values(records).some((section) => section.length > 0);
}
