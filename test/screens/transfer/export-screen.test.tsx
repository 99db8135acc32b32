import { screen, waitFor } from '@testing-library/react-native';

import { readFile } from '@test/helpers/files';
import { insertGame, insertPlay, insertPlayers } from '@test/helpers/records';
import { openTab, pressControl, renderApp } from '@test/helpers/render-app';
import { createTestContext } from '@test/helpers/test-context';

async function openExport(playOptions?) {
  const context = await createTestContext();
  if (playOptions) {
    const players = await insertPlayers(context, 'Ann', 'Bo');
    await insertPlay(context, await insertGame(context), players, playOptions);
  }
  const { platform } = await renderApp(context);
  await openTab('More');
  await pressControl(/^Export/);
  return platform;
}

async function shareExport(platform) {
  await pressControl('Export 1 play');
  await waitFor(() => expect(platform.shareSheet.shareFile).toHaveBeenCalledTimes(1));
  await screen.findByRole('button', { name: 'Export 1 play' });
  const [location, mimeType] = platform.shareSheet.shareFile.mock.calls[0];
  return { name: location.name, mimeType, text: `${await readFile(platform, location)}` };
}

test('acceptance 7: the shared CSV quotes a location and ends lines with CRLF', async () => {
  const platform = await openExport({ location: 'Jo\'s, "den"' });
  await pressControl(/^CSV/, 'radio');

  const { name, mimeType, text } = await shareExport(platform);

  expect([name, mimeType]).toEqual([expect.stringMatching(/\.csv$/), 'text/csv']);
  expect(text).toContain(',"Jo\'s, ""den""",Ann,');
  expect(text.match(/\r?\n/g)).toEqual(['\r\n', '\r\n', '\r\n']);
});

test('the text export holds the play that the screen shows as its sample', async () => {
  const platform = await openExport({ scores: [7, 9] });
  expect(await screen.findByText(/1\. Bo: 9 \(winner\)/)).toBeOnTheScreen();
  expect(await shareExport(platform)).toMatchObject({
    mimeType: 'text/plain',
    text: expect.stringContaining('1. Bo: 9 (winner)\n2. Ann: 7'),
  });
});

test('a failed export says why, shares nothing and can be retried', async () => {
  const platform = await openExport({});
  jest.spyOn(platform.files, 'appendBytes').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressControl('Export 1 play');

  expect(await screen.findByText(/Couldn’t export.*out of storage/)).toBeOnTheScreen();
  expect(platform.shareSheet.shareFile).not.toHaveBeenCalled();
  expect((await shareExport(platform)).text).toContain('Azul');
});

test('an empty ledger has nothing to export', async () => {
  await openExport();
  expect(await screen.findByText('No plays to export')).toBeOnTheScreen();
});
