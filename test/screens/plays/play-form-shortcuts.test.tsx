import { screen } from '@testing-library/react-native';

import { createLedger } from '@test/helpers/plays';
import { insertPlay } from '@test/helpers/records';
import { pressControl, renderApp } from '@test/helpers/render-app';

/** Opens the form with Azul, after one play of it at the club. */
async function openForm() {
  const { context, game, players } = await createLedger({ typicalMinutes: 35 });
  await insertPlay(context, game, players, { location: 'Club' });
  await renderApp(context);
  await pressControl('Record a play');
  await pressControl('Azul');
  return context;
}

test('one tap fills in a past location', async () => {
  await openForm();
  await pressControl('Club', 'checkbox');
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Club');
});

test('one tap fills in the typical minutes', async () => {
  await openForm();
  await pressControl('Typical: 35 min');
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('35');
});

test('pausing the timer fills in the duration', async () => {
  const context = await openForm();
  await pressControl('Start timer');
  context.setCurrentTime(context.getCurrentTime().getTime() + 12 * 60_000);
  await pressControl(/^Pause/);
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('12');
});
