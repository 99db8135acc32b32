import { screen } from '@testing-library/react-native';

import { returnToForeground } from '@test/helpers/app-state';
import { createLedger } from '@test/helpers/plays';
import { insertGame, insertPlay } from '@test/helpers/records';
import { fillField, pressControl, renderApp } from '@test/helpers/render-app';

/** The ledger has one play today, one 20 days ago, and one unplayed game. */
async function openSummaries() {
  const { context, game, ann, bo } = await createLedger();
  await insertGame(context, { name: 'Sealed' });
  await insertPlay(context, game, [ann, bo]);
  await insertPlay(context, game, [ann, bo], { playedAt: '2026-12-21T18:00:00+00:00' });
  await renderApp(context);
  await pressControl('Summaries');
  await screen.findByLabelText('Plays: 2');
  return context;
}

test('acceptance 5: voiding a play lowers the 7-day count and restoring it returns the count', async () => {
  await openSummaries();
  await pressControl('7 days', 'radio');
  await screen.findByLabelText('Plays: 1');
  await pressControl(/^See these plays/);
  await pressControl(/Azul/);
  await pressControl('Void');
  await fillField('Reason', 'duplicate');
  await pressControl('Void play');
  await screen.findByRole('button', { name: 'Restore' });
  await pressControl('Back');
  await pressControl('Back');
  expect(await screen.findByLabelText('Plays: 0')).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl('Show voided', 'checkbox');
  await pressControl(/Azul.*Voided/);
  await pressControl('Restore');
  await pressControl('Restore play');
  await screen.findByRole('button', { name: 'Void' });
  await pressControl('Back');
  await pressControl('Summaries');
  expect(await screen.findByLabelText('Plays: 1')).toBeOnTheScreen();
});

test('a screen reader can read every figure', async () => {
  await openSummaries();
  for (const label of [
    'Minutes: 90',
    'Games: 1',
    'Azul, 2 plays',
    'Ann, 2 wins in 2 plays',
    'Cooperative win rate: —. No cooperative plays',
    'H-index: 1. 1 game played at least 1 time each',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(await screen.findByText('2 days with a play')).toBeOnTheScreen();
});

test('the window moves on when the app returns to the foreground', async () => {
  const context = await openSummaries();
  context.setCurrentTime('2027-01-25T12:00:00Z');
  await returnToForeground();
  expect(await screen.findByLabelText('Plays: 1')).toBeOnTheScreen();
});

test('a row of the full table opens its game', async () => {
  await openSummaries();
  await pressControl('Full table');
  await pressControl('Azul, 2 plays, 90 minutes');
  expect(await screen.findByRole('heading', { name: 'Azul' })).toBeOnTheScreen();
});

test('Never played lists the owned games without a play', async () => {
  await openSummaries();
  await pressControl(/^Never played/);
  expect(await screen.findByText('Sealed')).toBeOnTheScreen();
  expect(screen.queryByText('Azul')).toBeNull();
});
