import { useMutation } from '@tanstack/react-query';

import { usePlatform } from '@/contexts/platform-context';
import type { Progress } from '@/lib/progress';
import type { FileLocation } from '@/platform/file-storage';
import { recoverLedger } from '@/services/launch/recover-ledger';
import type { ServiceContext } from '@/services/service-context';

import { useProgress } from './use-progress';

export type RecoverySource = FileLocation | 'pickedFile' | 'emptyLedger';

interface LedgerRecovery {
  startRecovery: (source: RecoverySource) => void;
  isPending: boolean;
  progress: Progress | null;
  error: Error | null;
}

/** Replaces an unreadable database. It needs no `LedgerContext`, as no ledger is open. */
export function useLedgerRecovery(onRecover: (context: ServiceContext) => void): LedgerRecovery {
  const platform = usePlatform();
  const [progress, trackProgress] = useProgress();

  async function runRecovery(source: RecoverySource): Promise<void> {
    const origin =
      source === 'pickedFile' ? (await platform.filePicker.pickFile())?.location : source;
    if (!origin) return;
    const location = origin === 'emptyLedger' ? null : origin;
    onRecover(await trackProgress((onProgress) => recoverLedger(platform, location, onProgress)));
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: runRecovery });
  return { startRecovery: mutate, isPending, progress, error };
}
