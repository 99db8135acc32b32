import { groupByKey } from '@/lib/arrays';
import { toIdentityKey } from '@/lib/text';
import type { ResultMode } from '@/schemas/game';

import type { BgStatsGame } from './bg-stats-schema';
import { deriveId, parseUuid } from './derived-ids';
import { UNDATED_TIMESTAMP, type SourceGame } from './import-source';

export function getGameName(game: BgStatsGame): string {
  return game.name || game.bggName;
}

function getNameKey(game: BgStatsGame): string {
  return toIdentityKey(getGameName(game));
}

function getOwnId(game: BgStatsGame): string {
  return parseUuid(game.uuid) ?? deriveId('game', getNameKey(game));
}

/**
 * Returns a function from a game of `games` to its ledger id. The BoardGameGeek id is preferred,
 * because a collection CSV has it too, unless the file uses it for differently named games.
 */
export function createGameIdResolver(games: BgStatsGame[]): (game: BgStatsGame) => string {
  const ids = new Map<BgStatsGame, string>();
  for (const [bggId, group] of groupByKey(games, (game) => game.bggId)) {
    if (bggId === null) continue;
    const gamesByName = groupByKey(group, getNameKey);
    for (const sameNameGames of gamesByName.values()) {
      const id = gamesByName.size === 1 ? deriveId('bgg-game', bggId) : getOwnId(sameNameGames[0]!);
      for (const game of sameNameGames) ids.set(game, id);
    }
  }
  return (game) => ids.get(game) ?? getOwnId(game);
}

function getDefaultMode({ cooperative, noPoints, highestWins }: BgStatsGame): ResultMode | null {
  if (cooperative) return 'coop';
  if (noPoints) return 'none';
  if (highestWins === null) return null;
  return highestWins ? 'highest' : 'lowest';
}

export function toSourceGame(game: BgStatsGame, id: string): SourceGame {
  const { copies } = game;
  return {
    id,
    name: getGameName(game),
    minPlayers: game.minPlayerCount,
    maxPlayers: game.maxPlayerCount,
    typicalMinutes: game.maxPlayTime ?? game.minPlayTime,
    resultMode: getDefaultMode(game),
    isOwned: copies.some((copy) => copy.statusOwned),
    isPreviouslyOwned: copies.some((copy) => copy.statusPrevOwned),
    isWishlisted: copies.some(
      (copy) =>
        copy.statusWishlist ||
        copy.statusPreordered ||
        copy.statusWantInTrade ||
        copy.statusWantToBuy ||
        copy.statusWantToPlay,
    ),
    isPureExpansion: game.isExpansion && !game.isBaseGame,
    hasUndatedPlays: false,
    copyCount: Math.max(1, copies.length),
    comments: [...game.metaData, ...copies.flatMap((copy) => copy.metaData)],
    modifiedAt: game.modificationDate ?? UNDATED_TIMESTAMP,
  };
}
