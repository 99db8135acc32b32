import type { ProgressReporter } from '@/lib/progress';
import type { LedgerRecords } from '@/schemas/ledger';
import type { PlaySnapshot } from '@/schemas/play';

import type { Finding } from './findings';
import type { ImportSource, SourcePlay } from './import-source';

/** What the steps of `planImport` share. They append to `findings`. */
export interface PlanContext {
  reporter: ProgressReporter;
  source: ImportSource;
  ledger: LedgerRecords;
  /** The plays of `source` that the ledger does not have. */
  newPlays: SourcePlay[];
  /** The first snapshots of the plays of `source` that the ledger has. */
  importedSnapshots: PlaySnapshot[];
  findings: Finding[];
}

/** How many records of the file are new, and how many the ledger already has. */
export interface ImportCounts {
  added: number;
  existing: number;
}

export interface RecordPlan<LedgerRecord> {
  /** The records to insert or update. */
  changedRecords: LedgerRecord[];
  /** The ledger record, new or existing, for each record that a new play can refer to. */
  recordsBySourceId: Map<string, LedgerRecord>;
  counts: ImportCounts;
}
