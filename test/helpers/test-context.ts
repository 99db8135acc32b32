import { createNodePlatform } from '@dev/stand-ins/node-platform';
import { openDatabase } from '@/database/open-database';

export const TEST_START_TIME = '2027-01-10T19:15:00.000Z';

let idCounter = 0;

/** Ids increase in creation order and are unique across all ledgers of a test file. */
export function generateTestId() {
  idCounter += 1;
  return `00000000-0000-4000-8000-${idCounter.toString(16).padStart(12, '0')}`;
}

/** A Node platform with sequential ids and a clock that moves only through `setCurrentTime`. */
export function createTestPlatform() {
  let currentTime = new Date(TEST_START_TIME);
  return {
    ...createNodePlatform(),
    generateId: generateTestId,
    getCurrentTime: () => currentTime,
    setCurrentTime(time: string | number | Date) {
      currentTime = new Date(time);
    },
  };
}

export async function createTestContext() {
  const platform = createTestPlatform();
  const connection = await platform.databaseFile.open();
  const database = await openDatabase({ ...platform.databaseFile, open: async () => connection });
  return { ...platform, connection, database };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
