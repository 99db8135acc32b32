import type { CorePlatform } from '@/platform/platform-services';

/** `error` fails one operation. `kill` also fails every later one, as a dead process would. */
export type FailureMode = 'error' | 'kill';

const WRITE_METHODS = ['writeBytes', 'appendBytes', 'writeBase64'];

/** Wraps every file and SQL operation of `platform`, so that a chosen one can be made to fail. */
export function createFailureInjector(platform: CorePlatform) {
  let failure: { mode: FailureMode; remainingCount: number } | null = null;

  function wrapMethods<Target extends object>(target: Target): Target {
    const entries = Object.entries(target).map(([name, method]) => [
      name,
      async (...parameters: any[]) => {
        const remainingCount = failure ? --failure.remainingCount : Infinity;
        if (remainingCount > 0 || (remainingCount < 0 && failure?.mode === 'error')) {
          return method(...parameters);
        }
        if (remainingCount === 0 && WRITE_METHODS.includes(name)) {
          // Writes are not atomic, so the failing one leaves half of its data behind.
          await method(parameters[0], parameters[1].slice(0, parameters[1].length / 2));
        }
        throw new Error(`Injected failure in ${name}`);
      },
    ]);
    return Object.fromEntries(entries);
  }

  const { databaseFile, files } = platform;
  return {
    platform: {
      ...platform,
      files: wrapMethods(files),
      databaseFile: wrapMethods({
        open: async () => wrapMethods(await databaseFile.open()),
        moveToQuarantine: databaseFile.moveToQuarantine,
      }),
    },
    /** Fails the Nth operation from now, counted from 1. */
    scheduleFailure(mode: FailureMode, operationNumber: number) {
      failure = { mode, remainingCount: operationNumber };
    },
    hasFailed: () => failure !== null && failure.remainingCount <= 0,
    cancelFailure() {
      failure = null;
    },
  };
}

/** Runs `runAttempt` for N = 1, 2, … until it returns false, and returns the last N that failed. */
export async function forEachOperation(runAttempt: (operationNumber: number) => Promise<boolean>) {
  let operationNumber = 1;
  while (await runAttempt(operationNumber)) operationNumber += 1;
  return operationNumber - 1;
}
