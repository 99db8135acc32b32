import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { usePlatform } from '@/contexts/platform-context';
import { getUserMessage } from '@/lib/errors';
import type { PhotoSource } from '@/platform/pickers';
import type { GameFormValues } from '@/schemas/game-form';
import { pickGamePhoto } from '@/services/games/game-draft';

import { useLedgerMutation } from './use-ledger-mutation';

interface PhotoPick {
  pickPhoto: (source: PhotoSource) => void;
  removePhoto: () => void;
  isPicking: boolean;
  isCameraDenied: boolean;
}

/** Changes only the form's value. The game's saved photo stays until the form is saved. */
export function usePhotoPick(
  form: UseFormReturn<GameFormValues>,
  gameId: string | null,
): PhotoPick {
  const { photoPicker } = usePlatform();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function setPhoto(photo: GameFormValues['photo']): void {
    form.setValue('photo', photo, { shouldDirty: true, shouldValidate: true });
  }

  const pick = useLedgerMutation(
    (context, source: PhotoSource) =>
      pickGamePhoto(context, photoPicker, source, { gameId, values: form.getValues() }),
    {
      onSuccess(result) {
        setIsCameraDenied(result.status === 'denied');
        if (result.status === 'picked') setPhoto(result.photo);
      },
      onError: (error) => form.setError('photo', { message: getUserMessage(error) }),
    },
  );

  return {
    pickPhoto: pick.mutate,
    removePhoto: () => setPhoto(null),
    isPicking: pick.isPending,
    isCameraDenied,
  };
}
