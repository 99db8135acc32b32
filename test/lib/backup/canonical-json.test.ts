import { toCanonicalJson } from '@/lib/backup/canonical-json';

// The first two cases are the examples of RFC 8785, sections 3.2.2 and 3.2.3.
test('numbers, strings and literals are serialized as RFC 8785 specifies', () => {
  const input = String.raw`{
    "numbers": [333333333.33333329, 1E30, 4.50, 2e-3, 0.000000000000000000000000001],
    "string": "\u20ac$\u000F\u000aA'\u0042\u0022\u005c\\\"\/",
    "literals": [null, true, false]
  }`;
  expect(toCanonicalJson(JSON.parse(input))).toBe(
    '{"literals":[null,true,false],"numbers":[333333333.3333333,1e+30,4.5,0.002,1e-27],' +
      '"string":"€$\\u000f\\nA\'B\\"\\\\\\\\\\"/"}',
  );
});

test('keys are sorted by UTF-16 code unit', () => {
  const sortedKeys = ['\r', '1', '\u0080', '\u00f6', '\u20ac', '\ud83d\ude00', '\ufb33'];
  const object = Object.fromEntries([...sortedKeys].reverse().map((key) => [key, 0]));
  const expectedMembers = sortedKeys.map((key) => `${JSON.stringify(key)}:0`);
  expect(toCanonicalJson(object)).toBe(`{${expectedMembers.join(',')}}`);
});

test('nested objects are sorted and arrays keep their order', () => {
  expect(toCanonicalJson([{ b: [2, 1], a: { d: -0, c: '' } }])).toBe(
    '[{"a":{"c":"","d":0},"b":[2,1]}]',
  );
});
