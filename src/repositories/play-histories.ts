import type { Database } from '@/database/tables';
import type { ListedPlay, PlayRevision } from '@/schemas/play';

import { selectRevisions } from './revision-reads';

export interface PlayHistory extends ListedPlay {
  /** In `seq` order. */
  revisions: PlayRevision[];
  latestRevision: PlayRevision;
}

export async function selectPlayHistory(
  database: Database,
  playId: string,
): Promise<PlayHistory | null> {
  const row = await database
    .selectFrom('plays')
    .innerJoin('games', 'games.id', 'plays.game_id')
    .select(['plays.created_at', 'games.photo_path'])
    .where('plays.id', '=', playId)
    .executeTakeFirst();
  const revisions = await selectRevisions(database, 'play_id', [playId]);
  const latestRevision = revisions.at(-1);
  if (!row || !latestRevision) return null;
  return {
    id: playId,
    createdAt: row.created_at,
    status: latestRevision.kind === 'void' ? 'voided' : 'active',
    latestRevisionId: latestRevision.id,
    snapshot: latestRevision.snapshot,
    gamePhotoPath: row.photo_path,
    revisions,
    latestRevision,
  };
}
