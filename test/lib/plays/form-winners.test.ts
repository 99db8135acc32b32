import { toCorrectionValues, toPlayInput } from '@/lib/plays/form-values';
import { canToggleWinner, computeWinnerIds, toggleTiedWinner } from '@/lib/plays/form-winners';
import { buildFormValues } from '@test/helpers/plays';
import { buildGame, buildPlayer, buildSnapshot } from '@test/helpers/records';

const players = ['Ann', 'Bo', 'Jo'].map((nickname) => buildPlayer(nickname));
const [ann, bo, jo] = players.map(({ id }) => id);
const game = buildGame();

function buildBrokenTie() {
  const values = buildFormValues(game, players, ['10', '10', '8']);
  return { ...values, tieBreak: toggleTiedWinner(values, bo) };
}

test.each([
  ['highest', ['-3', '-7', '-8'], [ann]],
  ['lowest', ['-3', '-7', '0'], [bo]],
  ['highest', ['12.5', '12,5', '0'], [ann, bo]],
  ['highest', ['0.1+0.2', '0.3', '0'], [ann, bo]],
  ['highest', ['0', '-1', '250000000'], [jo]],
  ['lowest', ['', '4', ''], [bo]],
])('in %s mode the scores %j select the winners', (resultMode, scoreTexts, expectedIds) => {
  expect(computeWinnerIds(buildFormValues(game, players, scoreTexts, { resultMode }))).toEqual(
    expectedIds,
  );
});

test('only tied best scorers have an editable win flag', () => {
  const values = buildFormValues(game, players, ['10', '10', '8']);
  expect([ann, bo, jo].map((id) => canToggleWinner(values, id))).toEqual([true, true, false]);
});

test('unticking the last winner of a tie hands the win to the other player', () => {
  const values = buildBrokenTie();
  expect(computeWinnerIds({ ...values, tieBreak: toggleTiedWinner(values, ann) })).toEqual([bo]);
});

test('a tie-break does not apply to a tie at another score', () => {
  const values = { ...buildBrokenTie(), scoreTexts: { [ann]: '12', [bo]: '12', [jo]: '8' } };
  expect(computeWinnerIds(values)).toEqual([ann, bo]);
});

test('the loser of a tie-break wins once the other score drops', () => {
  const values = { ...buildBrokenTie(), scoreTexts: { [ann]: '9', [bo]: '10', [jo]: '8' } };
  expect(computeWinnerIds(values)).toEqual([bo]);
});

test('a correction starts with the recorded tie-break', () => {
  const snapshot = buildSnapshot(game, players, { scores: [10, 10, 8] });
  snapshot.participants[1].isWinner = false;
  expect(computeWinnerIds(toCorrectionValues(snapshot, game))).toEqual([ann]);
});

test('scores typed before a change to cooperative mode are not saved', () => {
  const values = buildFormValues(game, players, ['1', '2', '3'], {
    resultMode: 'coop',
    coopOutcome: 'won',
  });
  expect(toPlayInput(values).participants).toEqual(
    [ann, bo, jo].map((playerId) => ({ playerId, score: null, isWinner: true })),
  );
});
