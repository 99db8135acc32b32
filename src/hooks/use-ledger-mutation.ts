import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServiceContext } from '@/contexts/ledger-context';
import { useToast } from '@/contexts/toast-context';
import type { ServiceContext } from '@/services/service-context';

import { queryKeys } from './query-keys';

export interface MutationCallbacks<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Without `onError` or `showsErrorInline`, the error appears in a toast. */
  onError?: (error: Error) => void;
  /** The caller renders `error` itself. */
  showsErrorInline?: boolean;
}

export interface LedgerMutation<Input> {
  /** Ignored while an earlier call is pending, so a double tap writes once. */
  mutate: (input: Input) => void;
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
}

export function useLedgerMutation<Input = void, Result = unknown>(
  writeData: (context: ServiceContext, input: Input) => Promise<Result>,
  callbacks: MutationCallbacks<Input, Result> = {},
): LedgerMutation<Input> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  // `isPending` changes only on the next render, which a second tap can precede.
  const isRunning = useRef(false);

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (input: Input) => writeData(context, input),
    onSuccess: (result, input) => callbacks.onSuccess?.(result, input),
    onError(mutationError) {
      if (callbacks.onError) callbacks.onError(mutationError);
      else if (!callbacks.showsErrorInline) showError(mutationError);
    },
    onSettled() {
      isRunning.current = false;
      void queryClient.invalidateQueries({ queryKey: queryKeys.ledger() });
    },
  });

  function mutateOnce(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }

  return { mutate: mutateOnce, isPending, isSuccess, error };
}
