import { clsx } from 'clsx';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { PlayerAvatar } from '@/components/ui/player-avatar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatNumber, formatOrdinal } from '@/lib/format-values';
import { describeParticipant, type RankedParticipant } from '@/lib/plays/play-result';

const STEP_HEIGHTS = [86, 66, 54];
/** A longer score would break across lines on a 320 pt screen. */
const MAX_SCORE_LENGTH = 6;

export function canShowPodium(participants: RankedParticipant[]): boolean {
  return participants.every(
    ({ score }) => score !== null && formatNumber(score).length <= MAX_SCORE_LENGTH,
  );
}

function PodiumStep({ participant }: { participant: RankedParticipant }): ReactElement {
  const navigation = useAppNavigation();
  const { playerId, nicknameAtPlay, isWinner, rank } = participant;
  const scoreText = formatNumber(participant.score ?? 0);
  const color = isWinner ? 'gold-foreground' : 'foreground';
  return (
    <Touchable
      aria-label={describeParticipant(participant)}
      onPress={() => navigation.push('PlayerDetail', { playerId })}
      className="max-w-44 flex-1 items-center gap-1"
    >
      {isWinner && <Icon icon={Crown} color="winner" />}
      <PlayerAvatar playerId={playerId} nickname={nicknameAtPlay} size={isWinner ? 52 : 42} />
      <Text
        variant="caption"
        font="semibold"
        color="foreground"
        numberOfLines={2}
        className="text-center"
      >
        {nicknameAtPlay}
      </Text>
      <View
        className={clsx(
          'w-full items-center justify-center rounded-t-2xl p-1',
          isWinner ? 'bg-gold' : 'bg-secondary',
        )}
        style={{ minHeight: STEP_HEIGHTS[rank - 1] }}
      >
        <Text
          variant="title"
          maxFontSizeMultiplier={1.3}
          color={color}
          className="max-w-full text-center"
        >
          {scoreText}
        </Text>
        <Text variant="caption" font="medium" color={color}>
          {formatOrdinal(rank)}
        </Text>
      </View>
    </Touchable>
  );
}

/** Up to three participants, best first. With three, the best stands in the middle. */
export function Podium({ participants }: { participants: RankedParticipant[] }): ReactElement {
  const stepOrder = participants.length === 3 ? [1, 0, 2] : [0, 1];
  return (
    <View className="flex-row items-end justify-center gap-1.5 px-3.5 pt-3">
      {stepOrder
        .flatMap((index) => participants[index] ?? [])
        .map((participant) => (
          <PodiumStep key={participant.playerId} participant={participant} />
        ))}
    </View>
  );
}
