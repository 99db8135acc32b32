import { toIdentityKey } from '@/lib/text';
import type { ResultMode } from '@/schemas/game';
import { LIMITS } from '@/schemas/limits';

import { bgStatsPlaySchema, type BgStatsPlay } from './bg-stats-schema';
import { createIdSequence, parseUuid } from './derived-ids';
import { describeUnusableRecord, type Finding } from './findings';
import { createGuest } from './guests';
import type { SourceGame, SourceParticipant, SourcePlay, SourcePlayer } from './import-source';

/** The records of one file, by the `id` that its plays refer to. */
export interface BgStatsReferences {
  games: Map<string, SourceGame>;
  players: Map<string, SourcePlayer>;
  locations: Map<string, string>;
}

const SCORING_SETTING_MODES: Record<number, ResultMode> = {
  1: 'highest',
  2: 'lowest',
  3: 'none',
  4: 'coop',
  5: 'coop',
  6: 'coop',
};

/** A setting above this value marks a play that ended without a result. */
const MAX_SCORING_SETTING_WITH_RESULT = 8;

/** U+FF0F FULLWIDTH SOLIDUS */
const VARIANT_SEPARATOR = '\uFF0F';

function getResultMode(scoringSetting: number, game: SourceGame): ResultMode {
  if (scoringSetting > MAX_SCORING_SETTING_WITH_RESULT) return 'none';
  return SCORING_SETTING_MODES[scoringSetting] ?? game.resultMode ?? 'highest';
}

/** An anonymous, unknown or repeated player becomes a guest, so that the result is complete. */
function toParticipants(play: BgStatsPlay, references: BgStatsReferences): SourceParticipant[] {
  const seatedIds = new Set<string>();
  let guestCount = 0;
  return play.playerScores.map(({ playerRefId, score, winner, team }) => {
    const namedPlayer = references.players.get(playerRefId);
    const player =
      namedPlayer && !seatedIds.has(namedPlayer.id) ? namedPlayer : createGuest(++guestCount);
    seatedIds.add(player.id);
    return { player, scoreText: score, isWinner: winner, team: (play.usesTeams && team) || null };
  });
}

function toSourcePlay(
  play: BgStatsPlay,
  { id, game, playedAt }: { id: string; game: SourceGame; playedAt: string },
  references: BgStatsReferences,
): SourcePlay {
  const enteredAt = play.entryDate ?? new Date(playedAt).toISOString();
  return {
    id,
    gameId: game.id,
    resultMode: getResultMode(play.scoringSetting ?? 0, game),
    playedAt,
    enteredAt,
    modifiedAt: play.modificationDate ?? enteredAt,
    durationMinutes: play.durationMin ?? 0,
    location: references.locations.get(play.locationRefId) ?? '',
    comments: play.comments,
    variants: play.board
      .split(VARIANT_SEPARATOR)
      .map((variant) => variant.trim())
      .filter(Boolean),
    expansionNames: play.expansionPlays.map(
      ({ gameRefId }) => references.games.get(gameRefId)?.name ?? 'an unnamed expansion',
    ),
    isIgnored: play.ignored,
    participants: toParticipants(play, references),
  };
}

/** Identifies a play without a UUID. It leaves out the zone, which is the device's and may change. */
function getContentKey(play: BgStatsPlay, game: SourceGame, references: BgStatsReferences): string {
  const results = play.playerScores.map(({ playerRefId, score, winner }) => [
    toIdentityKey(references.players.get(playerRefId)?.name ?? ''),
    score,
    winner,
  ]);
  return JSON.stringify([game.id, play.playDate?.slice(0, 19), results]);
}

/** Returns a function that reads the plays of one file, or says why a play is unusable. */
export function createPlayReader(
  references: BgStatsReferences,
): (record: unknown, index: number) => SourcePlay | Finding {
  const getNextId = createIdSequence('play');
  const seenIds = new Set<string>();

  return (record, index) => {
    const play = bgStatsPlaySchema.parse(record);
    const game = references.games.get(play.gameRefId);
    const playedAt = play.playDate ?? undefined;
    const rejectPlay = (cause: string): Finding => ({
      ...describeUnusableRecord(
        `${game?.name ?? 'Unknown game'} (play ${index + 1} in the file)`,
        cause,
      ),
      playedAt,
    });
    if (!game) return rejectPlay('Its game is missing from the file');
    if (!playedAt) return rejectPlay('No readable date');
    if (play.playerScores.length > LIMITS.participantCount) {
      return rejectPlay(`More than ${LIMITS.participantCount} players`);
    }

    const id = parseUuid(play.uuid) ?? getNextId(getContentKey(play, game, references));
    if (seenIds.has(id)) return rejectPlay('The file lists this play twice');
    seenIds.add(id);
    return toSourcePlay(play, { id, game, playedAt }, references);
  };
}
