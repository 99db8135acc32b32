import type { Summary } from '@/schemas/statistics';

const MILESTONE_THRESHOLDS = [5, 10, 25];

/** Returns the largest h such that h entries of `descendingPlayCounts` are at least h. */
export function computeHIndex(descendingPlayCounts: number[]): number {
  return descendingPlayCounts.filter((playCount, index) => playCount > index).length;
}

export function countMilestones(playCounts: number[]): Summary['milestones'] {
  return MILESTONE_THRESHOLDS.map((threshold) => ({
    threshold,
    gameCount: playCounts.filter((playCount) => playCount >= threshold).length,
  }));
}

/** `winFlags` has a `1` for each win and a `0` for each other play, in chronological order. */
export function findLongestWinStreak(winFlags: string): number {
  return winFlags.split('0').reduce((longest, streak) => Math.max(longest, streak.length), 0);
}
