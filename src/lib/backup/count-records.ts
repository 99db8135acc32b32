import type { LedgerCounts } from '@/schemas/backup';

export function countRecords(sections: Record<keyof LedgerCounts, unknown[]>): LedgerCounts {
  return {
    games: sections.games.length,
    photos: sections.photos.length,
    players: sections.players.length,
    plays: sections.plays.length,
    revisions: sections.revisions.length,
  };
}
