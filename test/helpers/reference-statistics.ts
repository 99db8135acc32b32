import { compareStrings, toSearchKey } from '@/lib/text';
import type { Game } from '@/schemas/game';
import type { CurrentPlay } from '@/schemas/play';
import type { Player } from '@/schemas/player';

// The statistics by their definitions, computed from every play with no index or derived table.

export interface ReferenceLedger {
  games: Game[];
  players: Player[];
  plays: CurrentPlay[];
}

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const getAverage = (values: number[]) =>
  values.length === 0 ? null : expect.closeTo(sumValues(values) / values.length);

/** Oldest first. */
function getActivePlays({ plays }: ReferenceLedger) {
  return plays
    .filter(({ status }) => status === 'active')
    .map(({ id, createdAt, snapshot }) => ({ id, createdAt, ...snapshot }))
    .sort(
      (first, second) =>
        Date.parse(first.playedAt) - Date.parse(second.playedAt) ||
        compareStrings(first.createdAt, second.createdAt) ||
        compareStrings(first.id, second.id),
    );
}
type ActivePlay = ReturnType<typeof getActivePlays>[number];

function sortByName<Item extends { id: string }>(items: Item[], getName: (item: Item) => string) {
  return [...items].sort(
    (first, second) =>
      compareStrings(toSearchKey(getName(first)), toSearchKey(getName(second))) ||
      compareStrings(first.id, second.id),
  );
}

function getResults(plays: ActivePlay[], playerId: string) {
  return plays.flatMap((play) => play.participants.filter((entry) => entry.playerId === playerId));
}

function getCoopRecord(plays: ActivePlay[]) {
  return {
    playCount: plays.filter(({ resultMode }) => resultMode === 'coop').length,
    winCount: plays.filter(({ coopOutcome }) => coopOutcome === 'won').length,
  };
}

function getGameCounts(ledger: ReferenceLedger, plays: ActivePlay[]) {
  return sortByName(ledger.games, (game) => game.name)
    .map(({ id, photoPath }) => ({
      gameId: id,
      name: getActivePlays(ledger).findLast(({ gameId }) => gameId === id)?.gameNameAtPlay,
      photoPath,
      playCount: plays.filter(({ gameId }) => gameId === id).length,
    }))
    .filter(({ playCount }) => playCount > 0)
    .sort((first, second) => second.playCount - first.playCount);
}

function getPlayerTotals(ledger: ReferenceLedger, plays: ActivePlay[]) {
  return sortByName(ledger.players, (player) => player.nickname)
    .map(({ id }) => ({
      playerId: id,
      nickname: getResults(getActivePlays(ledger), id).at(-1)?.nicknameAtPlay,
      playCount: getResults(plays, id).length,
      winCount: getResults(plays, id).filter(({ isWinner }) => isWinner).length,
    }))
    .filter(({ playCount }) => playCount > 0)
    .sort(
      (first, second) => second.winCount - first.winCount || first.playCount - second.playCount,
    );
}

export function computeSummary(ledger: ReferenceLedger, startMs: number) {
  const plays = getActivePlays(ledger).filter(({ playedAt }) => Date.parse(playedAt) >= startMs);
  const sumMinutes = (selectedPlays: ActivePlay[]) =>
    sumValues(selectedPlays.map((play) => play.durationMinutes));
  const games = getGameCounts(ledger, plays).map((game) => ({
    ...game,
    totalMinutes: sumMinutes(plays.filter(({ gameId }) => gameId === game.gameId)),
  }));
  const countGames = (threshold: number) =>
    games.filter(({ playCount }) => playCount >= threshold).length;
  let hIndex = 0;
  while (countGames(hIndex + 1) >= hIndex + 1) hIndex += 1;
  return {
    playCount: plays.length,
    totalMinutes: sumMinutes(plays),
    games,
    players: getPlayerTotals(ledger, plays),
    coopRecord: getCoopRecord(plays),
    hIndex,
    milestones: [5, 10, 25].map((threshold) => ({ threshold, gameCount: countGames(threshold) })),
  };
}

function computeScores(plays: ActivePlay[], { resultMode }: Game) {
  const entries = plays
    .filter((play) => play.resultMode === resultMode)
    .flatMap(({ id, playedAt, participants }) =>
      [...participants]
        .sort((first, second) => compareStrings(first.playerId, second.playerId))
        .map((entry) => ({ ...entry, playId: id, playedOn: playedAt.slice(0, 10) })),
    );
  const scores = entries.flatMap(({ score }) => score ?? []);
  if (scores.length === 0) return null;
  const bestScore = resultMode === 'highest' ? Math.max(...scores) : Math.min(...scores);
  const holders = entries
    .filter(({ score }) => score === bestScore)
    .filter((entry, _, list) => list.find(({ playerId }) => playerId === entry.playerId) === entry)
    .map(({ playerId, nicknameAtPlay: nickname, playId, playedOn }) => ({
      playerId,
      nickname,
      playId,
      playedOn,
    }));
  return { bestScore, averageScore: getAverage(scores), holders };
}

export function computeGameStatistics(ledger: ReferenceLedger, game: Game) {
  const plays = getActivePlays(ledger).filter(({ gameId }) => gameId === game.id);
  return {
    playCount: plays.length,
    lastPlayedOn: plays.at(-1)?.playedAt.slice(0, 10) ?? null,
    averageMinutes: getAverage(plays.map((play) => play.durationMinutes).filter(Boolean)),
    scores: computeScores(plays, game),
    players: getPlayerTotals(ledger, plays),
    coopRecord: getCoopRecord(plays),
  };
}

export function computePlayerStatistics(ledger: ReferenceLedger, playerId: string) {
  const plays = getActivePlays(ledger).filter((play) => getResults([play], playerId).length > 0);
  const results = getResults(plays, playerId);
  let streak = 0;
  const streaks = results.map(({ isWinner }) => (streak = isWinner ? streak + 1 : 0));
  const countWins = (winnerId: string, loserId: string) =>
    plays.filter(
      (play) =>
        play.resultMode !== 'coop' &&
        getResults([play], winnerId)[0]?.isWinner === true &&
        getResults([play], loserId)[0]?.isWinner === false,
    ).length;
  const opponents = sortByName(ledger.players, (player) => player.nickname)
    .map(({ id }) => ({
      opponentId: id,
      nickname: getResults(getActivePlays(ledger), id).at(-1)?.nicknameAtPlay,
      winCount: countWins(playerId, id),
      lossCount: countWins(id, playerId),
    }))
    .filter(({ winCount, lossCount }) => winCount + lossCount > 0)
    .sort((first, second) => second.winCount + second.lossCount - first.winCount - first.lossCount);
  return {
    playCount: plays.length,
    winCount: results.filter(({ isWinner }) => isWinner).length,
    lastPlayedOn: plays.at(-1)?.playedAt.slice(0, 10) ?? null,
    longestWinStreak: Math.max(0, ...streaks),
    mostPlayedGames: getGameCounts(ledger, plays).slice(0, 5),
    opponents,
  };
}

export function computeDailyPlayCounts(ledger: ReferenceLedger) {
  const counts: Record<string, number> = {};
  for (const { playedAt } of getActivePlays(ledger)) {
    counts[playedAt.slice(0, 10)] = (counts[playedAt.slice(0, 10)] ?? 0) + 1;
  }
  return counts;
}
