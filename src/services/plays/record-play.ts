import { appendRevisions } from '@/repositories/revision-writes';
import { upsertSetting } from '@/repositories/settings';
import type { PlayInput, PlayRevision } from '@/schemas/play';
import { PLAY_DRAFT_SETTING } from '@/schemas/play-form';

import type { ServiceContext } from '../service-context';
import { buildSnapshot } from './build-snapshot';

/** Returns the new play's id. The draft is cleared in the same transaction, so it saves once. */
export function recordPlay(context: ServiceContext, input: PlayInput): Promise<string> {
  return context.database.transaction().execute(async (transaction) => {
    const play = { id: context.generateId(), createdAt: context.getCurrentTime().toISOString() };
    const revision: PlayRevision = {
      id: context.generateId(),
      playId: play.id,
      seq: 1,
      kind: 'create',
      reason: null,
      recordedAt: play.createdAt,
      snapshot: await buildSnapshot(transaction, input),
    };
    await appendRevisions(transaction, [play], [revision]);
    await upsertSetting(transaction, PLAY_DRAFT_SETTING.key, null);
    return play.id;
  });
}
