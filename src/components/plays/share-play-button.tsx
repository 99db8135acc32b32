import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { usePlatform } from '@/contexts/platform-context';
import { useToast } from '@/contexts/toast-context';
import { formatPlayText } from '@/lib/export/format-play-text';
import type { PlaySnapshot } from '@/schemas/play';

export function SharePlayButton({ snapshot }: { snapshot: PlaySnapshot }): ReactElement {
  const { shareSheet, uses24HourClock } = usePlatform();
  const { showError } = useToast();
  return (
    <IconButton
      icon={Share}
      label="Share this play"
      onPress={() =>
        shareSheet.shareText(formatPlayText(snapshot, uses24HourClock())).catch(showError)
      }
    />
  );
}
