import { sql } from 'kysely';
import * as z from 'zod';

import { SCHEMA_VERSION } from '@/database/migrate-database';
import { DamagedBackupError } from '@/lib/backup/backup-errors';
import { NEW_GAME_VALUES } from '@/schemas/game-form';
import { createGame, deleteGame, updateGame } from '@/services/games/game-commands';
import { keepCurrentLedger, launchApp } from '@/services/launch/launch-app';
import { recoverLedger } from '@/services/launch/recover-ledger';
import { requestPhotoCleanup, runRequestedPhotoCleanup } from '@/services/photo-cleanup';
import { undoRestore } from '@/services/restore/restore-backup';
import { writeRestoreFlag } from '@/services/restore/restore-flags';
import { saveSetting } from '@/services/settings';
import { createFilledLedger, getRecords, mergeLedger } from '@test/helpers/backups';
import { captureDevice, launchLedger } from '@test/helpers/devices';
import { listFileNames, readFile, writePickedFile, writePickedPhoto } from '@test/helpers/files';
import { createTestContext } from '@test/helpers/test-context';

const NEW_VALUES = { ...NEW_GAME_VALUES, name: 'Azul' };
const BROKEN_BYTES = Buffer.from('not a database'.repeat(100));

async function createDeviceWithBrokenDatabase() {
  const createDevice = await captureDevice(await createFilledLedger(1));
  return createDevice(BROKEN_BYTES);
}

async function launchAfterFlaggedMerge() {
  const device = await createFilledLedger(1);
  const { checkpoint } = await mergeLedger(device, await createFilledLedger(2));
  await writeRestoreFlag(device.files, checkpoint.name);
  const state = await launchLedger(device);
  if (state.status !== 'interrupted') throw new Error(`status is ${state.status}`);
  return { ...state, device, checkpoint };
}

test('a launch empties the temporary directory, except for the photo of a draft', async () => {
  const context = await createTestContext();
  await writePickedFile(context, 'an earlier export');
  const photo = await writePickedPhoto(context);
  await saveSetting(context, { key: 'draft', schema: z.unknown(), defaultValue: null }, { photo });
  await launchApp(context);
  expect(await listFileNames(context, 'temporary')).toEqual([photo.name]);
});

test('a requested cleanup deletes only the photos that no game references', async () => {
  const context = await createFilledLedger(1);
  await requestPhotoCleanup(context.files);
  await context.files.writeBytes({ directory: 'photos', name: 'orphan.jpg' }, Buffer.from('x'));
  await launchApp(context);
  expect(await listFileNames(context, 'photos')).toEqual([context.game.photoPath]);
});

test.each([
  ['removed', (context, game) => updateGame(context, game.id, NEW_VALUES)],
  ['deleted with its game', (context, game) => deleteGame(context, game.id)],
])('a launch deletes a photo that stayed behind when it was %s', async (_, removePhoto) => {
  const context = await createTestContext();
  const game = await createGame(context, { ...NEW_VALUES, photo: await writePickedPhoto(context) });
  await runRequestedPhotoCleanup(context);
  const deleteFile = () => Promise.reject(new Error('injected failure'));
  await removePhoto({ ...context, files: { ...context.files, deleteFile } }, game);
  await launchApp(context);
  expect(await listFileNames(context, 'photos')).toEqual([]);
});

test('a launch does not list the photos again until they change', async () => {
  const context = await createTestContext();
  await requestPhotoCleanup(context.files);
  await launchApp(context);
  const listFiles = jest.spyOn(context.files, 'listFiles');
  await launchApp(context);
  expect(listFiles).not.toHaveBeenCalledWith('photos');
});

test('a failing cleanup does not block the launch', async () => {
  const context = await createTestContext();
  await writePickedFile(context, 'an earlier export');
  context.files.deleteFile = () => Promise.reject(new Error('injected failure'));
  expect((await launchApp(context)).status).toBe('ready');
});

test('a flag makes the launch offer the checkpoint', async () => {
  const { restore, checkpoint } = await launchAfterFlaggedMerge();
  expect(restore).toMatchObject({ kind: 'merge', hasCompleted: true, checkpoint });
});

test('keeping the current data ends the interruption', async () => {
  const { context, restore, device } = await launchAfterFlaggedMerge();
  await keepCurrentLedger(context, restore);
  expect((await launchApp(device)).status).toBe('ready');
});

test('going back to the checkpoint ends the interruption', async () => {
  const { context, checkpoint, device } = await launchAfterFlaggedMerge();
  await undoRestore(context, checkpoint);
  expect((await launchApp(device)).status).toBe('ready');
});

test('a database with a newer schema is reported as such', async () => {
  const context = await createFilledLedger(1);
  await sql.raw(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`).execute(context.database);
  expect((await launchApp(context)).status).toBe('newerSchema');
});

test('a launch leaves an unreadable database and its photos as they are', async () => {
  const device = await createDeviceWithBrokenDatabase();
  expect((await launchApp(device)).status).toBe('unreadable');
  expect(Buffer.from(device.databaseFile.exportBytes()!)).toEqual(BROKEN_BYTES);
  expect(await listFileNames(device, 'photos')).toHaveLength(1);
});

test('a damaged backup does not move the unreadable database', async () => {
  const device = await createDeviceWithBrokenDatabase();
  const recovery = recoverLedger(device, await writePickedFile(device, '{}'));
  await expect(recovery).rejects.toBeInstanceOf(DamagedBackupError);
  expect(await listFileNames(device, 'quarantine')).toEqual([]);
});

test('starting with an empty ledger keeps the unreadable database in quarantine', async () => {
  const device = await createDeviceWithBrokenDatabase();
  const context = await recoverLedger(device, null);
  const name = (await listFileNames(device, 'quarantine')).find((entry) => entry.endsWith('.db'))!;
  expect(await readFile(device, { directory: 'quarantine', name })).toEqual(BROKEN_BYTES);
  expect((await getRecords(context)).plays).toEqual([]);
});

test('a database truncated to zero bytes leads to recovery at every launch', async () => {
  const createDevice = await captureDevice(await createFilledLedger(1));
  const device = await createDevice(new Uint8Array());
  expect((await launchApp(device)).status).toBe('unreadable');
  expect((await launchApp(device)).status).toBe('unreadable');
  expect(await listFileNames(device, 'photos')).toHaveLength(1);
});
