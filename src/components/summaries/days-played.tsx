import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Pager } from '@/components/statistics/pager';
import { Card } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { usePlatform } from '@/contexts/platform-context';
import { useDateOptions } from '@/hooks/use-date-options';
import { useDailyPlayCounts } from '@/hooks/use-statistics';
import { formatCount } from '@/lib/format-values';
import { getRecentWeeks } from '@/lib/statistics/calendar-weeks';
import { getLocalDay } from '@/lib/timestamps';

import { HeatMap } from './heat-map';

const WEEK_COUNT = 18;

export function DaysPlayed(): ReactElement {
  const { now } = useDateOptions();
  const firstWeekday = usePlatform().getFirstWeekday();
  const [weekOffset, setWeekOffset] = useState(0);
  const weeks = getRecentWeeks(addWeeks(now, weekOffset), WEEK_COUNT, firstWeekday);
  const firstDate = weeks[0]?.[0] ?? now;
  const lastDate = weeks.at(-1)?.at(-1) ?? now;
  const query = useDailyPlayCounts(getLocalDay(firstDate), getLocalDay(lastDate));

  return (
    <>
      <SectionHeader title="Days played" />
      <QueryView query={query} skeletonHeights={[250]}>
        {(playCounts) => (
          <Card className="gap-1 px-1 pb-3 pt-1">
            <Pager
              unitName={`${WEEK_COUNT} weeks`}
              hasNextPage={weekOffset < 0}
              onStep={(direction) => setWeekOffset(weekOffset + direction * WEEK_COUNT)}
            >
              <Text font="semibold" className="text-center">
                {formatCount(Object.keys(playCounts).length, 'day')} with a play
              </Text>
              <Text variant="caption" className="text-center">
                {format(firstDate, 'd MMM yyyy')} – {format(lastDate, 'd MMM yyyy')}
              </Text>
            </Pager>
            <View className="px-3">
              <HeatMap weeks={weeks} playCounts={playCounts} today={getLocalDay(now)} />
            </View>
          </Card>
        )}
      </QueryView>
    </>
  );
}
