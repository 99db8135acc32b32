import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFullStorage } from '@dev/stand-ins/full-storage';
import { listRecentPlays } from '@/services/plays/list-plays';
import { createLedger } from '@test/helpers/plays';
import { fillField, pressControl, renderApp } from '@test/helpers/render-app';

/** Opens the form with Azul, Ann and Bo. */
async function startPlay(gameOverrides = {}, getPlatformOverrides = (_context) => ({})) {
  const { context } = await createLedger(gameOverrides);
  await renderApp(context, getPlatformOverrides(context));
  for (const name of ['Record a play', 'Azul', 'Add Ann', 'Add Bo']) await pressControl(name);
  return context;
}

async function fillScores(annScore, boScore) {
  await fillField('Score for Ann', annScore);
  await fillField('Score for Bo', boScore);
}

async function savePlay(context) {
  await pressControl('Save');
  await screen.findByText('Original entry');
  const [play] = await listRecentPlays(context, {}, 1);
  return play.snapshot;
}

const getWinFlags = (snapshot) => snapshot.participants.map(({ isWinner }) => isWinner);

test('acceptance 2: tied high scores mark both players as winners', async () => {
  const context = await startPlay();
  await fillScores('10', '10');
  await savePlay(context);
  expect(screen.getByRole('button', { name: 'Ann, winner, 1st, score 10' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bo, winner, 1st, score 10' })).toBeOnTheScreen();
});

test('the keypad types negative scores and sums, and the lowest wins in lowest mode', async () => {
  const context = await startPlay({ resultMode: 'lowest' });
  await fireEvent(screen.getByLabelText('Score for Ann'), 'focus');
  for (const key of ['Minus', '3', 'Next', '2', 'Minus', '9', '9', 'Delete'])
    await pressControl(key);
  expect((await savePlay(context)).participants).toMatchObject([
    { score: -3, isWinner: false },
    { score: -7, isWinner: true },
  ]);
});

test('a cooperative win makes every participant a winner', async () => {
  const context = await startPlay({ resultMode: 'coop' });
  await pressControl('Team won', 'radio');
  expect(getWinFlags(await savePlay(context))).toEqual([true, true]);
});

test('a play changed to no-score mode takes optional win flags', async () => {
  const context = await startPlay();
  await pressControl(/Change scoring/);
  await pressControl('No score', 'radio');
  await pressControl('Bo won', 'checkbox');
  expect(getWinFlags(await savePlay(context))).toEqual([false, true]);
});

test('an unreadable score shows an inline error until it is fixed', async () => {
  await startPlay();
  await fillScores('49-46ish', '3');
  await pressControl('Save');
  expect(await screen.findByText(/Use a number or a sum/)).toBeOnTheScreen();
  await fillField('Score for Ann', '49-46');
  expect(screen.queryByText(/Use a number or a sum/)).toBeNull();
});

test('a player count outside the range is saved after confirmation', async () => {
  const context = await startPlay({ minPlayers: 3, resultMode: 'none' });
  await pressControl('Save');
  await pressControl('Save anyway');
  await screen.findByText('Original entry');
  expect(await listRecentPlays(context, {}, 5)).toHaveLength(1);
});

test('a double tap on Save records one play', async () => {
  const context = await startPlay({ resultMode: 'none' });
  const { onClick } = screen.getByRole('button', { name: 'Save' }).props;
  await act(async () => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
  await screen.findByText('Original entry');
  expect(await listRecentPlays(context, {}, 5)).toHaveLength(1);
});

test('a failed write shows an error and keeps the input', async () => {
  await startPlay({}, (context) =>
    createFullStorage({ ...context, databaseFile: { open: async () => context.connection } }),
  );
  await fillScores('7', '3');
  await pressControl('Save');
  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Score for Ann')).toHaveDisplayValue('7');
});

test('the draft and its running timer survive a relaunch', async () => {
  const context = await startPlay();
  await fillScores('7', '3');
  await pressControl('Start timer');
  await screen.unmount();

  context.setCurrentTime(context.getCurrentTime().getTime() + 42 * 60_000);
  await renderApp(context);
  await pressControl('Resume');
  expect(await savePlay(context)).toMatchObject({
    durationMinutes: 42,
    participants: [{ score: 7 }, { score: 3 }],
  });
});

test('starting another play while a draft exists can discard the draft', async () => {
  await startPlay();
  for (const name of ['Close', 'Record a play', 'Discard it and start a new one'])
    await pressControl(name);
  expect(await screen.findByRole('button', { name: 'Add Ann' })).toBeOnTheScreen();
});

test('a saved play leaves no draft', async () => {
  await savePlay(await startPlay({ resultMode: 'none' }));
  await pressControl('Play again');
  expect(await screen.findByRole('button', { name: 'Remove Ann' })).toBeOnTheScreen();
});

test('a future date gets a warning', async () => {
  const context = await startPlay();
  context.setCurrentTime('2026-12-01T12:00:00Z');
  await pressControl(/^When/);
  await pressControl('Confirm date');
  expect(await screen.findByText('This time is in the future.')).toBeOnTheScreen();
});

test('a game chosen in the picker sheet can be saved', async () => {
  const { context } = await createLedger({ resultMode: 'none', minPlayers: 1 });
  await renderApp(context);
  for (const name of ['Record a play', 'Find or add a game', /^Azul,/, 'Add Ann'])
    await pressControl(name);
  expect((await savePlay(context)).gameNameAtPlay).toBe('Azul');
});
