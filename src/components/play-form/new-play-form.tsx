import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { usePlatform } from '@/contexts/platform-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLedgerMutation } from '@/hooks/use-ledger-mutation';
import { useDiscardDraft, useSaveDraft } from '@/hooks/use-play-draft';
import { toPlayInput } from '@/lib/plays/form-values';
import { newPlayFormSchema, type PlayFormValues } from '@/schemas/play-form';
import type { PlaySuggestions } from '@/services/plays/get-play-suggestions';
import { recordPlay } from '@/services/plays/record-play';

import { PlayForm } from './play-form';

interface NewPlayFormProps {
  initialValues: PlayFormValues;
  suggestions: PlaySuggestions;
  notice?: string;
}

export function NewPlayForm({
  initialValues,
  suggestions,
  notice,
}: NewPlayFormProps): ReactElement {
  const navigation = useAppNavigation();
  const { playSaveHaptic } = usePlatform();
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(newPlayFormSchema),
    shouldFocusError: false,
  });
  const saveDraft = useSaveDraft();
  const { confirmDiscard } = useDiscardDraft(() => navigation.goBack());
  // A keypress after Save must not write a new draft of the play that was just recorded.
  const isDraftClosed = useRef(false);

  const saveMutation = useLedgerMutation(
    (context, values: PlayFormValues) => {
      isDraftClosed.current = true;
      return recordPlay(context, toPlayInput(values));
    },
    {
      onSuccess(playId) {
        playSaveHaptic();
        navigation.replace('PlayDetail', { playId });
      },
      onError() {
        isDraftClosed.current = false;
      },
    },
  );

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          // Only an edit names a field. Opening the form must not create a draft.
          if (name && !isDraftClosed.current) saveDraft(values);
        },
      }),
    [form, saveDraft],
  );

  return (
    <PlayForm
      title="Record play"
      form={form}
      suggestions={suggestions}
      notice={notice}
      saveMutation={saveMutation}
    >
      <Button
        label="Discard this play"
        variant="link"
        className="self-center"
        onPress={confirmDiscard}
      />
    </PlayForm>
  );
}
