import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import type { Progress, ProgressListener } from '@/lib/progress';
import type { ServiceContext } from '@/services/service-context';

import { useAppNavigation } from './use-app-navigation';
import {
  useLedgerMutation,
  type LedgerMutation,
  type MutationCallbacks,
} from './use-ledger-mutation';
import { useProgress } from './use-progress';

export interface OperationMutation<Input> extends LedgerMutation<Input> {
  /** Null while the operation is not running. */
  progress: Progress | null;
}

/** A long mutation. The screen stays open while it runs, because it locks the database. */
export function useOperation<Input = void, Result = unknown>(
  execute: (context: ServiceContext, input: Input, onProgress: ProgressListener) => Promise<Result>,
  callbacks?: MutationCallbacks<Input, Result>,
): OperationMutation<Input> {
  const navigation = useAppNavigation();
  const [progress, trackProgress] = useProgress();
  // `onSuccess` may navigate before the render in which `progress` becomes null.
  const isRunning = useRef(false);

  const mutation = useLedgerMutation<Input, Result>(async (context, input) => {
    isRunning.current = true;
    try {
      return await trackProgress((onProgress) => execute(context, input, onProgress));
    } finally {
      isRunning.current = false;
    }
  }, callbacks);

  usePreventRemove(progress !== null, ({ data }) => {
    if (!isRunning.current) navigation.dispatch(data.action);
  });
  return { ...mutation, progress };
}
