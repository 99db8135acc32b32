import * as z from 'zod';

import {
  createEmbeddedTextsField,
  createListField,
  createRecordSchema,
  flagField,
  optionalFlagField,
  positiveIntegerField,
  textField,
  utcTimestampField,
  zonedTimestampField,
} from './bg-stats-fields';

const copySchema = createRecordSchema({
  statusOwned: flagField,
  statusPrevOwned: flagField,
  statusWishlist: flagField,
  statusPreordered: flagField,
  statusWantInTrade: flagField,
  statusWantToBuy: flagField,
  statusWantToPlay: flagField,
  metaData: createEmbeddedTextsField(['PublicComment', 'PrivateComment']),
});

export const bgStatsGameSchema = createRecordSchema({
  id: textField,
  uuid: textField,
  name: textField,
  bggName: textField,
  bggId: positiveIntegerField,
  modificationDate: utcTimestampField,
  cooperative: flagField,
  noPoints: flagField,
  highestWins: optionalFlagField,
  minPlayerCount: positiveIntegerField,
  maxPlayerCount: positiveIntegerField,
  minPlayTime: positiveIntegerField,
  maxPlayTime: positiveIntegerField,
  isBaseGame: flagField,
  isExpansion: flagField,
  copies: createListField(copySchema),
  metaData: createEmbeddedTextsField(['GameNotes']),
});
export type BgStatsGame = z.output<typeof bgStatsGameSchema>;

export const bgStatsPlayerSchema = createRecordSchema({
  id: textField,
  uuid: textField,
  name: textField,
  isAnonymous: flagField,
  modificationDate: utcTimestampField,
});

export const bgStatsLocationSchema = createRecordSchema({ id: textField, name: textField });

const playerScoreSchema = createRecordSchema({
  playerRefId: textField,
  score: textField,
  winner: flagField,
  team: textField,
});

export const bgStatsPlaySchema = createRecordSchema({
  uuid: textField,
  gameRefId: textField,
  locationRefId: textField,
  playDate: zonedTimestampField,
  entryDate: utcTimestampField,
  modificationDate: utcTimestampField,
  durationMin: positiveIntegerField,
  scoringSetting: positiveIntegerField,
  comments: textField,
  board: textField,
  ignored: flagField,
  usesTeams: flagField,
  expansionPlays: createListField(createRecordSchema({ gameRefId: textField })),
  playerScores: createListField(playerScoreSchema),
});
export type BgStatsPlay = z.output<typeof bgStatsPlaySchema>;

const recordListSchema = z.array(z.unknown());

export const bgStatsFileSchema = z.object({
  /** Only a play file has this member. */
  about: textField,
  games: recordListSchema,
  players: recordListSchema,
  plays: recordListSchema,
  locations: createListField(z.unknown()),
});
export type BgStatsFile = z.output<typeof bgStatsFileSchema>;
