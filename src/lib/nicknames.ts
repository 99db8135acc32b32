import { LIMITS } from '@/schemas/limits';
import type { Player } from '@/schemas/player';

import { toIdentityKey, truncateText } from './text';

/** Returns `nickname` if its identity key is free, or else adds the lowest free suffix: `Bo (2)`. */
export function findFreeNickname(nickname: string, takenIdentityKeys: ReadonlySet<string>): string {
  let candidate = nickname;
  for (let number = 2; takenIdentityKeys.has(toIdentityKey(candidate)); number += 1) {
    const suffix = ` (${number})`;
    candidate = truncateText(nickname, LIMITS.nicknameLength - suffix.length).trimEnd() + suffix;
  }
  return candidate;
}

export function getActiveIdentityKeys(players: Player[]): string[] {
  return players.filter(({ active }) => active).map(({ nickname }) => toIdentityKey(nickname));
}
