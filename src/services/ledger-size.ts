import { selectLedgerSize, type LedgerSize } from '@/repositories/ledger-size';

import type { ServiceContext } from './service-context';

export function getLedgerSize({ database }: ServiceContext): Promise<LedgerSize> {
  return selectLedgerSize(database);
}
