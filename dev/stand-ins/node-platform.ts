import { createHash, randomUUID } from 'node:crypto';

import type { FileStorage } from '@/platform/file-storage';
import type { CorePlatform } from '@/platform/platform-services';

import { version } from '../../package.json';
import { createMemoryFileStorage } from './memory-file-storage';
import { createSqlJsDatabaseFile, type SqlJsDatabaseFile } from './sql-js-database-file';

export interface NodePlatform extends CorePlatform {
  databaseFile: SqlJsDatabaseFile;
}

/** An empty device in memory, for tests and scripts. */
export function createNodePlatform(files: FileStorage = createMemoryFileStorage()): NodePlatform {
  return {
    databaseFile: createSqlJsDatabaseFile(files),
    files,
    appVersion: version,
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    generateId: randomUUID,
    getCurrentTime: () => new Date(),
  };
}
