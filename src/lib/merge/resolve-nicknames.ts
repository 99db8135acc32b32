import { findFreeNickname, getActiveIdentityKeys } from '@/lib/nicknames';
import { toIdentityKey } from '@/lib/text';
import type { Player } from '@/schemas/player';

import { getRetainedRecords } from './merge-by-update-time';
import type { MergeConflict } from './merge-conflict';

/** Adds a suffix to each incoming active player whose nickname a retained active player has. */
export function resolveNicknames(
  localPlayers: Player[],
  incomingPlayers: Player[],
): { players: Player[]; conflicts: MergeConflict[] } {
  const retainedKeys = new Set(
    getActiveIdentityKeys(getRetainedRecords(localPlayers, incomingPlayers)),
  );
  // A suffix must also avoid an incoming player who is already called "Bo (2)".
  const takenKeys = new Set([...retainedKeys, ...getActiveIdentityKeys(incomingPlayers)]);

  const conflicts: MergeConflict[] = [];
  const players = incomingPlayers.map((player) => {
    if (!player.active || !retainedKeys.has(toIdentityKey(player.nickname))) return player;
    const freeNickname = findFreeNickname(player.nickname, takenKeys);
    takenKeys.add(toIdentityKey(freeNickname));
    conflicts.push({ type: 'nickname', nickname: player.nickname, freeNickname });
    return { ...player, nickname: freeNickname };
  });
  return { players, conflicts };
}
