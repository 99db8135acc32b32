import { correctionFormSchema, newPlayFormSchema } from '@/schemas/play-form';
import { buildFormValues } from '@test/helpers/plays';
import { buildGame, buildPlayer } from '@test/helpers/records';

const player = buildPlayer('Ann');

function getInvalidFields(overrides, schema = newPlayFormSchema) {
  const result = schema.safeParse(buildFormValues(buildGame(), [player], ['5'], overrides));
  return result.error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each([
  ['durationText', '1440', '1441'],
  ['durationText', '0', '-1'],
  ['durationText', '', '1.5'],
  ['location', '🎲'.repeat(200), '🎲'.repeat(201)],
  ['notes', 'n'.repeat(10_000), 'n'.repeat(10_001)],
  ['reason', 'r'.repeat(500), 'r'.repeat(501)],
])('%s is checked on both sides of its limit (case %#)', (name, validText, invalidText) => {
  expect(getInvalidFields({ [name]: validText })).toEqual([]);
  expect(getInvalidFields({ [name]: invalidText })).toEqual([name]);
});

test.each([
  [0, ['players']],
  [100, []],
  [101, ['players']],
])('%d participants give the errors %j', (playerCount, expectedFields) => {
  const players = Array.from({ length: playerCount }, (_, index) => buildPlayer(`Player ${index}`));
  expect(getInvalidFields({ players, resultMode: 'none' })).toEqual(expectedFields);
});

test.each(['', '49-46ish', '1000000000001'])('the score "%s" is refused', (text) => {
  expect(getInvalidFields({ scoreTexts: { [player.id]: text } })).toEqual(['scoreTexts']);
});

test('a cooperative play needs an outcome', () => {
  expect(getInvalidFields({ resultMode: 'coop' })).toEqual(['coopOutcome']);
});

test('a correction needs a reason', () => {
  expect(getInvalidFields({ reason: '  ' }, correctionFormSchema)).toEqual(['reason']);
});

test('all invalid fields are reported together', () => {
  expect(getInvalidFields({ game: null, players: [], durationText: 'x' }).sort()).toEqual([
    'durationText',
    'game',
    'players',
  ]);
});
