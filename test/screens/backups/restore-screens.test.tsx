import { screen, waitFor } from '@testing-library/react-native';

import { openRestorePreview } from '@test/helpers/backup-screens';
import {
  copyLedger,
  createFilledLedger,
  editAndSign,
  exportBackup,
  getRecords,
} from '@test/helpers/backups';
import { listFileNames } from '@test/helpers/files';
import { saveGame } from '@test/helpers/records';
import { pressControl } from '@test/helpers/render-app';

async function previewFivePlaysOverThree() {
  const context = await createFilledLedger(3);
  await openRestorePreview(context, await exportBackup(await createFilledLedger(5, 'Catan')));
  await screen.findByText('Checksum is valid');
  return context;
}

test('acceptance 8: a backup with one edited byte is damaged, and Restore is disabled', async () => {
  const context = await createFilledLedger(1);
  await openRestorePreview(context, `${await exportBackup(context)}`.replace('Azul', 'Azuk'));
  expect(await screen.findByText('Backup is damaged or not from this app.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Restore' }).at(-1)).toBeDisabled();
});

test('acceptance 9: a replace gives 5 plays, and its undo gives 3 again', async () => {
  const context = await previewFivePlaysOverThree();
  await pressControl(/^Replace/, 'radio');
  await pressControl('Confirm replace');
  await screen.findByText('Your ledger now has 5 plays.');
  await pressControl('Undo (roll back)');
  await screen.findByText('Your ledger now has 3 plays.');
  expect((await getRecords(context)).revisions).toEqual(context.revisions);
});

test('the preview shows the counts side by side, and what each mode does', async () => {
  await previewFivePlaysOverThree();
  expect(screen.getByLabelText('Plays. In file: 5. Here now: 3.')).toBeOnTheScreen();
  expect(screen.getByText(/^Adds 5 plays, 1 game and 2 players/)).toBeOnTheScreen();
  expect(screen.getByText(/Removes 3 plays, 1 game and 2 players/)).toBeOnTheScreen();
});

test('the preview names a conflict and the version that will be current', async () => {
  const context = await createFilledLedger(1);
  const other = await copyLedger(context);
  await saveGame(other, context.game, {
    typicalMinutes: 45,
    updatedAt: '2027-03-01T00:00:00.000Z',
  });
  await openRestorePreview(context, await exportBackup(other));
  expect(
    await screen.findByText('1 h here, 45 min in the file. The file’s version becomes current.'),
  ).toBeOnTheScreen();
});

test('a failed merge says that nothing changed, and can be retried', async () => {
  const context = await previewFivePlaysOverThree();
  jest.spyOn(context.files, 'appendBytes').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Confirm merge');
  await screen.findByText(/Nothing was changed.*out of storage/);
  await pressControl('Confirm merge');
  expect(await screen.findByText('Your ledger now has 8 plays.')).toBeOnTheScreen();
});

test('closing the preview deletes the picked file and its extracted photos', async () => {
  const context = await previewFivePlaysOverThree();
  await pressControl('Close');
  await waitFor(async () => expect(await listFileNames(context, 'temporary')).toEqual([]));
});

test('a backup from a newer version asks for an update', async () => {
  const context = await createFilledLedger(1);
  const content = editAndSign(await exportBackup(context), (document) => (document.version = 2));
  await openRestorePreview(context, content);
  expect(await screen.findByText(/needs a newer Boxlid/)).toBeOnTheScreen();
});
