import { clsx } from 'clsx';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { PlayerAvatar } from '@/components/ui/player-avatar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatNumber, formatOrdinal } from '@/lib/format-values';
import {
  describeParticipant,
  formatNicknames,
  formatResult,
  rankParticipants,
  type RankedParticipant,
} from '@/lib/plays/play-result';
import type { PlaySnapshot } from '@/schemas/play';

import { canShowPodium, Podium } from './podium';
import { getResultIcon } from './result-icon';

const PODIUM_SIZE = 3;

function ResultRow({
  participant,
  showsCrown,
}: {
  participant: RankedParticipant;
  showsCrown: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const { playerId, nicknameAtPlay, score, rank } = participant;
  return (
    <Touchable
      aria-label={describeParticipant(participant)}
      onPress={() => navigation.push('PlayerDetail', { playerId })}
      className="min-h-12 flex-row items-center gap-2.5 px-3.5 py-1.5"
    >
      {score !== null && (
        <Text variant="caption" font="medium" className="min-w-7">
          {formatOrdinal(rank)}
        </Text>
      )}
      <PlayerAvatar playerId={playerId} nickname={nicknameAtPlay} size={28} />
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2.5">
        <Text font="semibold" className="shrink grow">
          {nicknameAtPlay}
        </Text>
        {showsCrown && <Icon icon={Crown} size={18} color="winner" />}
        {score !== null && (
          <Text variant="heading" className="shrink">
            {formatNumber(score)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const HEADLINE_BACKGROUNDS: Record<string, string> = {
  success: 'bg-success-tint',
  winner: 'bg-winner-tint',
};

function ResultHeadline({ snapshot }: { snapshot: PlaySnapshot }): ReactElement {
  const { icon, iconColor } = getResultIcon(snapshot);
  return (
    <View
      className={clsx('items-center gap-1 p-5', HEADLINE_BACKGROUNDS[iconColor] ?? 'bg-secondary')}
    >
      <Icon icon={icon} size={32} color={iconColor} />
      <Text variant="title" className="text-center">
        {iconColor === 'winner'
          ? `${formatNicknames(snapshot.participants.filter(({ isWinner }) => isWinner))} won`
          : formatResult(snapshot)}
      </Text>
    </View>
  );
}

export function ResultCard({ snapshot }: { snapshot: PlaySnapshot }): ReactElement {
  const ranking = rankParticipants(snapshot);
  const hasPodium = canShowPodium(ranking.slice(0, PODIUM_SIZE));
  return (
    <RowGroup>
      {hasPodium ? (
        <Podium participants={ranking.slice(0, PODIUM_SIZE)} />
      ) : (
        <ResultHeadline snapshot={snapshot} />
      )}
      {ranking.slice(hasPodium ? PODIUM_SIZE : 0).map((participant) => (
        <ResultRow
          key={participant.playerId}
          participant={participant}
          showsCrown={participant.isWinner && snapshot.resultMode !== 'coop'}
        />
      ))}
    </RowGroup>
  );
}
