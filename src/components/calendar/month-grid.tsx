import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { usePlatform } from '@/contexts/platform-context';
import { formatMonth, parseDay } from '@/lib/format-dates';
import { getMonthWeeks } from '@/lib/statistics/calendar-weeks';
import { getLocalDay } from '@/lib/timestamps';
import type { DailyPlayCounts } from '@/schemas/statistics';

import { CalendarDay, MAX_GRID_TEXT_SCALE } from './calendar-day';

interface MonthGridProps {
  /** `yyyy-MM` */
  month: string;
  playCounts: DailyPlayCounts;
  today: string;
  selectedDay: string;
  onSelectDay: (day: string) => void;
}

export function MonthGrid({ month, playCounts, ...props }: MonthGridProps): ReactElement {
  const weeks = getMonthWeeks(parseDay(`${month}-01`), usePlatform().getFirstWeekday());
  return (
    <View role="radiogroup" aria-label={`Days of ${formatMonth(month)}`}>
      <View aria-hidden className="flex-row pb-1">
        {weeks[0]?.map((date) => (
          <Text
            key={date.getDay()}
            variant="label"
            maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
            className="flex-1 text-center"
          >
            {format(date, 'EEEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week
            .map(getLocalDay)
            .map((day) =>
              day.startsWith(month) ? (
                <CalendarDay
                  key={day}
                  day={day}
                  playCount={playCounts[day] ?? 0}
                  isToday={day === props.today}
                  isSelected={day === props.selectedDay}
                  onSelect={props.onSelectDay}
                />
              ) : (
                <View key={day} className="flex-1 p-0.5" />
              ),
            )}
        </View>
      ))}
    </View>
  );
}
