import { useEffect } from 'react';

import { useServiceContext } from '@/contexts/ledger-context';
import { usePlatform } from '@/contexts/platform-context';
import { useToast } from '@/contexts/toast-context';
import { recoverGameDraft } from '@/services/games/game-draft';

import { useAppNavigation } from './use-app-navigation';

/** At launch, reopens the game form if Android destroyed the activity during a photo pick. */
export function useGameDraftRecovery(): void {
  const context = useServiceContext();
  const { photoPicker } = usePlatform();
  const navigation = useAppNavigation();
  const { showError } = useToast();

  useEffect(() => {
    recoverGameDraft(context, photoPicker).then((draft) => {
      if (!draft) return;
      navigation.navigate('GameEdit', {
        gameId: draft.gameId ?? undefined,
        recoveredValues: draft.values,
      });
    }, showError);
  }, [context, photoPicker, navigation, showError]);
}
