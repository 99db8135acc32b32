import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { DISCARD_CHANGES_OPTIONS } from '@/components/ui/confirm-dialog';
import { useConfirm } from '@/contexts/confirm-context';

import { useAppNavigation } from './use-app-navigation';

/**
 * Asks before the close button, a swipe or Android's back button discards unsaved input.
 * Call `allowLeaving` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isLeavingAllowed.current || (await requestConfirmation(DISCARD_CHANGES_OPTIONS));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
