import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';

import { RecentPlays } from '@/components/statistics/recent-plays';
import { QueryView } from '@/components/ui/query-view';
import { Columns, ScreenScrollView } from '@/components/ui/screen';
import { useDateOptions } from '@/hooks/use-date-options';
import { useDailyPlayCounts } from '@/hooks/use-statistics';
import { formatDay, parseDay } from '@/lib/format-dates';
import { getDefaultDay } from '@/lib/statistics/calendar-weeks';
import { getLocalDay } from '@/lib/timestamps';

import { MonthCard } from './month-card';

const MAX_PLAYS_SHOWN = 20;

/** A month with a play count on each day, and the plays of the selected day. */
export function PlayCalendar(): ReactElement {
  const { now } = useDateOptions();
  const today = getLocalDay(now);
  const [month, setMonth] = useState(today.slice(0, 7));
  const [pickedDay, setPickedDay] = useState<string>();
  const query = useDailyPlayCounts(`${month}-01`, `${month}-31`);

  function selectMonth(newMonth: string): void {
    setMonth(newMonth);
    setPickedDay(undefined);
  }

  return (
    <ScreenScrollView width="wide" className="pb-16">
      <QueryView query={query} skeletonHeights={[360]}>
        {(playCounts) => {
          const day = pickedDay ?? getDefaultDay(month, playCounts, today);
          return (
            <Columns
              first={
                <MonthCard
                  month={month}
                  playCounts={playCounts}
                  today={today}
                  selectedDay={day}
                  onSelectDay={setPickedDay}
                  onSelectMonth={selectMonth}
                />
              }
              second={
                <RecentPlays
                  title={format(parseDay(day), 'EEEE d MMMM')}
                  listTitle={formatDay(day, now)}
                  filter={{ day }}
                  emptyMessage="No plays on this day."
                  limit={MAX_PLAYS_SHOWN}
                />
              }
            />
          );
        }}
      </QueryView>
    </ScreenScrollView>
  );
}
