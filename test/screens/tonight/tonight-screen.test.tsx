import { fireEvent, screen } from '@testing-library/react-native';

import { returnToForeground } from '@test/helpers/app-state';
import { insertGame, insertPlay, insertPlayers } from '@test/helpers/records';
import { fillField, openTab, pressControl, renderApp } from '@test/helpers/render-app';
import { createTestContext } from '@test/helpers/test-context';

async function openTonight() {
  const context = await createTestContext();
  await insertGame(context, { name: 'C', minPlayers: 3, maxPlayers: 5, typicalMinutes: 90 });
  await insertGame(context, { name: 'B', minPlayers: 2, maxPlayers: 6, typicalMinutes: 30 });
  const game = await insertGame(context, { name: 'A', maxPlayers: 4, typicalMinutes: 60 });
  const players = await insertPlayers(context, 'Bo');
  await insertPlay(context, game, players, { playedAt: '2027-01-07T12:00:00+00:00' });
  await renderApp(context);
  await openTab('Tonight');
  await screen.findByText('2 games fit');
  return context;
}

function getListedNames() {
  const buttons = screen.getAllByRole('button', { name: /^Record a play of/ });
  return buttons.map(({ props }) => props.accessibilityLabel.at(-1));
}

test('acceptance 6: 4 players and 60 minutes list A then B, also when repeated', async () => {
  await openTonight();
  expect(getListedNames()).toEqual(['A', 'B']);

  await pressControl('Less time');
  await screen.findByText('1 game fits');
  await pressControl('More time');
  await screen.findByText('2 games fit');
  expect(getListedNames()).toEqual(['A', 'B']);
});

test('each row says when its game was last played', async () => {
  await openTonight();
  expect(screen.getByRole('button', { name: /^A, .*Played \d days ago$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^B, .*No plays yet$/ })).toBeOnTheScreen();
});

test('the last-played text moves on when the app returns on another day', async () => {
  const context = await openTonight();
  context.setCurrentTime(new Date(2027, 0, 27, 12));
  await returnToForeground();
  expect(await screen.findByText('Played 20 days ago')).toBeOnTheScreen();
});

test('an empty result names the values and offers the shortest game', async () => {
  await openTonight();
  await fillField('Available minutes', '20');
  await screen.findByText('No owned game fits 4 players in 20 min.');
  await pressControl('Set the time to 30 min');
  await screen.findByText('1 game fits');
  expect(screen.getByLabelText('Available minutes')).toHaveDisplayValue('30');
});

test('invalid minutes show an error and keep the last result', async () => {
  await openTonight();
  await fillField('Available minutes', '1441');
  expect(screen.getByText('Enter a whole number from 1 to 1,440.')).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['A', 'B']);
});

test('a typed digit stays in the input while the result is pending', async () => {
  await openTonight();
  await fireEvent.changeText(screen.getByLabelText('Available minutes'), '9');
  expect(screen.getByLabelText('Available minutes')).toHaveDisplayValue('9');
  expect(await screen.findByText('No owned game fits 4 players in 9 min.')).toBeOnTheScreen();
});

test('both inputs are remembered after a relaunch', async () => {
  const context = await openTonight();
  await pressControl('More players');
  await fillField('Available minutes', '20');
  await screen.unmount();

  await renderApp(context);
  await openTab('Tonight');
  expect(await screen.findByText('No owned game fits 5 players in 20 min.')).toBeOnTheScreen();
});

test('one tap starts a play of a listed game', async () => {
  await openTonight();
  await pressControl('Record a play of B');
  await screen.findByRole('heading', { name: 'Record play' });
  expect(await screen.findByText('Highest score wins')).toBeOnTheScreen();
});
