import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServiceContext } from '@/contexts/ledger-context';
import { useConfirm } from '@/contexts/confirm-context';
import { useToast } from '@/contexts/toast-context';
import { PLAY_DRAFT_SETTING, type PlayFormValues } from '@/schemas/play-form';
import { getPlayDraft, type ResumedDraft } from '@/services/plays/prepare-play-form';
import { saveSetting } from '@/services/settings';

import { queryKeys } from './query-keys';
import { useLedgerMutation } from './use-ledger-mutation';
import { useLedgerQuery } from './use-ledger-query';

const DRAFT_KEY = ['playDraft'];

export function usePlayDraft(): UseQueryResult<ResumedDraft | null> {
  return useLedgerQuery(DRAFT_KEY, getPlayDraft);
}

/** Writes on every keypress, so it invalidates only the draft and does not render its caller. */
export function useSaveDraft(): (values: PlayFormValues) => void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  return useCallback(
    (values) => {
      saveSetting(context, PLAY_DRAFT_SETTING, values)
        .then(() => queryClient.invalidateQueries({ queryKey: queryKeys.ledger(DRAFT_KEY) }))
        .catch(showError);
    },
    [context, queryClient, showError],
  );
}

export function useDiscardDraft(onDiscarded?: () => void): {
  discardDraft: () => void;
  confirmDiscard: () => Promise<void>;
} {
  const requestConfirmation = useConfirm();
  const { mutate } = useLedgerMutation(
    (context) => saveSetting(context, PLAY_DRAFT_SETTING, null),
    { onSuccess: onDiscarded },
  );

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this play?',
      message: 'Its players, scores and timer will be cleared. Recorded plays are not affected.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { discardDraft: () => mutate(), confirmDiscard };
}
