import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { PlayerAvatar } from '@/components/ui/player-avatar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatActivity, formatLastPlayed } from '@/lib/format-catalog';
import { formatNumber } from '@/lib/format-values';
import type { PlayerListItem } from '@/schemas/catalog';

export const PLAYER_ROW_HEIGHT = 66;

interface PlayerRowProps {
  player: PlayerListItem;
  /** If defined, the row is a checkbox. */
  isChecked?: boolean;
  /** Replaces the last day played. */
  caption?: string;
  onPress: (player: PlayerListItem) => void;
}

function PlayCount({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="items-end pr-1">
      <Text variant="heading">{formatNumber(count)}</Text>
      <Text variant="caption" className="-mt-0.5">
        {count === 1 ? 'play' : 'plays'}
      </Text>
    </View>
  );
}

export const PlayerRow = memo(function PlayerRow({
  player,
  isChecked,
  caption,
  onPress,
}: PlayerRowProps): ReactElement {
  const { now } = useDateOptions();
  const isCheckbox = isChecked !== undefined;
  const details = caption ?? formatActivity(player, now);
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-label={`${player.nickname}, ${player.active ? '' : 'Inactive, '}${details}`}
      onPress={() => onPress(player)}
      className={clsx(
        'grow flex-row items-center gap-3 rounded-2xl border px-3 py-2.5',
        isChecked ? 'border-primary bg-primary-tint' : 'border-border bg-card',
      )}
    >
      <PlayerAvatar playerId={player.id} nickname={player.nickname} size={44} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text font="semibold" numberOfLines={2} className="shrink">
            {player.nickname}
          </Text>
          {!player.active && <Badge label="Inactive" />}
        </View>
        <Text variant="caption">{caption ?? formatLastPlayed(player.lastPlayedOn, now)}</Text>
      </View>
      {isCheckbox ? (
        <Icon
          icon={isChecked ? CircleCheck : Circle}
          size={24}
          color={isChecked ? 'primary' : 'muted'}
        />
      ) : (
        <PlayCount count={player.playCount} />
      )}
    </Touchable>
  );
});
