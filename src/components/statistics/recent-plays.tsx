import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PLAY_ROW_HEIGHT, PlayRow } from '@/components/plays/play-row';
import { Card } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRecentPlays } from '@/hooks/use-statistics';
import type { PlayFilter } from '@/schemas/play-filter';

interface RecentPlaysProps {
  title?: string;
  /** The title of the full list that "See all" opens. */
  listTitle: string;
  filter: PlayFilter;
  emptyMessage: string;
  limit?: number;
}

export function RecentPlays({
  title = 'Recent plays',
  listTitle,
  filter,
  emptyMessage,
  limit = 5,
}: RecentPlaysProps): ReactElement {
  const navigation = useAppNavigation();
  const query = useRecentPlays(filter, limit + 1);
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.push('PlayList', { title: listTitle, filter }),
  };
  const hasMorePlays = (query.data?.length ?? 0) > limit;
  return (
    <>
      <SectionHeader title={title} action={hasMorePlays ? seeAllAction : undefined} />
      <QueryView query={query} skeletonHeights={[PLAY_ROW_HEIGHT]}>
        {(plays) =>
          plays.length === 0 ? (
            <Card className="py-6">
              <Text color="muted" className="text-center">
                {emptyMessage}
              </Text>
            </Card>
          ) : (
            <View className="gap-2">
              {plays.slice(0, limit).map((play) => (
                <PlayRow key={play.id} play={play} />
              ))}
            </View>
          )
        }
      </QueryView>
    </>
  );
}
