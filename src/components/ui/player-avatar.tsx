import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getArtwork, getInitial } from '@/theme/artwork';

import { Text } from './text';

interface PlayerAvatarProps {
  playerId: string;
  nickname: string;
  size?: number;
}

export function PlayerAvatar({ playerId, nickname, size = 34 }: PlayerAvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: getArtwork(playerId).color }}
    >
      <Text
        variant="unsized"
        font="bold"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * 0.42) }}
      >
        {getInitial(nickname)}
      </Text>
    </View>
  );
}
