import type { StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { HeadToHeadChart } from '@/components/player-detail/head-to-head-chart';
import { PlayerOverview } from '@/components/player-detail/player-overview';
import { GamePlaysChart } from '@/components/statistics/game-plays-chart';
import { RecentPlays } from '@/components/statistics/recent-plays';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Columns, Screen, ScreenScrollView } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePlayerDetail } from '@/hooks/use-statistics';

export function PlayerDetailScreen({
  route,
}: StaticScreenProps<{ playerId: string }>): ReactElement {
  const { playerId } = route.params;
  const navigation = useAppNavigation();
  const query = usePlayerDetail(playerId);
  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit player"
      onPress={() => navigation.navigate('PlayerEdit', { playerId })}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title="Player"
        width="wide"
        leading={<BackButton />}
        trailing={query.isSuccess && editButton}
      />
      <ScreenScrollView width="wide">
        <QueryView query={query} skeletonHeights={[140, 74, 60, 280]}>
          {({ player, statistics }) => (
            <Columns
              first={
                <>
                  <PlayerOverview player={player} statistics={statistics} />
                  {statistics.opponents.length > 0 && (
                    <>
                      <SectionHeader title="Head to head" detail="Won – lost" />
                      <HeadToHeadChart opponents={statistics.opponents} />
                    </>
                  )}
                </>
              }
              second={
                <>
                  {statistics.playCount > 0 && (
                    <>
                      <SectionHeader title="Most played" />
                      <GamePlaysChart games={statistics.mostPlayedGames} />
                    </>
                  )}
                  <RecentPlays
                    listTitle={player.nickname}
                    filter={{ playerId }}
                    emptyMessage={`Add ${player.nickname} to a play, and it will appear here.`}
                  />
                </>
              }
            />
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
