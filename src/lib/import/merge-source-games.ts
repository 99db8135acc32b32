import type { SourceGame } from './import-source';

function mergeEntries(first: SourceGame, second: SourceGame): SourceGame {
  return {
    ...first,
    minPlayers: first.minPlayers ?? second.minPlayers,
    maxPlayers: first.maxPlayers ?? second.maxPlayers,
    typicalMinutes: first.typicalMinutes ?? second.typicalMinutes,
    resultMode: first.resultMode ?? second.resultMode,
    isOwned: first.isOwned || second.isOwned,
    isPreviouslyOwned: first.isPreviouslyOwned || second.isPreviouslyOwned,
    isWishlisted: first.isWishlisted || second.isWishlisted,
    isPureExpansion: first.isPureExpansion && second.isPureExpansion,
    hasUndatedPlays: first.hasUndatedPlays || second.hasUndatedPlays,
    copyCount: first.copyCount + second.copyCount,
    comments: [...first.comments, ...second.comments],
  };
}

/** Returns one game for each id. The first entry that has a value supplies it. */
export function mergeSourceGames(entries: SourceGame[]): SourceGame[] {
  const games = new Map<string, SourceGame>();
  for (const entry of entries) {
    const earlierEntry = games.get(entry.id);
    games.set(entry.id, earlierEntry ? mergeEntries(earlierEntry, entry) : entry);
  }
  return [...games.values()];
}
