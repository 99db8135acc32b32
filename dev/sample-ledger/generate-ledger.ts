import { subDays } from 'date-fns/subDays';

import type { LedgerRecords } from '@/schemas/ledger';

import { buildPlayRecords, pickEdits } from './build-history';
import { generateGames, generatePlayers } from './generate-catalog';
import { generateSchedule } from './generate-schedule';
import { generateSnapshots } from './generate-snapshots';
import { createRandom } from './random';

export interface LedgerOptions {
  seed: number;
  playCount: number;
  gameCount: number;
  playerCount: number;
  /** Every play is on a day before this one. */
  now: Date;
  playsPerDay?: number;
}

export const MEDIUM_LEDGER_SIZE = { playCount: 2000, gameCount: 300, playerCount: 50 };
export const LARGE_LEDGER_SIZE = { playCount: 20_000, gameCount: 3000, playerCount: 500 };

/**
 * Games and players are ordered from the most played to the least played, and plays from the
 * newest to the oldest. Ledgers with one `seed` have the same recent schedule at every size.
 */
export function generateLedger({ playsPerDay = 3, ...options }: LedgerOptions): LedgerRecords {
  const { seed, playCount, gameCount, playerCount, now } = options;
  const nights = generateSchedule(createRandom(~seed), { playCount, playsPerDay, now });
  const createdAt = subDays(nights.at(-1)?.at(-1) ?? now, 1).toISOString();

  const random = createRandom(seed);
  const profiles = generateGames(random, gameCount, createdAt);
  const players = generatePlayers(random, playerCount, createdAt);
  const histories = generateSnapshots(random, nights, profiles, players).map((snapshot) => ({
    snapshot,
    edits: pickEdits(random),
  }));
  return {
    games: profiles.map(({ game }) => game),
    players,
    ...buildPlayRecords(random, histories),
  };
}
