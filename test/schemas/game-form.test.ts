import { gameFormSchema, NEW_GAME_VALUES, type GameFormValues } from '@/schemas/game-form';

function getInvalidFields(overrides: Partial<GameFormValues>) {
  const result = gameFormSchema.safeParse({ ...NEW_GAME_VALUES, name: 'Azul', ...overrides });
  return result.error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each([
  ['name', '🎲'.repeat(100)],
  ['minPlayers', '1'],
  ['minPlayers', '4'],
  ['maxPlayers', '20'],
  ['typicalMinutes', '1'],
  ['typicalMinutes', ' 1440 '],
  ['notes', 'n'.repeat(2000)],
])('accepts %s at its limit (case %#)', (fieldName, value) => {
  expect(getInvalidFields({ [fieldName]: value })).toEqual([]);
});

test.each([
  ['name', ' \u0000 '],
  ['name', '🎲'.repeat(101)],
  ['minPlayers', '0'],
  ['maxPlayers', '21'],
  ['typicalMinutes', ''],
  ['typicalMinutes', '1441'],
  ['typicalMinutes', '1.5'],
  ['typicalMinutes', '30-45'],
  ['typicalMinutes', '1.000'],
  ['typicalMinutes', '1e2'],
  ['maxPlayers', '0x10'],
  ['notes', 'n'.repeat(2001)],
])('refuses an invalid %s (case %#)', (fieldName, value) => {
  expect(getInvalidFields({ [fieldName]: value })).toEqual([fieldName]);
});

test('compares the player range as numbers', () => {
  expect(getInvalidFields({ minPlayers: '9', maxPlayers: '10' })).toEqual([]);
});

test('reports a reversed player range on the maximum', () => {
  expect(getInvalidFields({ minPlayers: '5', maxPlayers: '4' })).toEqual(['maxPlayers']);
});
