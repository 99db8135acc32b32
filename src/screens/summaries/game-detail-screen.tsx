import type { StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { CoverLayout } from '@/components/game-detail/cover-layout';
import { GameFigures } from '@/components/game-detail/game-figures';
import { GameOverview } from '@/components/game-detail/game-overview';
import { NotesCard } from '@/components/statistics/notes-card';
import { PlayerWinsChart } from '@/components/statistics/player-wins-chart';
import { RecentPlays } from '@/components/statistics/recent-plays';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { BottomBar, Columns, Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGameDetail } from '@/hooks/use-statistics';

export function GameDetailScreen({ route }: StaticScreenProps<{ gameId: string }>): ReactElement {
  const { gameId } = route.params;
  const navigation = useAppNavigation();
  const query = useGameDetail(gameId);
  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit game"
      onPress={() => navigation.navigate('GameEdit', { gameId })}
    />
  );

  return (
    <Screen>
      {!query.isSuccess && <ScreenHeader title="Game" width="wide" leading={<BackButton />} />}
      <QueryView query={query} width="wide" skeletonHeights={[170, 74, 170]}>
        {({ game, statistics }) => (
          <>
            <CoverLayout game={game} headerAction={editButton}>
              <GameOverview game={game} />
              <Columns
                first={
                  <>
                    <GameFigures game={game} statistics={statistics} />
                    <NotesCard notes={game.notes} />
                    {statistics.playCount > statistics.coopRecord.playCount && (
                      <>
                        <SectionHeader title="Who wins" />
                        <PlayerWinsChart players={statistics.players} />
                      </>
                    )}
                  </>
                }
                second={
                  <RecentPlays
                    listTitle={game.name}
                    filter={{ gameId }}
                    emptyMessage="No plays yet. Record a play to start its history."
                  />
                }
              />
            </CoverLayout>
            <BottomBar>
              <Button
                label="Record a play"
                icon={Plus}
                onPress={() => navigation.navigate('RecordPlay', { gameId })}
              />
            </BottomBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
