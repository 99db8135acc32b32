import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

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
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you changed here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
