import type { LedgerRecords } from '@/schemas/ledger';

import { generateLedger, LARGE_LEDGER_SIZE, MEDIUM_LEDGER_SIZE } from './generate-ledger';

export const LEDGER_SIZES = ['medium', 'large'] as const;
export type LedgerSize = (typeof LEDGER_SIZES)[number];

const RECORD_COUNTS = { medium: MEDIUM_LEDGER_SIZE, large: LARGE_LEDGER_SIZE };

export function generateSizedLedger(size: LedgerSize, seed: number, now: Date): LedgerRecords {
  return generateLedger({ ...RECORD_COUNTS[size], seed, now });
}
