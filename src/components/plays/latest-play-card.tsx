import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatDay } from '@/lib/format-dates';
import { formatDuration, joinDetails } from '@/lib/format-values';
import { formatResult, formatResultDetail } from '@/lib/plays/play-result';
import { getWallClockDay } from '@/lib/timestamps';
import type { ListedPlay } from '@/schemas/play';

import { getResultIcon } from './result-icon';

export function LatestPlayCard({ play: { id, snapshot } }: { play: ListedPlay }): ReactElement {
  const navigation = useAppNavigation();
  const { now } = useDateOptions();
  const { durationMinutes } = snapshot;
  return (
    <View className="rounded-3xl bg-brand p-1.5">
      <View className="gap-2 rounded-[19px] border border-[#FFFFFF73] px-4 pb-3.5 pt-3">
        <Touchable onPress={() => navigation.navigate('PlayDetail', { playId: id })}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="label" color="white">
              Latest play
            </Text>
            <Text variant="caption" color="white">
              {joinDetails(
                formatDay(getWallClockDay(snapshot.playedAt), now),
                durationMinutes > 0 && formatDuration(durationMinutes),
              )}
            </Text>
          </View>
          <Text variant="display" color="white" numberOfLines={2}>
            {snapshot.gameNameAtPlay}
          </Text>
        </Touchable>
        <View className="flex-row flex-wrap items-center justify-end gap-2">
          <View className="shrink grow flex-row items-center gap-2">
            <Icon icon={getResultIcon(snapshot).icon} size={22} color="gold" />
            <View className="shrink">
              <Text font="semibold" color="white" numberOfLines={2}>
                {formatResult(snapshot)}
              </Text>
              <Text variant="caption" color="white" numberOfLines={2}>
                {formatResultDetail(snapshot)}
              </Text>
            </View>
          </View>
          <Button
            label="Play again"
            icon={Repeat}
            variant="onBrand"
            size="compact"
            onPress={() => navigation.navigate('RecordPlay', { replayPlayId: id })}
          />
        </View>
      </View>
    </View>
  );
}
