import type { ResultMode } from '@/schemas/game';
import type { PlaySnapshot } from '@/schemas/play';

export type ScoreMode = Extract<ResultMode, 'highest' | 'lowest'>;

export function isScoreMode(resultMode: ResultMode): resultMode is ScoreMode {
  return resultMode === 'highest' || resultMode === 'lowest';
}

/** Returns the best of the scores that are present, or null if none is. */
export function findBestScore(scoreMode: ScoreMode, scores: (number | null)[]): number | null {
  const presentScores = scores.filter((score) => score !== null);
  if (presentScores.length === 0) return null;
  return scoreMode === 'highest' ? Math.max(...presentScores) : Math.min(...presentScores);
}

type PlayResult = Pick<PlaySnapshot, 'resultMode' | 'coopOutcome'> & {
  participants: { score: number | null; isWinner: boolean }[];
};

/** Checks the scores, the win flags and the team outcome against the rules of `resultMode`. */
export function isResultConsistent({ resultMode, coopOutcome, participants }: PlayResult): boolean {
  if ((resultMode === 'coop') !== (coopOutcome !== null)) return false;

  const scores = participants.map(({ score }) => score);
  if (isScoreMode(resultMode)) {
    const bestScore = findBestScore(resultMode, scores);
    const winners = participants.filter(({ isWinner }) => isWinner);
    return (
      !scores.includes(null) &&
      winners.length > 0 &&
      winners.every(({ score }) => score === bestScore)
    );
  }

  if (scores.some((score) => score !== null)) return false;
  return (
    resultMode === 'none' ||
    participants.every(({ isWinner }) => isWinner === (coopOutcome === 'won'))
  );
}
