import { formatPlayText } from '@/lib/export/format-play-text';
import { buildGame, buildPlayer, buildSnapshot } from '@test/helpers/records';

const players = ['Ann', 'Bo', 'Jo'].map((nickname) => buildPlayer(nickname));

function formatLines(options, uses24HourClock?) {
  const snapshot = buildSnapshot(buildGame(), players, options);
  return formatPlayText(snapshot, uses24HourClock).split('\n');
}

it('ranks the players of a scored play', () => {
  const play = {
    playedAt: '2027-01-10T20:15:00+09:00',
    durationMinutes: 75,
    location: 'Jo’s place',
    scores: [-2.5, 1200, 1200],
  };
  expect(formatLines(play)).toEqual([
    'Azul',
    'Sun 10 Jan 2027, 20:15 · 1 h 15 min · Jo’s place',
    'Highest score wins',
    '1. Bo: 1,200 (winner)',
    '1. Jo: 1,200 (winner)',
    '3. Ann: -2.5',
  ]);
});

it('gives the outcome of a cooperative play once', () => {
  const lines = formatLines({ resultMode: 'coop' });
  expect(lines.slice(2)).toEqual(['Cooperative · Team won', '- Ann', '- Bo', '- Jo']);
});

it('shows no duration for a play that was not timed', () => {
  expect(formatLines({ durationMinutes: 0 })[1]).toBe('Sun 10 Jan 2027, 18:00');
});

it('follows a 12-hour clock', () => {
  expect(formatLines({}, false)[1]).toBe('Sun 10 Jan 2027, 6:00 PM · 45 min');
});

it('indents the notes and drops their empty lines', () => {
  const lines = formatLines({ notes: 'Close.\r\n\r\nRematch!' });
  expect(lines.slice(-2)).toEqual(['Notes: Close.', '  Rematch!']);
});
