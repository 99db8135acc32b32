import type { FileLocation } from '@/platform/file-storage';
import { createBackup } from '@/services/backups/stored-backups';
import { keepCurrentLedger, launchApp } from '@/services/launch/launch-app';
import { recoverLedger } from '@/services/launch/recover-ledger';
import { previewRestore } from '@/services/restore/preview-restore';
import { restoreBackup, undoRestore, type RestoreMode } from '@/services/restore/restore-backup';
import { writeRestoreFlag } from '@/services/restore/restore-flags';
import type { ServiceContext } from '@/services/service-context';
import {
  copyLedger,
  createFilledLedger,
  exportBackup,
  getLedgerState,
  insertGameWithPhoto,
} from '@test/helpers/backups';
import {
  captureDevice,
  expectDatabaseIntegrity,
  expectRestorableBackups,
  launchLedger,
} from '@test/helpers/devices';
import {
  createFailureInjector,
  forEachOperation,
  type FailureMode,
} from '@test/helpers/failure-injection';
import { listFileNames } from '@test/helpers/files';
import { insertNextRevision, insertPlay, insertPlayers } from '@test/helpers/records';

const LATER = '2027-02-01T00:00:00.000Z';
const FILE: FileLocation = { directory: 'backups', name: 'other-device.json' };

/** A ledger, and the stored backup of a copy with a new photo, player, play and revision. */
async function createDeviceWithBackup() {
  const context = await createFilledLedger(1);
  const other = await copyLedger(context);
  const game = await insertGameWithPhoto(other, 'new', { id: context.game.id, updatedAt: LATER });
  await insertPlay(other, game, await insertPlayers(other, 'Zoe'));
  await insertNextRevision(other, context.revisions[0]!, { kind: 'void', recordedAt: LATER });
  await insertPlay(context, game, context.players);
  await context.files.writeBytes(FILE, await exportBackup(other));
  return { context, other };
}

async function restoreStoredFile(context: ServiceContext, mode: RestoreMode) {
  return restoreBackup(context, (await previewRestore(context, FILE)).backup, mode);
}

async function prepareOperation(operationName: string) {
  const { context } = await createDeviceWithBackup();
  let runOperation: (context: ServiceContext) => Promise<unknown> = createBackup;
  if (operationName === 'merge' || operationName === 'replace') {
    runOperation = (device) => restoreStoredFile(device, operationName);
  } else if (operationName !== 'backup') {
    const { checkpoint } = await restoreStoredFile(context, 'replace');
    if (operationName === 'recovery') await writeRestoreFlag(context.files, checkpoint.name);
    runOperation = (device) => undoRestore(device, checkpoint);
  }

  const createDevice = await captureDevice(context);
  const reference = (await launchLedger(await createDevice())).context;
  const oldState = await getLedgerState(reference);
  await runOperation(reference);
  return { createDevice, runOperation, oldState, newState: await getLedgerState(reference) };
}

describe.each<FailureMode>(['error', 'kill'])('with an injected %s at every operation', (mode) => {
  test.each(['backup', 'merge', 'replace', 'undo', 'recovery'])(
    'a %s leaves wholly the old or wholly the new ledger',
    async (operationName) => {
      const { createDevice, runOperation, oldState, newState } =
        await prepareOperation(operationName);

      const failureCount = await forEachOperation(async (operationNumber) => {
        const device = await createDevice();
        const injector = createFailureInjector(device);
        let { context } = await launchLedger(injector.platform);
        injector.scheduleFailure(mode, operationNumber);
        const [{ status }] = await Promise.allSettled([runOperation(context)]);
        const hasFailed = injector.hasFailed();
        injector.cancelFailure();

        const hasSucceeded = status === 'fulfilled';
        if (mode === 'kill') {
          const launch = await launchLedger(device);
          context = launch.context;
          if (launch.status === 'interrupted') {
            // Before a recovery commits, the flag of the completed replace is the relevant one.
            expect(launch.restore.hasCompleted).toBe(hasSucceeded || operationName === 'recovery');
            expect(await context.files.getByteCount(launch.restore.checkpoint!)).not.toBeNull();
            await keepCurrentLedger(context, launch.restore);
          }
          expect(await listFileNames(context, 'photos')).toHaveLength(1);
          expect(await listFileNames(context, 'temporary')).toEqual([]);
        }
        expect(await getLedgerState(context)).toEqual(hasSucceeded ? newState : oldState);
        await expectDatabaseIntegrity(context);
        await expectRestorableBackups(context);
        await context.database.destroy();
        return hasFailed;
      });

      expect(failureCount).toBeGreaterThan(10);
    },
  );

  test('the recovery of an unreadable database is completed or is offered again', async () => {
    const { context, other } = await createDeviceWithBackup();
    const createDevice = await captureDevice(context);
    const newState = await getLedgerState(other);

    const failureCount = await forEachOperation(async (operationNumber) => {
      const device = await createDevice(Buffer.from('not a database'.repeat(100)));
      const injector = createFailureInjector(device);
      injector.scheduleFailure(mode, operationNumber);
      const [{ status }] = await Promise.allSettled([recoverLedger(injector.platform, FILE)]);

      if (status === 'rejected') {
        expect((await launchApp(device)).status).toBe('unreadable');
        await recoverLedger(device, FILE);
      }
      const recovered = (await launchLedger(device)).context;
      expect(await getLedgerState(recovered)).toEqual(newState);
      expect(await listFileNames(device, 'quarantine')).toEqual(
        expect.arrayContaining([
          expect.stringMatching(/\.db$/),
          expect.stringContaining(context.game.photoPath!),
        ]),
      );
      await expectDatabaseIntegrity(recovered);
      await recovered.database.destroy();
      return injector.hasFailed();
    });

    expect(failureCount).toBeGreaterThan(10);
  });
});
