import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { usePlatform } from '@/contexts/platform-context';
import { feedbackFormSchema, type FeedbackDraft } from '@/schemas/feedback';
import { saveFeedbackDraft } from '@/services/feedback/feedback-draft';

interface FeedbackFormState {
  form: UseFormReturn<FeedbackDraft>;
  /** Set from a failed write of the draft until the next successful one. */
  saveError: Error | null;
}

/** Stores the draft at every change, so neither leaving nor a restart loses it. */
export function useFeedbackForm(initialDraft: FeedbackDraft): FeedbackFormState {
  const platform = usePlatform();
  const form = useForm({ defaultValues: initialDraft, resolver: zodResolver(feedbackFormSchema) });
  const [saveError, setSaveError] = useState<Error | null>(null);
  const { mutate: saveDraft } = useMutation({
    // Mutations that share a scope run one after the other.
    scope: { id: 'feedbackDraft' },
    mutationFn: (draft: FeedbackDraft) => saveFeedbackDraft(platform, draft),
    onSettled: (_result, error) => setSaveError(error),
  });

  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [form, saveDraft],
  );

  return { form, saveError };
}
