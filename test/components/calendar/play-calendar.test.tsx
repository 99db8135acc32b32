import { screen } from '@testing-library/react-native';

import { createLedger } from '@test/helpers/plays';
import { insertGame, insertPlay } from '@test/helpers/records';
import { pressControl, renderApp } from '@test/helpers/render-app';

async function openCalendar() {
  const { context, game, players } = await createLedger();
  const oldGame = await insertGame(context, { name: 'Catan' });
  await insertPlay(context, game, players, { playedAt: '2027-01-02T00:30:00+13:00' });
  await insertPlay(context, game, players, { playedAt: '2027-01-02T23:30:00-08:00' });
  await insertPlay(context, oldGame, players, { playedAt: '2026-12-27T20:00:00+00:00' });
  await renderApp(context);
  await pressControl('Calendar');
}

test('a day counts and lists the plays of its wall-clock date in any zone', async () => {
  await openCalendar();
  await pressControl('Saturday 2 January, 2 plays', 'radio');
  expect(await screen.findAllByText('Azul')).toHaveLength(2);
});

test('another month opens on its last day with a play', async () => {
  await openCalendar();
  await pressControl('Previous month');
  expect(await screen.findByText('Catan')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Sunday 27 December, 1 play' })).toBeChecked();
});

test('the month picker jumps to a month of another year', async () => {
  await openCalendar();
  await pressControl(/choose a month$/);
  await pressControl('Previous year');
  await pressControl('March 2026', 'radio');
  expect(await screen.findByRole('heading', { name: 'Sunday 1 March' })).toBeOnTheScreen();
});
