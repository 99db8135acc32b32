import { screen, waitFor } from '@testing-library/react-native';

import { createBackup } from '@/services/backups/stored-backups';
import { openBackups } from '@test/helpers/backup-screens';
import { createFilledLedger } from '@test/helpers/backups';
import { listFileNames } from '@test/helpers/files';
import { createDeviceMocks, pressControl, renderApp } from '@test/helpers/render-app';

async function createLedgerWithBackup() {
  const context = await createFilledLedger(3);
  return { context, backup: await createBackup(context) };
}

test('acceptance 10: a backup is created without the network, and is listed', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  await openBackups(await createFilledLedger(3));
  await pressControl('Create a backup');
  expect(await screen.findByText('3 plays · 1 game · 2 players · 1 photo')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('a backup on a full disk says that none was made', async () => {
  const context = await createFilledLedger(1);
  context.files.appendBytes = () => Promise.reject(new Error('ENOSPC'));
  await openBackups(context);
  await pressControl('Create a backup');
  expect(await screen.findByText(/No backup was made.*out of storage/)).toBeOnTheScreen();
});

test('a backup without a missing photo names the game', async () => {
  const context = await createFilledLedger(1);
  await context.files.deleteFile({ directory: 'photos', name: context.game.photoPath! });
  await openBackups(context);
  await pressControl('Create a backup');
  expect(await screen.findByText(/photo is missing from this device for Azul/)).toBeOnTheScreen();
});

test('the screen shows progress and stays open while a backup runs', async () => {
  const context = await createFilledLedger(1);
  context.files.appendBytes = () => new Promise(() => {});
  await openBackups(context);
  await pressControl('Create a backup');
  await screen.findByRole('progressbar');
  await pressControl('Back');
  expect(screen.getByRole('heading', { name: 'Backups' })).toBeOnTheScreen();
});

test('sharing opens the share sheet, and does not claim that the file was saved', async () => {
  const { context, backup } = await createLedgerWithBackup();
  const { platform } = await openBackups(context);
  await pressControl('Share');
  expect(await screen.findByText(/Check that the file you last shared arrived/)).toBeOnTheScreen();
  expect(platform.shareSheet.shareFile).toHaveBeenCalledWith(backup.location, 'application/json');
  expect(screen.queryByText(/saved/i)).toBeNull();
});

test('a backup is saved to a directory where the platform offers that', async () => {
  const { context, backup } = await createLedgerWithBackup();
  const saveToDirectory = jest.fn().mockResolvedValue('saved');
  await openBackups(context, {
    shareSheet: { ...createDeviceMocks().shareSheet, saveToDirectory },
  });
  await pressControl('Save to folder');
  expect(await screen.findByText('Saved to your folder')).toBeOnTheScreen();
  expect(saveToDirectory).toHaveBeenCalledWith(backup.location);
});

test('a backup is deleted after a confirmation', async () => {
  const { context } = await createLedgerWithBackup();
  await openBackups(context);
  await pressControl('Delete');
  expect(await listFileNames(context, 'backups')).toHaveLength(1);
  await pressControl('Delete backup');
  expect(await screen.findByText('No backups yet')).toBeOnTheScreen();
});

test('the reminder on Plays can be dismissed', async () => {
  await renderApp(await createFilledLedger(25));
  await screen.findByText('25 plays only on this device');
  await pressControl('Dismiss backup reminder');
  await waitFor(() => expect(screen.queryByText(/only on this device/)).toBeNull());
});
