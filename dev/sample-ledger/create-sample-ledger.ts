import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import type { LedgerRecords } from '@/schemas/ledger';

import { buildPlayRecords, type PlayHistory } from './build-history';
import { buildSnapshot } from './build-snapshot';
import { generateLedger } from './generate-ledger';
import { createRandom } from './random';

/** Gives the first games and players ids that select distinct cover and avatar colours. */
const SEED = 13_826;

interface RecentPlay extends Pick<PlayHistory, 'edits'> {
  gameName: string;
  minutesAgo: number;
  durationMinutes: number;
  /** For the first players of the roster, in seat order. */
  scores: number[];
  notes?: string;
}

/** Fixed plays, so that the first page shows a correction, a tie, a void and a team win. */
const RECENT_PLAYS: RecentPlay[] = [
  {
    gameName: 'Wingspan',
    minutesAgo: 80,
    durationMinutes: 75,
    scores: [92, 85, 78, 64],
    notes: 'Decided by the last egg round.',
    edits: ['correct'],
  },
  { gameName: 'Azul', minutesAgo: 130, durationMinutes: 40, scores: [58, 71, 49, 71], edits: [] },
  { gameName: 'Catan', minutesAgo: 1440, durationMinutes: 90, scores: [7, 6, 8], edits: ['void'] },
  { gameName: 'Pandemic', minutesAgo: 1500, durationMinutes: 55, scores: [1, 1, 1], edits: [] },
];

/** About a year of game nights up to `now`. */
export function createSampleLedger(now: Date): LedgerRecords {
  const ledger = generateLedger({
    seed: SEED,
    playCount: 400,
    gameCount: 48,
    playerCount: 11,
    playsPerDay: 1.1,
    now: subDays(now, 1),
  });
  const endTime = roundToNearestMinutes(now, { nearestTo: 5, roundingMethod: 'floor' });
  const histories = RECENT_PLAYS.map(({ gameName, minutesAgo, edits, notes = '', ...outline }) => {
    const game = ledger.games.find(({ name }) => name === gameName);
    if (!game) throw new Error(`GAME_TEMPLATES has no game named ${gameName}`);
    const players = ledger.players.slice(0, outline.scores.length);
    const playedAt = subMinutes(endTime, minutesAgo);
    const location = 'Jo’s place';
    return {
      snapshot: buildSnapshot({ ...outline, game, players, playedAt, location, notes }),
      edits,
    };
  });
  const { plays, revisions } = buildPlayRecords(createRandom(SEED + 1), histories);
  return {
    ...ledger,
    plays: [...plays, ...ledger.plays],
    revisions: [...revisions, ...ledger.revisions],
  };
}
