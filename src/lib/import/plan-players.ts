import { indexById } from '@/lib/arrays';
import { findFreeNickname, getActiveIdentityKeys } from '@/lib/nicknames';
import { toIdentityKey } from '@/lib/text';
import { LIMITS } from '@/schemas/limits';
import type { Player } from '@/schemas/player';

import { createReporter } from './findings';
import { getSeatedParticipants } from './guests';
import type { SourcePlay, SourcePlayer } from './import-source';
import { limitText } from './limit-values';
import { matchRecords } from './match-records';
import type { PlanContext, RecordPlan } from './plan-context';

function indexParticipants(plays: SourcePlay[]): Map<string, SourcePlayer> {
  return indexById(plays.flatMap(getSeatedParticipants).map(({ player }) => player));
}

/** Guests have fixed ids, so no name is matched to or from one. */
function matchPlayers(context: PlanContext, guests: SourcePlayer[]): Map<string, string> {
  const guestsById = indexById(guests);
  const isNamed = ({ id }: { id: string }): boolean => !guestsById.has(id);
  const ledgerIds = matchRecords(context.source.players, {
    currentNames: context.ledger.players
      .filter(isNamed)
      .map(({ id, nickname }) => ({ id, name: nickname })),
    importedNames: context.importedSnapshots
      .flatMap(({ participants }) => participants)
      .map(({ playerId, nicknameAtPlay }) => ({ id: playerId, name: nicknameAtPlay }))
      .filter(isNamed),
    maxNameLength: LIMITS.nicknameLength,
  });
  for (const { id } of context.ledger.players) {
    if (guestsById.has(id)) ledgerIds.set(id, id);
  }
  return ledgerIds;
}

/** Adds a suffix to each taken nickname, after every free one has been claimed by its first user. */
function resolveNicknames(newPlayers: Player[], { ledger, findings }: PlanContext): void {
  const takenKeys = new Set(getActiveIdentityKeys(ledger.players));
  const conflictingPlayers: Player[] = [];
  for (const player of newPlayers.filter(({ active }) => active)) {
    const key = toIdentityKey(player.nickname);
    if (takenKeys.has(key)) conflictingPlayers.push(player);
    takenKeys.add(key);
  }

  for (const player of conflictingPlayers) {
    const nickname = findFreeNickname(player.nickname, takenKeys);
    findings.push({ kind: 'playerRenamed', subject: player.nickname, detail: `Now ${nickname}` });
    takenKeys.add(toIdentityKey(nickname));
    player.nickname = nickname;
  }
}

export function planPlayers(context: PlanContext): RecordPlan<Player> {
  const { source, findings } = context;
  const guests = [...indexParticipants(source.plays).values()].filter(({ isGuest }) => isGuest);
  const ledgerIds = matchPlayers(context, guests);
  const ledgerPlayers = indexById(context.ledger.players);
  const newPlayParticipants = indexParticipants(context.newPlays);

  const newPlayers: Player[] = [];
  const recordsBySourceId = new Map<string, Player>();
  for (const { id, name, isGuest, modifiedAt } of indexById([
    ...source.players,
    ...guests,
  ]).values()) {
    const report = createReporter(findings, { subject: name });
    const ledgerPlayer = ledgerPlayers.get(ledgerIds.get(id) ?? '');

    if (ledgerPlayer) {
      recordsBySourceId.set(id, ledgerPlayer);
      if (ledgerPlayer.id !== id) report('playerMatched');
    } else if (newPlayParticipants.has(id)) {
      const player: Player = {
        id,
        nickname: limitText(name, LIMITS.nicknameLength, report),
        notes: '',
        active: !isGuest,
        createdAt: modifiedAt,
        updatedAt: modifiedAt,
      };
      recordsBySourceId.set(id, player);
      newPlayers.push(player);
    } else {
      report('playerOmitted');
    }
  }

  resolveNicknames(newPlayers, context);
  return {
    changedRecords: newPlayers,
    recordsBySourceId,
    counts: { added: newPlayers.length, existing: ledgerIds.size },
  };
}
