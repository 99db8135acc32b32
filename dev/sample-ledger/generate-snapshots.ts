import type { PlaySnapshot } from '@/schemas/play';
import type { Player } from '@/schemas/player';

import { buildSnapshot } from './build-snapshot';
import type { GameProfile } from './generate-catalog';
import type { GameNight } from './generate-schedule';
import type { Random } from './random';

/** `memberIndexes` refer to the roster. The most frequent group is first. */
const REGULAR_GROUPS = [
  { memberIndexes: [0, 1, 2, 3], location: 'Jo’s place' },
  { memberIndexes: [0, 1], location: 'Home' },
  { memberIndexes: [1, 4, 0], location: 'Home' },
  { memberIndexes: [2, 3, 4, 5], location: 'The Meeple Café' },
  { memberIndexes: [0, 6, 7, 8], location: 'Office' },
  { memberIndexes: [0, 1, 2, 3, 4, 5], location: 'The Meeple Café' },
];

const NOTES = [
  'Came down to the last turn.',
  'First time for half the table.',
  'Rematch demanded.',
  'We had a rule wrong until halfway through.',
  'Pizza arrived in round three.',
];

/** The skew at which a few favourites take most plays and the rest form a long tail. */
const POPULARITY_SKEW = 2.5;

function pickAttendees(random: Random, roster: Player[], memberIndexes: number[]): Player[] {
  const members = memberIndexes.flatMap((index) => roster[index % roster.length] ?? []);
  const guests = random.getBoolean(0.3) ? [random.pickItem(roster)] : [];
  return [...new Set([...members, ...guests])];
}

function generateScores(random: Random, profile: GameProfile, playerCount: number): number[] {
  const seatIndexes = Array.from({ length: playerCount }, (_, index) => index);
  if (profile.game.resultMode === 'coop') {
    const teamScore = Number(random.getBoolean(0.6));
    return seatIndexes.map(() => teamScore);
  }
  if (profile.game.resultMode === 'none') {
    const winnerIndex = random.getBoolean(0.85) ? random.pickItem(seatIndexes) : undefined;
    return seatIndexes.map((index) => Number(index === winnerIndex));
  }
  return seatIndexes.map(() => {
    const factor = 0.65 + 0.35 * (random.getFloat() + random.getFloat());
    return Math.round(profile.typicalScore * factor);
  });
}

/** Returns one snapshot for each start time in `nights`, in the same order. */
export function generateSnapshots(
  random: Random,
  nights: GameNight[],
  profiles: GameProfile[],
  roster: Player[],
): PlaySnapshot[] {
  const playedProfiles = profiles.filter(({ isPlayed }) => isPlayed);
  const candidatesByPlayerCount = new Map<number, GameProfile[]>();

  function getCandidates(playerCount: number): GameProfile[] {
    const candidates =
      candidatesByPlayerCount.get(playerCount) ??
      playedProfiles.filter(
        ({ game }) => game.minPlayers <= playerCount && playerCount <= game.maxPlayers,
      );
    candidatesByPlayerCount.set(playerCount, candidates);
    return candidates.length > 0 ? candidates : playedProfiles;
  }

  return nights.flatMap((startTimes) => {
    const { memberIndexes, location } = random.pickItem(REGULAR_GROUPS, 1.6);
    const players = pickAttendees(random, roster, memberIndexes);
    return startTimes.map((playedAt) => {
      const profile = random.pickItem(getCandidates(players.length), POPULARITY_SKEW);
      const minutes = profile.game.typicalMinutes * (0.8 + 0.5 * random.getFloat());
      return buildSnapshot({
        game: profile.game,
        players,
        playedAt,
        durationMinutes: random.getBoolean(0.08) ? 0 : 5 * Math.round(minutes / 5),
        location,
        notes: random.getBoolean(0.1) ? random.pickItem(NOTES) : '',
        scores: generateScores(random, profile, players.length),
      });
    });
  });
}
