import { groupByKey, resolveIds } from '@/lib/arrays';
import { toIdentityKey } from '@/lib/text';
import { selectGamesByIds } from '@/repositories/game-records';
import { selectActivePlayers, selectNewestGames } from '@/repositories/play-suggestions';
import { selectPlayersByIds } from '@/repositories/player-records';
import type { Game } from '@/schemas/game';
import type { FormPlayer } from '@/schemas/play-form';

import type { ServiceContext } from '../service-context';
import { listRecentPlays } from './list-plays';

/** "Recent" is a number of plays, not a time window, so suggestions never expire at midnight. */
const RECENT_PLAY_COUNT = 50;
const MAX_COUNTS = { games: 8, groups: 3, players: 12, locations: 6 };

export interface PlaySuggestions {
  games: Game[];
  groups: FormPlayer[][];
  players: FormPlayer[];
  locations: string[];
}

function takeDistinct<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  maxCount: number,
): Item[] {
  return [...groupByKey(items, getKey).values()]
    .slice(0, maxCount)
    .flatMap((group) => group.slice(0, 1));
}

/** Suggests what was played last, with current names, then fills up from the catalog and roster. */
export async function getPlaySuggestions(context: ServiceContext): Promise<PlaySuggestions> {
  const { database } = context;
  const snapshots = (await listRecentPlays(context, {}, RECENT_PLAY_COUNT)).map(
    (play) => play.snapshot,
  );

  const gameIds = snapshots.map(({ gameId }) => gameId);
  const playedGames = resolveIds(gameIds, await selectGamesByIds(database, gameIds));
  const games = [
    ...playedGames.filter(({ collectionStatus }) => collectionStatus !== 'archived'),
    ...(await selectNewestGames(database, MAX_COUNTS.games)),
  ];

  const idGroups = snapshots.map(({ participants }) =>
    participants.map(({ playerId }) => playerId),
  );
  const recentPlayers = await selectPlayersByIds(database, idGroups.flat());
  const activePlayers = recentPlayers.filter(({ active }) => active);
  const groups = idGroups.map((ids) => resolveIds(ids, activePlayers));
  const players = [...groups.flat(), ...(await selectActivePlayers(database, MAX_COUNTS.players))];

  return {
    games: takeDistinct(games, ({ id }) => id, MAX_COUNTS.games),
    groups: takeDistinct(
      groups.filter((group) => group.length > 1),
      (group) =>
        group
          .map(({ id }) => id)
          .sort()
          .join(),
      MAX_COUNTS.groups,
    ),
    players: takeDistinct(players, ({ id }) => id, MAX_COUNTS.players),
    locations: takeDistinct(
      snapshots.map(({ location }) => location).filter(Boolean),
      toIdentityKey,
      MAX_COUNTS.locations,
    ),
  };
}
