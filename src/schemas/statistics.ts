import * as z from 'zod';

import type { Setting } from './setting';

export const summaryPeriodSchema = z.enum(['7', '30', '90', 'all']);
export type SummaryPeriod = z.infer<typeof summaryPeriodSchema>;

export const SUMMARY_PERIOD_SETTING: Setting<SummaryPeriod> = {
  key: 'summaryPeriod',
  schema: summaryPeriodSchema,
  defaultValue: '30',
};

/** `name` is the game's most recent snapshot name. */
export interface GamePlayCount {
  gameId: string;
  name: string;
  photoPath: string | null;
  playCount: number;
}

export interface GameTotals extends GamePlayCount {
  totalMinutes: number;
  coopPlayCount: number;
  coopWinCount: number;
}

export interface WinRecord {
  playCount: number;
  winCount: number;
}

/** `nickname` is the player's most recent snapshot name. */
export interface PlayerTotals extends WinRecord {
  playerId: string;
  nickname: string;
}

export interface Summary {
  period: SummaryPeriod;
  /** The first instant in the window, or null for all time. */
  startMs: number | null;
  playCount: number;
  totalMinutes: number;
  /** One entry for each distinct game, the most played first. */
  games: GameTotals[];
  /** The player with the most wins is first. */
  players: PlayerTotals[];
  coopRecord: WinRecord;
  hIndex: number;
  /** For each threshold, the number of games with at least that many plays. */
  milestones: { threshold: number; gameCount: number }[];
}

export interface ScoreHolder {
  playerId: string;
  nickname: string;
  playId: string;
  playedOn: string;
}

export interface ScoreStatistics {
  bestScore: number;
  averageScore: number;
  /** Each player's first play with `bestScore`, oldest first. */
  holders: ScoreHolder[];
}

export interface GameStatistics {
  playCount: number;
  /** A wall-clock day as `yyyy-MM-dd`. */
  lastPlayedOn: string | null;
  /** Null if no play was timed. */
  averageMinutes: number | null;
  /** Null if no play was recorded in the game's current score mode. */
  scores: ScoreStatistics | null;
  players: PlayerTotals[];
  coopRecord: WinRecord;
}

/** Counts the non-cooperative plays that both players were in and exactly one of them won. */
export interface HeadToHead {
  opponentId: string;
  nickname: string;
  winCount: number;
  lossCount: number;
}

export interface PlayerStatistics extends WinRecord {
  lastPlayedOn: string | null;
  longestWinStreak: number;
  mostPlayedGames: GamePlayCount[];
  /** The opponent with the most decided plays is first. */
  opponents: HeadToHead[];
}

/** Maps a wall-clock day as `yyyy-MM-dd` to its number of plays. Days without plays are absent. */
export type DailyPlayCounts = Record<string, number>;
