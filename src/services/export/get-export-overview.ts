import { countActivePlays } from '@/repositories/record-counts';
import type { PlaySnapshot } from '@/schemas/play';

import { listRecentPlays } from '../plays/list-plays';
import type { ServiceContext } from '../service-context';

export interface ExportOverview {
  playCount: number;
  latestSnapshot: PlaySnapshot;
}

/** Returns null if there is no active play to export. */
export async function getExportOverview(context: ServiceContext): Promise<ExportOverview | null> {
  const [latestPlay] = await listRecentPlays(context, {}, 1);
  if (!latestPlay) return null;
  return {
    playCount: await countActivePlays(context.database),
    latestSnapshot: latestPlay.snapshot,
  };
}
