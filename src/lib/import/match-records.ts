import { groupByKey } from '@/lib/arrays';
import { toIdentityKey } from '@/lib/text';

import { limitText } from './limit-values';

export interface NamedRecord {
  id: string;
  name: string;
}

interface LedgerNames {
  currentNames: NamedRecord[];
  /** The names in the snapshots of the file's plays that an earlier import added. */
  importedNames: NamedRecord[];
  maxNameLength: number;
}

/** Returns the id under each name key that only one id has. */
function indexUniqueNames(records: NamedRecord[], maxNameLength: number): Map<string, string> {
  // Snapshots repeat a few names many times, and normalizing each repetition would be slow.
  const distinctRecords = new Map(records.map((record) => [record.id + record.name, record]));
  const groups = groupByKey(distinctRecords.values(), ({ name }) =>
    toIdentityKey(limitText(name, maxNameLength)),
  );
  const idsByKey = new Map<string, string>();
  for (const [key, [first, ...others]] of groups) {
    if (first && others.every(({ id }) => id === first.id)) idsByKey.set(key, first.id);
  }
  return idsByKey;
}

/**
 * Maps the id of each file record that the ledger already has to its id there. A record matches by
 * id, or else by a name that is unique on both sides. `importedNames` finds a record that an earlier
 * import matched by name and that was renamed since. No two records share a ledger id.
 */
export function matchRecords(
  fileRecords: NamedRecord[],
  { currentNames, importedNames, maxNameLength }: LedgerNames,
): Map<string, string> {
  const ledgerIds = new Set(currentNames.map(({ id }) => id));
  const matches = new Map(
    fileRecords.filter(({ id }) => ledgerIds.has(id)).map(({ id }) => [id, id]),
  );
  const matchedLedgerIds = new Set(matches.values());

  const fileIdsByKey = indexUniqueNames(fileRecords, maxNameLength);
  for (const names of [importedNames, currentNames]) {
    for (const [key, ledgerId] of indexUniqueNames(names, maxNameLength)) {
      const fileId = fileIdsByKey.get(key);
      if (fileId === undefined || matches.has(fileId) || matchedLedgerIds.has(ledgerId)) continue;
      matches.set(fileId, ledgerId);
      matchedLedgerIds.add(ledgerId);
    }
  }
  return matches;
}
