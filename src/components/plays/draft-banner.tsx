import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useElapsedTime } from '@/hooks/use-elapsed-time';
import { useDiscardDraft, usePlayDraft } from '@/hooks/use-play-draft';
import { describeDraft } from '@/lib/plays/form-values';
import { STOPPED_TIMER } from '@/lib/plays/timer';

export function DraftBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const draft = usePlayDraft().data?.values;
  const { confirmDiscard } = useDiscardDraft();
  const elapsedTime = useElapsedTime(draft?.timer ?? STOPPED_TIMER);
  if (!draft) return null;

  const isRunning = draft.timer.runningSinceMs !== null;
  return (
    <Banner
      tone="warning"
      icon={isRunning ? Timer : NotebookPen}
      title={isRunning ? `Timer running · ${elapsedTime}` : 'Unfinished play'}
      message={describeDraft(draft)}
    >
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          label="Discard"
          aria-label="Discard the unfinished play"
          variant="outline"
          size="compact"
          onPress={confirmDiscard}
        />
        <Button
          label="Resume"
          size="compact"
          onPress={() => navigation.navigate('RecordPlay', { resumesDraft: true })}
        />
      </View>
    </Banner>
  );
}
