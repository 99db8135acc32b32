import { parseScore } from '@/lib/score';

test.each([
  ['-3', -3],
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['0', 0],
  ['-0', 0],
  ['250000000', 250_000_000],
  ['41+22-3', 60],
  [' 41 + 22 − 3 ', 60],
  ['0.1+0.2', 0.3],
  ['5--0-3', 2],
  ['6.+8', 14],
  ['12+3+', 15],
  ['-1000000000000', -1e12],
])('%s parses to %d', (text, value) => {
  expect(parseScore(text)).toEqual({ status: 'valid', value });
});

test.each(['49-46ish', '1 2', '1.2.3', '-', '.', '1e3', '0x10', 'NaN'])('%s is invalid', (text) => {
  expect(parseScore(text).status).toBe('invalid');
});

test('blank text is empty, not zero', () => {
  expect(parseScore(' ').status).toBe('empty');
});

test.each(['1000000000001', '9'.repeat(400)])('a magnitude above 10^12 is out of range', (text) => {
  expect(parseScore(text).status).toBe('outOfRange');
});
