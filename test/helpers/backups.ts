import { createHash } from 'node:crypto';

import { sql } from 'kysely';

import { createSqlJsDatabaseFile } from '@dev/stand-ins/sql-js-database-file';
import { toCanonicalJson } from '@/lib/backup/canonical-json';
import {
  STORAGE_DIRECTORIES,
  type FileLocation,
  type StorageDirectory,
} from '@/platform/file-storage';
import type { CorePlatform } from '@/platform/platform-services';
import { upsertGames } from '@/repositories/game-records';
import { upsertPlayers } from '@/repositories/player-records';
import type { Game } from '@/schemas/game';
import type { Player } from '@/schemas/player';
import { readBackup, releaseBackup } from '@/services/backups/read-backup';
import { readLedger } from '@/services/backups/read-ledger';
import { createBackup, listStoredBackups } from '@/services/backups/stored-backups';
import { launchApp } from '@/services/launch/launch-app';
import { runOperation } from '@/services/operation';
import { previewRestore } from '@/services/restore/preview-restore';
import { restoreBackup, type RestoreMode } from '@/services/restore/restore-backup';
import type { ServiceContext } from '@/services/service-context';

import { insertGame, insertPlay, insertPlayers } from './records';
import {
  createTestContext,
  createTestPlatform,
  generateTestId,
  type TestContext,
} from './test-context';

type FileOwner = Pick<ServiceContext, 'files'>;

export async function readFile({ files }: FileOwner, location: FileLocation) {
  return Buffer.from(await files.readBase64(location), 'base64');
}

export async function listFileNames({ files }: FileOwner, directory: StorageDirectory) {
  return (await files.listFiles(directory)).map(({ name }) => name).sort();
}

/** Writes a file as the file picker does. */
export async function writePickedFile({ files }: FileOwner, content: Uint8Array | string) {
  const location: FileLocation = { directory: 'temporary', name: generateTestId() };
  await files.writeBytes(location, Buffer.from(content));
  return location;
}

export async function insertGameWithPhoto(
  context: ServiceContext,
  content: string,
  overrides: Partial<Game> = {},
) {
  const photoPath = `${generateTestId()}.jpg`;
  await context.files.writeBytes({ directory: 'photos', name: photoPath }, Buffer.from(content));
  return insertGame(context, { photoPath, ...overrides });
}

/** Adds one game with a photo, two players and `playCount` plays. */
export async function fillLedger(context: ServiceContext, playCount: number, gameName = 'Azul') {
  const game = await insertGameWithPhoto(context, `photo of ${gameName}`, { name: gameName });
  const players = await insertPlayers(context, 'Ann', 'Bo');
  const revisions = [];
  for (let index = 0; index < playCount; index += 1) {
    revisions.push(await insertPlay(context, game, players));
  }
  return { game, players, revisions };
}

export async function createFilledLedger(playCount: number, gameName?: string) {
  const context = await createTestContext();
  return { ...context, ...(await fillLedger(context, playCount, gameName)) };
}

export function saveGame(context: ServiceContext, game: Game, changes: Partial<Game>) {
  return upsertGames(context.database, [{ ...game, ...changes }]);
}

export function savePlayer(context: ServiceContext, player: Player, changes: Partial<Player>) {
  return upsertPlayers(context.database, [{ ...player, ...changes }]);
}

export function getRecords(context: ServiceContext) {
  return runOperation(context, {}, readLedger);
}

/** The records and the content of each game's photo. It rejects if a photo is missing. */
export async function getLedgerState(context: ServiceContext) {
  const records = await getRecords(context);
  const photos = [];
  for (const { photoPath } of records.games) {
    if (photoPath) photos.push(await readFile(context, { directory: 'photos', name: photoPath }));
  }
  return { ...records, photos: photos.map((photo) => photo.toString('base64')) };
}

export async function exportBackup(context: ServiceContext) {
  return readFile(context, (await createBackup(context)).location);
}

export async function previewFile(context: ServiceContext, content: Uint8Array | string) {
  return previewRestore(context, await writePickedFile(context, content));
}

export async function restoreFile(
  context: ServiceContext,
  content: Uint8Array | string,
  mode: RestoreMode,
) {
  const { backup } = await previewFile(context, content);
  try {
    return await restoreBackup(context, backup, mode);
  } finally {
    await releaseBackup(context, backup);
  }
}

export async function mergeLedger(destination: ServiceContext, source: ServiceContext) {
  return restoreFile(destination, await exportBackup(source), 'merge');
}

/** A second device that starts with the ledger of `source`. */
export async function copyLedger(source: ServiceContext) {
  const context = await createTestContext();
  await restoreFile(context, await exportBackup(source), 'replace');
  return context;
}

function computeSha256(value: unknown) {
  return createHash('sha256').update(toCanonicalJson(value)).digest('hex');
}

/** Applies `edit` to the parsed backup, and then makes both checksums valid again. */
export function editAndSign(content: Buffer, edit: (document: any) => unknown) {
  const document = JSON.parse(content.toString());
  edit(document);
  const { payload, headerSha256: _, ...members } = document;
  members.sha256 = computeSha256(payload);
  return JSON.stringify({ ...members, headerSha256: computeSha256(members), payload });
}

export async function expectDatabaseIntegrity({ database }: ServiceContext) {
  const integrity = await sql`PRAGMA integrity_check`.execute(database);
  expect(integrity.rows).toEqual([{ integrity_check: 'ok' }]);
  expect((await sql`PRAGMA foreign_key_check`.execute(database)).rows).toEqual([]);
}

/** Captures the database and all files. Each call of the result returns a device in that state. */
export async function captureDevice(device: Pick<TestContext, 'files' | 'databaseFile'>) {
  const databaseBytes = device.databaseFile.exportBytes();
  const contents = new Map<FileLocation, Buffer>();
  for (const directory of STORAGE_DIRECTORIES) {
    for (const name of await listFileNames(device, directory)) {
      contents.set({ directory, name }, await readFile(device, { directory, name }));
    }
  }
  return async (bytes = databaseBytes) => {
    const platform = createTestPlatform();
    for (const [location, content] of contents) await platform.files.writeBytes(location, content);
    return { ...platform, databaseFile: createSqlJsDatabaseFile(platform.files, bytes) };
  };
}

/** Fails if any listed backup or checkpoint is partial or otherwise cannot be restored. */
export async function expectRestorableBackups(platform: CorePlatform) {
  const operation = { ...platform, reportProgress: async () => {} };
  for (const { location, header } of await listStoredBackups(platform, 'backups', 'checkpoints')) {
    expect((await readBackup(operation, location)).header).toEqual(header);
  }
}

/** Launches the app, and fails unless its ledger opens. */
export async function launchLedger(platform: CorePlatform) {
  const state = await launchApp(platform);
  if ('error' in state) throw state.error;
  return state;
}
