import { fireEvent, screen } from '@testing-library/react-native';

import { createLedger } from '@test/helpers/plays';
import { insertGame, insertPlay } from '@test/helpers/records';
import { openTab, pressControl, renderApp } from '@test/helpers/render-app';
import { listRenders } from '@test/helpers/render-tracker';

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

describe('in the play form', () => {
  /** Opens a replay with the scores Ann 50, Bo 40 and Jo 3, and the keypad on Jo. */
  beforeEach(async () => {
    const { context, game, players } = await createLedger();
    await insertPlay(context, game, players, { location: 'Home' });
    await renderApp(context);
    for (const name of ['Play again', '5', '0', 'Next', '4', '0', 'Next', '3'])
      await pressControl(name);
  });

  test('a digit that changes no result renders nothing but its input', async () => {
    expect(await listRenders(() => pressControl('1'))).toEqual([]);
    expect(screen.getByLabelText('Score for Jo')).toHaveDisplayValue('31');
  });

  test('a digit that changes the winner renders only the rows of the two winners', async () => {
    await pressControl('1');
    const renders = await listRenders(() => pressControl('1'));
    expect(renders).toEqual(['A', 'Ann', 'J', 'Jo', 'Winner', 'Remove Ann', 'Remove Jo']);
  });

  test('Next renders nothing but the two inputs', async () => {
    await fireEvent(screen.getByLabelText('Score for Ann'), 'focus');
    expect(await listRenders(() => pressControl('Next'))).toEqual([]);
    await pressControl('1');
    expect(screen.getByLabelText('Score for Bo')).toHaveDisplayValue('401');
  });

  test.each([
    ['Notes', 'a', 'ab', ['Notes']],
    ['Minutes', '4', '45', ['Minutes']],
    ['Location', 'H', 'Ho', ['Location']],
  ])('a keypress in %s renders only that field', async (label, text, nextText, expectedRenders) => {
    await typeText(label, text);
    expect(await listRenders(() => typeText(label, nextText))).toEqual(expectedRenders);
  });
});

test('a stepper tap in the game form renders only that stepper', async () => {
  await renderApp();
  await openTab('Games');
  await pressControl('Add your first game');
  await pressControl('Increase typical minutes');
  expect(await listRenders(() => pressControl('Increase typical minutes'))).toEqual([
    'Typical minutes',
    'Decrease typical minutes',
    'Increase typical minutes',
  ]);
});

test('a stepper tap in Tonight renders only that stepper and the count while the same games fit', async () => {
  const { context } = await createLedger({ maxPlayers: 6, typicalMinutes: 30 });
  await insertGame(context, { name: 'Catan', maxPlayers: 6, typicalMinutes: 45 });
  await renderApp(context);
  await openTab('Tonight');
  await screen.findByText('2 games fit');
  expect(await listRenders(() => pressControl('More players'))).toEqual([
    'Players',
    '5',
    'at the table',
    '2 games fit',
    'Longest first',
    'Fewer players',
    'More players',
  ]);
});
