import { AppError } from '@/lib/errors';
import { selectPlayHistory, type PlayHistory } from '@/repositories/play-histories';

import type { ServiceContext } from '../service-context';

export type { PlayHistory };

export async function getPlayHistory(
  { database }: Pick<ServiceContext, 'database'>,
  playId: string,
): Promise<PlayHistory> {
  const history = await selectPlayHistory(database, playId);
  if (!history) {
    throw new AppError(`Play ${playId} does not exist`, {
      userMessage: 'This play is no longer in your ledger.',
    });
  }
  return history;
}
