import { screen } from '@testing-library/react-native';

import { createSampleLedger } from '@dev/sample-ledger/create-sample-ledger';
import { insertLedger } from '@dev/sample-ledger/insert-ledger';
import { APPEARANCE_SETTING } from '@/schemas/appearance';
import { getSetting } from '@/services/settings';
import { PALETTES } from '@/theme/palettes';
import { openTab, pressControl, renderApp } from '@test/helpers/render-app';
import { createTestContext } from '@test/helpers/test-context';

test('the strip counts games, players and only the active plays', async () => {
  const context = await createTestContext();
  const ledger = createSampleLedger(context.getCurrentTime());
  await insertLedger(context, ledger);
  await renderApp(context);
  await openTab('More');

  const activePlays = ledger.plays.filter(({ status }) => status === 'active');
  expect(await screen.findByLabelText(`Plays: ${activePlays.length}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Games: ${ledger.games.length}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Players: ${ledger.players.length}`)).toBeOnTheScreen();
});

test('the dark appearance applies at once and is stored', async () => {
  const { context } = await renderApp();
  await openTab('More');
  await pressControl(/Appearance/);
  await pressControl(/Dark/, 'radio');

  await screen.findByRole('button', { name: /Appearance.*Dark/ });
  expect(screen.getByText('Summaries')).toHaveStyle({ color: PALETTES.dark.foreground });
  expect(await getSetting(context, APPEARANCE_SETTING)).toBe('dark');
});

test('About shows the version and the privacy statement', async () => {
  await renderApp(undefined, { appVersion: '4.5.6' });
  await openTab('More');
  await pressControl(/About/);
  expect(await screen.findByText('Version 4.5.6')).toBeOnTheScreen();
  expect(screen.getByText('Your ledger stays here')).toBeOnTheScreen();
});

test("About leads to the text of a font's licence", async () => {
  await renderApp();
  await openTab('More');
  await pressControl(/About/);
  await pressControl('Open-source licences');
  await pressControl(/playfair-display/);
  expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
