import { processInChunks, type ProgressReporter } from '@/lib/progress';
import { gameSchema } from '@/schemas/game';
import type { LedgerRecords } from '@/schemas/ledger';
import { playRevisionSchema, playSchema } from '@/schemas/play';
import { playerSchema } from '@/schemas/player';

import { DamagedBackupError } from './backup-errors';
import { findLedgerDefect } from './find-ledger-defect';

export type UncheckedRecords = Record<keyof LedgerRecords, unknown[]>;

const RECORD_SCHEMAS = [
  ['games', gameSchema],
  ['players', playerSchema],
  ['plays', playSchema],
  ['revisions', playRevisionSchema],
] as const;

/** Returns the same records with the revisions in `seq` order, or throws `DamagedBackupError`. */
export async function validateRecords(
  reporter: ProgressReporter,
  sections: UncheckedRecords,
  photoFileNames: string[],
): Promise<LedgerRecords> {
  for (const [section, schema] of RECORD_SCHEMAS) {
    await processInChunks(reporter, 'Checking records', sections[section], (chunk) => {
      for (const record of chunk) {
        const { error } = schema.safeParse(record);
        if (error) throw new DamagedBackupError(`a record in ${section} fails its schema`, error);
      }
    });
  }

  // The schemas transform nothing, so keeping their parsed copies would only double the memory.
  const { games, players, plays, revisions } = sections as LedgerRecords;
  const sortedRevisions = [...revisions].sort((first, second) => first.seq - second.seq);
  const records = { games, players, plays, revisions: sortedRevisions };
  const defect = findLedgerDefect(records, photoFileNames);
  if (defect) throw new DamagedBackupError(defect);
  return records;
}
