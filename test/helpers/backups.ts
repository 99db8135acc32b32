import { createHash } from 'node:crypto';

import { toCanonicalJson } from '@/lib/backup/canonical-json';
import type { Game } from '@/schemas/game';
import { releaseBackup } from '@/services/backups/read-backup';
import { readLedger } from '@/services/backups/read-ledger';
import { createBackup } from '@/services/backups/stored-backups';
import { runOperation } from '@/services/operation';
import { previewRestore } from '@/services/restore/preview-restore';
import { restoreBackup, type RestoreMode } from '@/services/restore/restore-backup';
import type { ServiceContext } from '@/services/service-context';

import { readFile, writePickedFile } from './files';
import { insertGame, insertPlay, insertPlayers } from './records';
import { createTestContext, generateTestId } from './test-context';

export async function insertGameWithPhoto(
  context: ServiceContext,
  content: string,
  overrides: Partial<Game> = {},
) {
  const photoPath = `${generateTestId()}.jpg`;
  await context.files.writeBytes({ directory: 'photos', name: photoPath }, Buffer.from(content));
  return insertGame(context, { photoPath, ...overrides });
}

/** Adds one game with a photo, two players and `playCount` plays. */
async function fillLedger(context: ServiceContext, playCount: number, gameName = 'Azul') {
  const game = await insertGameWithPhoto(context, `photo of ${gameName}`, { name: gameName });
  const players = await insertPlayers(context, 'Ann', 'Bo');
  const revisions = [];
  for (let index = 0; index < playCount; index += 1) {
    revisions.push(await insertPlay(context, game, players));
  }
  return { game, players, revisions };
}

export async function createFilledLedger(playCount: number, gameName?: string) {
  const context = await createTestContext();
  return { ...context, ...(await fillLedger(context, playCount, gameName)) };
}

export function getRecords(context: ServiceContext) {
  return runOperation(context, {}, readLedger);
}

/** The records and the content of each game's photo. It rejects if a photo is missing. */
export async function getLedgerState(context: ServiceContext) {
  const records = await getRecords(context);
  const photos = [];
  for (const { photoPath } of records.games) {
    if (photoPath) photos.push(await readFile(context, { directory: 'photos', name: photoPath }));
  }
  return { ...records, photos: photos.map((photo) => photo.toString('base64')) };
}

export async function exportBackup(context: ServiceContext) {
  return readFile(context, (await createBackup(context)).location);
}

export async function previewFile(context: ServiceContext, content: Uint8Array | string) {
  return previewRestore(context, await writePickedFile(context, content));
}

export async function restoreFile(
  context: ServiceContext,
  content: Uint8Array | string,
  mode: RestoreMode,
) {
  const { backup } = await previewFile(context, content);
  try {
    return await restoreBackup(context, backup, mode);
  } finally {
    await releaseBackup(context, backup);
  }
}

export async function mergeLedger(destination: ServiceContext, source: ServiceContext) {
  return restoreFile(destination, await exportBackup(source), 'merge');
}

/** A second device that starts with the ledger of `source`. */
export async function copyLedger(source: ServiceContext) {
  const context = await createTestContext();
  await restoreFile(context, await exportBackup(source), 'replace');
  return context;
}

function computeSha256(value: unknown) {
  return createHash('sha256').update(toCanonicalJson(value)).digest('hex');
}

/** Applies `edit` to the parsed backup, and then makes both checksums valid again. */
export function editAndSign(content: Buffer, edit: (document: any) => unknown) {
  const document = JSON.parse(content.toString());
  edit(document);
  const { payload, headerSha256: _, ...members } = document;
  members.sha256 = computeSha256(payload);
  return JSON.stringify({ ...members, headerSha256: computeSha256(members), payload });
}
