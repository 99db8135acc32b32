import {
  formatElapsedTime,
  getElapsedMs,
  pauseTimer,
  startTimer,
  STOPPED_TIMER,
  toTimedMinutes,
} from '@/lib/plays/timer';

const atMinute = (minute) => new Date(minute * 60_000);

test('paused time does not count', () => {
  const pausedTimer = pauseTimer(startTimer(STOPPED_TIMER, atMinute(0)), atMinute(10));
  expect(getElapsedMs(startTimer(pausedTimer, atMinute(30)), atMinute(35))).toBe(15 * 60_000);
});

test('a clock that was set back gives no negative time', () => {
  expect(getElapsedMs(startTimer(STOPPED_TIMER, atMinute(10)), atMinute(5))).toBe(0);
});

test('a timed play lasts at least one minute', () => {
  expect(toTimedMinutes(4000)).toBe(1);
});

test.each([
  [245_000, '4:05'],
  [3_845_000, '1:04:05'],
])('%d ms reads %s', (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});
