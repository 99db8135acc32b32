import { sanitizeText, toIdentityKey, toSearchKey, truncateText } from '@/lib/text';

test('sanitizeText removes U+0000 and U+FEFF and replaces lone surrogates', () => {
  expect(sanitizeText('a\u0000b\uFEFFc\uD800')).toBe('abc\uFFFD');
});

test('truncateText does not split a surrogate pair', () => {
  expect(truncateText('🎲🎲🎲', 2)).toBe('🎲🎲');
});

test.each([
  ['ÉVA', 'éva'],
  ['E\u0301va', 'Éva'],
  ['STRASSE', 'Straße'],
])('%s and %s have the same identity key', (first, second) => {
  expect(toIdentityKey(first)).toBe(toIdentityKey(second));
});

test('the identity key keeps accents', () => {
  expect(toIdentityKey('Éva')).not.toBe(toIdentityKey('Eva'));
});

test.each([
  ['Flügelschlag', 'flugelschlag'],
  ['Søren Łoś', 'soren los'],
])('the search key of %s is %s', (text, expectedKey) => {
  expect(toSearchKey(text)).toBe(expectedKey);
});
