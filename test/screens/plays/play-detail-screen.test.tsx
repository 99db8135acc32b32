import { screen } from '@testing-library/react-native';

import { PLAY_DRAFT_SETTING } from '@/schemas/play-form';
import { getPlayHistory } from '@/services/plays/get-play-history';
import { getSetting, saveSetting } from '@/services/settings';
import { buildFormValues, createLedger } from '@test/helpers/plays';
import { insertPlay } from '@test/helpers/records';
import { fillField, openTab, pressControl, renderApp } from '@test/helpers/render-app';

async function openRecordedPlay(scores = [10, 8]) {
  const ledger = await createLedger();
  const { context, game, players } = ledger;
  const { playId } = await insertPlay(context, game, players.slice(0, scores.length), {
    scores,
    durationMinutes: 15,
  });
  const { platform } = await renderApp(context);
  await pressControl(/^Latest play/);
  const getParticipants = async () => (await getPlayHistory(context, playId)).snapshot.participants;
  return { ...ledger, platform, getParticipants };
}

async function saveCorrection(reason) {
  await fillField('Reason for the correction', reason);
  await pressControl('Save');
  await screen.findByText(new RegExp(`“${reason}”`));
}

test('acceptance 3: a rename keeps the nickname in the old play and shows the new one in the form', async () => {
  await openRecordedPlay();
  await pressControl('Back');
  await openTab('Players');
  await pressControl(/^Bo,/);
  await pressControl('Edit player');
  await fillField('Nickname', 'Bob');
  await pressControl('Save');
  await screen.findByText('Bob');
  await pressControl('Back');

  await openTab('Plays');
  await pressControl(/^Latest play/);
  expect(await screen.findByRole('button', { name: 'Bo, 2nd, score 8' })).toBeOnTheScreen();
  await pressControl('Play again');
  expect(await screen.findByLabelText('Score for Bob')).toBeOnTheScreen();
});

test('acceptance 4: a correction appears in the timeline and the first version keeps its duration', async () => {
  await openRecordedPlay();
  await pressControl('Correct');
  await fillField('Minutes', '75');
  await saveCorrection('typo');
  expect(screen.getByText('Duration 15 min → 1 h 15 min')).toBeOnTheScreen();
  await pressControl(/^Recorded/);
  expect(await screen.findByText(/18:00 · 15 min$/)).toBeOnTheScreen();
});

test('an unticked tied winner stays unticked after a correction of the notes', async () => {
  const { getParticipants } = await openRecordedPlay([10, 10, 8]);
  await pressControl('Correct');
  await pressControl('Bo won', 'checkbox');
  await saveCorrection('tie-break');
  await pressControl('Correct');
  await fillField('Notes', 'Close one');
  await saveCorrection('notes');
  expect((await getParticipants()).map(({ isWinner }) => isWinner)).toEqual([true, false, false]);
});

test('adding a player in a correction keeps the other scores and the seat order', async () => {
  const { getParticipants } = await openRecordedPlay();
  await pressControl('Correct');
  await pressControl('Add Jo');
  await fillField('Score for Jo', '9');
  await saveCorrection('forgot Jo');
  expect(await getParticipants()).toMatchObject([
    { nicknameAtPlay: 'Ann', seat: 1, score: 10 },
    { nicknameAtPlay: 'Bo', seat: 2, score: 8 },
    { nicknameAtPlay: 'Jo', seat: 3, score: 9 },
  ]);
});

test('a correction leaves the draft of a new play untouched', async () => {
  const { context, game, jo } = await openRecordedPlay();
  const draft = buildFormValues(game, [jo], ['4']);
  await saveSetting(context, PLAY_DRAFT_SETTING, draft);
  await pressControl('Correct');
  await fillField('Minutes', '20');
  await saveCorrection('typo');
  expect(await getSetting(context, PLAY_DRAFT_SETTING)).toEqual(draft);
});

test('closing an edited correction asks first', async () => {
  await openRecordedPlay();
  await pressControl('Correct');
  await fillField('Score for Ann', '11');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Score for Ann')).toHaveDisplayValue('11');
});

test('a voided play offers Restore in place of Correct', async () => {
  await openRecordedPlay();
  await pressControl('Void');
  await fillField('Reason', 'duplicate');
  await pressControl('Void play');
  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull();
});

test('a play can be shared as text', async () => {
  const { platform } = await openRecordedPlay();
  await pressControl('Share this play');
  expect(platform.shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining('Azul'));
});
