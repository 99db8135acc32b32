import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ScreenScrollView } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFeedbackForm } from '@/hooks/use-feedback-form';
import { getUserMessage } from '@/lib/errors';
import type { FeedbackDraft } from '@/schemas/feedback';

import { DiscardDraftButton } from './discard-draft-button';
import { FeedbackOptions } from './feedback-options';

interface FeedbackFormProps {
  initialDraft: FeedbackDraft;
  onReview: (draft: FeedbackDraft) => void;
}

export function FeedbackForm({ initialDraft, onReview }: FeedbackFormProps): ReactElement {
  const { form, saveError } = useFeedbackForm(initialDraft);
  useDiscardGuard(saveError !== null);

  const submitForm = form.handleSubmit((draft) => {
    Keyboard.dismiss();
    onReview(draft);
  });

  return (
    <>
      <ScreenHeader
        title="Feedback"
        leading={<BackButton />}
        trailing={<Button label="Review" size="compact" onPress={submitForm} />}
      />
      <ScreenScrollView className="gap-4">
        <Text color="muted">
          Found a problem, or have an idea? You’ll review everything before it’s sent.
        </Text>
        <FormTextField
          control={form.control}
          name="message"
          label="Message"
          placeholder="What happened, or what would you like?"
          multiline
          className="min-h-36"
        />
        <FormTextField
          control={form.control}
          name="email"
          label="Email (optional)"
          placeholder="Only if you’d like a reply"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
        {saveError && (
          <Banner tone="error" title="Your draft isn’t saved" message={getUserMessage(saveError)} />
        )}
        <FeedbackOptions control={form.control} />
        <DiscardDraftButton form={form} />
      </ScreenScrollView>
    </>
  );
}
