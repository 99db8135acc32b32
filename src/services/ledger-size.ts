import { countActivePlays, countRows } from '@/repositories/record-counts';

import type { ServiceContext } from './service-context';

interface LedgerSize {
  activePlayCount: number;
  gameCount: number;
  playerCount: number;
}

export async function getLedgerSize({ database }: ServiceContext): Promise<LedgerSize> {
  return {
    activePlayCount: await countActivePlays(database),
    gameCount: await countRows(database, 'games'),
    playerCount: await countRows(database, 'players'),
  };
}
