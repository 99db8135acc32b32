import {
  formatElapsedTime,
  getElapsedMs,
  pauseTimer,
  startTimer,
  STOPPED_TIMER,
  toTimedMinutes,
} from '@/lib/plays/timer';

const getTimeAtMinute = (minute) => new Date(minute * 60_000);

test('paused time does not count', () => {
  const pausedTimer = pauseTimer(
    startTimer(STOPPED_TIMER, getTimeAtMinute(0)),
    getTimeAtMinute(10),
  );
  expect(getElapsedMs(startTimer(pausedTimer, getTimeAtMinute(30)), getTimeAtMinute(35))).toBe(
    15 * 60_000,
  );
});

test('a clock that was set back gives no negative time', () => {
  expect(getElapsedMs(startTimer(STOPPED_TIMER, getTimeAtMinute(10)), getTimeAtMinute(5))).toBe(0);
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
