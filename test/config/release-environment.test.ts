import { parseReleaseEnvironment } from '../../config/release-environment';

const FEEDBACK_URL = 'https://feedback.invalid/feedback';

test.each([undefined, '', 'feedback.invalid', 'http://feedback.invalid/feedback', 'https://'])(
  'rejects the FEEDBACK_URL %p',
  (url) => {
    expect(() => parseReleaseEnvironment({ FEEDBACK_URL: url })).toThrow('must be the HTTPS URL');
  },
);

test('accepts an HTTPS URL, with build number 1 by default', () => {
  expect(parseReleaseEnvironment({ FEEDBACK_URL })).toEqual({ FEEDBACK_URL, BUILD_NUMBER: 1 });
});

test.each(['0', '1.5', 'next'])('rejects the BUILD_NUMBER %p', (BUILD_NUMBER) => {
  expect(() => parseReleaseEnvironment({ FEEDBACK_URL, BUILD_NUMBER })).toThrow('BUILD_NUMBER');
});
