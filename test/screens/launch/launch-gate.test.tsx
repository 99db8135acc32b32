import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { SCHEMA_VERSION } from '@/database/migrate-database';
import { createBackup } from '@/services/backups/stored-backups';
import { writeRestoreFlag } from '@/services/restore/restore-flags';
import { openBackups } from '@test/helpers/backup-screens';
import { createFilledLedger, getRecords, mergeLedger } from '@test/helpers/backups';
import { captureDevice, launchLedger } from '@test/helpers/devices';
import { pressControl, renderApp } from '@test/helpers/render-app';

async function createInterruptedMerge() {
  const context = await createFilledLedger(1);
  const { checkpoint } = await mergeLedger(context, await createFilledLedger(2));
  await writeRestoreFlag(context.files, checkpoint.name);
  return { context, checkpoint };
}

async function renderUnreadableLedger() {
  const context = await createFilledLedger(2);
  await createBackup(context);
  const device = await (await captureDevice(context))(Buffer.from('not a database'.repeat(100)));
  await renderApp(context, device);
  await screen.findByText('Your ledger can’t be opened');
  return device;
}

function findPlaysTab() {
  return screen.findByRole('tab', { name: 'Plays' });
}

test.each([
  ['Go back to the checkpoint', 1],
  ['Keep current data', 3],
])('after a completed merge was interrupted, "%s" gives %i plays', async (choice, playCount) => {
  const { context } = await createInterruptedMerge();
  await renderApp(context);
  await screen.findByText(/It had already completed/);
  await screen.findByLabelText('Plays. Current: 3. Checkpoint: 1.');
  await pressControl(choice);
  await findPlaysTab();
  expect((await getRecords(context)).plays).toHaveLength(playCount);
});

test('the recovery screen says when the restore did not complete', async () => {
  const { context } = await createInterruptedMerge();
  await context.database.deleteFrom('settings').execute();
  await renderApp(context);
  expect(await screen.findByText(/It did not complete/)).toBeOnTheScreen();
});

test('a damaged checkpoint is not offered', async () => {
  const { context, checkpoint } = await createInterruptedMerge();
  await context.files.appendBytes(checkpoint, Buffer.from('x'));
  await renderApp(context);
  await screen.findByText('The checkpoint can’t be used');
  expect(screen.getByRole('button', { name: 'Go back to the checkpoint' })).toBeDisabled();
});

test('a newer schema asks for an update, and offers nothing that would replace it', async () => {
  const context = await createFilledLedger(1);
  await sql.raw(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`).execute(context.database);
  await renderApp(context);
  await screen.findByText('Update to open your ledger');
  expect(screen.queryByRole('button')).toBeNull();
});

test('an unreadable database is recovered from a stored backup', async () => {
  const device = await renderUnreadableLedger();
  await pressControl(/2 plays/);
  await pressControl('Restore');
  await findPlaysTab();
  expect((await getRecords((await launchLedger(device)).context)).plays).toHaveLength(2);
});

test('a retry that fails again says so', async () => {
  await renderUnreadableLedger();
  await pressControl('Try again');
  expect(await screen.findByText('It still can’t be opened.')).toBeOnTheScreen();
});

test('damage that a later query finds leads to the recovery screen', async () => {
  const context = await createFilledLedger(1);
  await openBackups(context);
  await screen.findByText('No backups yet');
  jest
    .spyOn(context.connection, 'selectRows')
    .mockRejectedValue(new Error('database disk image is malformed'));
  await pressControl('Create a backup');
  expect(await screen.findByText('Your ledger can’t be opened')).toBeOnTheScreen();
});
