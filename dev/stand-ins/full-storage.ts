import type { CorePlatform } from '@/platform/platform-services';
import type { SqlConnection } from '@/platform/sql-connection';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|replace|update|delete)\b/i;

async function rejectFileWrite(): Promise<never> {
  throw new Error('ENOSPC (No space left on device)');
}

function assertReadOnly(sql: string): void {
  if (WRITE_STATEMENT_PATTERN.test(sql)) throw new Error('database or disk is full');
}

function rejectSqlWrites(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async runStatement(sql, parameters) {
      assertReadOnly(sql);
      return connection.runStatement(sql, parameters);
    },
    async selectRows(sql, parameters) {
      assertReadOnly(sql);
      return connection.selectRows(sql, parameters);
    },
  };
}

/** Returns storage on which reads succeed and writes fail as they do on a full disk. */
export function createFullStorage({
  files,
  databaseFile,
}: CorePlatform): Pick<CorePlatform, 'files' | 'databaseFile'> {
  return {
    files: {
      ...files,
      writeBytes: rejectFileWrite,
      appendBytes: rejectFileWrite,
      writeBase64: rejectFileWrite,
    },
    databaseFile: { ...databaseFile, open: () => databaseFile.open().then(rejectSqlWrites) },
  };
}
