import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Dices from 'lucide-react-native/icons/dices';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatPlayedAt } from '@/lib/format-dates';
import { formatDuration, joinDetails } from '@/lib/format-values';
import { RESULT_MODE_LABELS } from '@/lib/labels';
import type { ListedPlay } from '@/schemas/play';

import { PlayCover } from './play-cover';
import { ResultCard } from './result-card';

export const SUMMARY_SKELETON_HEIGHTS = [52, 240, 64, 110];

interface PlaySummaryProps {
  play: Pick<ListedPlay, 'snapshot' | 'gamePhotoPath' | 'status'>;
  hidesStatus?: boolean;
}

function DetailLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <View className="flex-row gap-2.5">
      <View className="pt-px">
        <Icon icon={icon} size={16} color="primary" />
      </View>
      <Text variant="caption" color="foreground" selectable className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** One snapshot: the game and time, the result, then the location and notes. */
export function PlaySummary({ play, hidesStatus }: PlaySummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const dateOptions = useDateOptions();
  const { snapshot } = play;
  const statusBadge =
    play.status === 'active' ? (
      <Badge tone="success" icon={Check} label="Active" />
    ) : (
      <Badge icon={Ban} label="Voided" />
    );
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <Touchable
          onPress={() => navigation.push('GameDetail', { gameId: snapshot.gameId })}
          className="grow basis-60 flex-row items-center gap-3"
        >
          <PlayCover play={play} size={52} />
          <View className="flex-1">
            <Text variant="heading">{snapshot.gameNameAtPlay}</Text>
            <Text variant="caption">
              {joinDetails(
                formatPlayedAt(snapshot.playedAt, dateOptions),
                snapshot.durationMinutes > 0 && formatDuration(snapshot.durationMinutes),
              )}
            </Text>
          </View>
        </Touchable>
        {!hidesStatus && statusBadge}
      </View>
      <ResultCard snapshot={snapshot} />
      <Card className="gap-2 px-3.5 py-3">
        <DetailLine icon={Dices} text={RESULT_MODE_LABELS[snapshot.resultMode]} />
        <DetailLine icon={MapPin} text={snapshot.location} />
        <DetailLine icon={FileText} text={snapshot.notes} />
      </Card>
    </>
  );
}
