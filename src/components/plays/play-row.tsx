import Ban from 'lucide-react-native/icons/ban';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/ui/card';
import { mergeClasses } from '@/components/ui/class-names';
import { IconText } from '@/components/ui/icon-text';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatDay } from '@/lib/format-dates';
import { formatDuration } from '@/lib/format-values';
import { formatResult } from '@/lib/plays/play-result';
import { getWallClockDay } from '@/lib/timestamps';
import type { ListedPlay } from '@/schemas/play';

import { PlayCover } from './play-cover';
import { getResultIcon } from './result-icon';

export const PLAY_ROW_HEIGHT = 74;

export const PlayRow = memo(function PlayRow({ play }: { play: ListedPlay }): ReactElement {
  const navigation = useAppNavigation();
  const { now } = useDateOptions();
  const { snapshot } = play;
  const isVoided = play.status === 'voided';
  return (
    <Touchable
      onPress={() => navigation.push('PlayDetail', { playId: play.id })}
      className={mergeClasses(
        CARD_CLASSES,
        'flex-row items-center gap-3 p-2 pr-3',
        isVoided && 'border-dashed bg-transparent',
      )}
    >
      <PlayCover play={play} size={56} />
      <View className="flex-1 gap-0.5">
        <Text font="semibold" color={isVoided ? 'muted' : 'foreground'} numberOfLines={1}>
          {snapshot.gameNameAtPlay}
        </Text>
        {isVoided ? (
          <IconText icon={Ban}>Voided</IconText>
        ) : (
          <IconText {...getResultIcon(snapshot)} color="foreground" numberOfLines={1}>
            {formatResult(snapshot)}
          </IconText>
        )}
      </View>
      <View className="max-w-[32%] gap-1">
        <Text variant="caption" className="text-right">
          {formatDay(getWallClockDay(snapshot.playedAt), now)}
        </Text>
        {snapshot.durationMinutes > 0 && (
          <Text variant="caption" className="text-right">
            {formatDuration(snapshot.durationMinutes)}
          </Text>
        )}
      </View>
    </Touchable>
  );
});
