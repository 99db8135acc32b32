import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { usePlatform } from '@/contexts/platform-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLedgerMutation } from '@/hooks/use-ledger-mutation';
import { toPlayInput } from '@/lib/plays/form-values';
import { correctionFormSchema, type PlayFormValues } from '@/schemas/play-form';
import type { PlaySuggestions } from '@/services/plays/get-play-suggestions';
import { correctPlay } from '@/services/plays/revise-play';

import { PlayForm } from './play-form';

interface CorrectionFormProps {
  playId: string;
  originalValues: PlayFormValues;
  suggestions: PlaySuggestions;
}

/** A correction is never stored as the draft, which belongs to a new play. */
export function CorrectionForm({
  playId,
  originalValues,
  suggestions,
}: CorrectionFormProps): ReactElement {
  const navigation = useAppNavigation();
  const { playSaveHaptic } = usePlatform();
  const form = useForm({
    defaultValues: originalValues,
    resolver: zodResolver(correctionFormSchema),
    shouldFocusError: false,
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const saveMutation = useLedgerMutation(
    (context, values: PlayFormValues) =>
      correctPlay(context, playId, toPlayInput(values), values.reason),
    {
      onSuccess() {
        playSaveHaptic();
        allowLeaving();
        navigation.goBack();
      },
      showsErrorInline: true,
    },
  );

  return (
    <PlayForm
      title="Correct play"
      form={form}
      suggestions={suggestions}
      originalValues={originalValues}
      saveMutation={saveMutation}
    />
  );
}
