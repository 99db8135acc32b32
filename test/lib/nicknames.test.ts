import { findFreeNickname } from '@/lib/nicknames';

test('a free nickname is returned unchanged', () => {
  expect(findFreeNickname('Bo', new Set(['ann']))).toBe('Bo');
});

test('a taken nickname gets the lowest free suffix', () => {
  expect(findFreeNickname('BO', new Set(['bo', 'bo (2)', 'bo (4)']))).toBe('BO (3)');
});

test('the suffix fits within 40 code points', () => {
  const nickname = '🎲'.repeat(40);
  expect(findFreeNickname(nickname, new Set([nickname]))).toBe(`${'🎲'.repeat(36)} (2)`);
});
