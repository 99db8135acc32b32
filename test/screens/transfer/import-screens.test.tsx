import { screen } from '@testing-library/react-native';

import { createFilledLedger, exportBackup, getRecords } from '@test/helpers/backups';
import { writePickedFile } from '@test/helpers/files';
import { importFile, readFixture } from '@test/helpers/import-files';
import { openTab, pressControl, renderApp } from '@test/helpers/render-app';

const BG_STATS_EXPORT = readFixture('bg-stats-export.json');

async function openImport(context?) {
  const { platform } = await renderApp(context);
  await openTab('More');
  await pressControl('Import from another app');
  return platform;
}

async function chooseFile(platform, content, buttonName = 'Choose a file') {
  const location = await writePickedFile(platform, content);
  platform.filePicker.pickFile.mockResolvedValueOnce({ location, displayName: 'my file' });
  await pressControl(buttonName);
}

test('the steps follow the chosen app', async () => {
  await openImport();
  expect(await screen.findByText(/^In BG Stats/)).toBeOnTheScreen();
  await pressControl('BoardGameGeek', 'radio');
  expect(screen.getByText(/open your collection/)).toBeOnTheScreen();
});

test('the preview counts new and existing records, and names an unusable one', async () => {
  await chooseFile(await openImport(await createFilledLedger(1)), BG_STATS_EXPORT);

  expect(await screen.findByLabelText('Games. New: 4. Existing: 1.')).toBeOnTheScreen();
  await pressControl(/^1 record that can’t be used/);
  expect(await screen.findByText('Unknown game (play 7 in the file)')).toBeOnTheScreen();
  expect(screen.getByText('8 Jun 2024 · Its game is missing from the file')).toBeOnTheScreen();
});

test('a confirmed import adds the plays, and its undo removes them', async () => {
  const context = await createFilledLedger(1);
  const records = await getRecords(context);
  await chooseFile(await openImport(context), BG_STATS_EXPORT);

  await pressControl('Confirm import');
  await screen.findByText('Import finished');
  expect((await getRecords(context)).plays).toHaveLength(7);

  await pressControl('Undo (roll back)');
  await screen.findByText('Rolled back');
  expect(await getRecords(context)).toEqual(records);
});

test('a failed import changes nothing and can be retried', async () => {
  const context = await createFilledLedger(1);
  await chooseFile(await openImport(context), BG_STATS_EXPORT);
  jest.spyOn(context.files, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressControl('Confirm import');
  await screen.findByText(/Nothing was changed.*out of storage/);
  expect((await getRecords(context)).plays).toHaveLength(1);

  await pressControl('Confirm import');
  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});

test('a file that was imported before has nothing to confirm', async () => {
  const context = await createFilledLedger(1);
  await importFile(context, BG_STATS_EXPORT);
  await chooseFile(await openImport(context), BG_STATS_EXPORT);

  expect(await screen.findByText('This file has nothing new to import.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm import' })).toBeNull();
});

test('a refused file names the cause, and another file can be chosen', async () => {
  const platform = await openImport();
  await chooseFile(platform, BG_STATS_EXPORT.subarray(0, 100));
  expect(await screen.findByText(/cut off or damaged/)).toBeOnTheScreen();

  await chooseFile(platform, readFixture('bgg-collection.csv'), 'Choose another file');
  expect(await screen.findByText('BoardGameGeek collection')).toBeOnTheScreen();
});

test('a backup opens the restore preview', async () => {
  await chooseFile(await openImport(), await exportBackup(await createFilledLedger(2)));
  expect(await screen.findByText('Checksum is valid')).toBeOnTheScreen();
});
