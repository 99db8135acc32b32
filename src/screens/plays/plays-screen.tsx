import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';

import { PlayCalendar } from '@/components/calendar/play-calendar';
import { NoPlaysState } from '@/components/plays/no-plays-state';
import { PlayFeed } from '@/components/plays/play-feed';
import { FloatingButton } from '@/components/ui/floating-button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGameDraftRecovery } from '@/hooks/use-game-draft-recovery';
import { usePlaysOverview } from '@/hooks/use-plays';

export function PlaysScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = usePlaysOverview();
  const [showsCalendar, setShowsCalendar] = useState(false);
  useGameDraftRecovery();
  const hasPlays = query.data?.hasPlays;

  return (
    <Screen>
      <ScreenHeader
        title="Plays"
        width="wide"
        leading={
          hasPlays && (
            <IconButton
              icon={showsCalendar ? List : CalendarDays}
              label={showsCalendar ? 'List' : 'Calendar'}
              onPress={() => setShowsCalendar(!showsCalendar)}
            />
          )
        }
        trailing={
          hasPlays && (
            <IconButton
              icon={ChartColumn}
              label="Summaries"
              onPress={() => navigation.navigate('Summaries')}
            />
          )
        }
      />
      <QueryView query={query} skeletonHeights={[150, 36, 74, 74, 74]} width="wide">
        {({ latestPlay }) => {
          if (!hasPlays) return <NoPlaysState />;
          return showsCalendar ? <PlayCalendar /> : <PlayFeed latestPlay={latestPlay} />;
        }}
      </QueryView>
      {hasPlays && (
        <FloatingButton label="Record a play" onPress={() => navigation.navigate('RecordPlay')} />
      )}
    </Screen>
  );
}
