import { clsx } from 'clsx';
import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { parseDay } from '@/lib/format-dates';
import { formatCount } from '@/lib/format-values';

/** Seven columns leave no room for larger text. */
export const MAX_GRID_TEXT_SCALE = 1.4;

interface CalendarDayProps {
  day: string;
  playCount: number;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (day: string) => void;
}

export const CalendarDay = memo(function CalendarDay({
  day,
  playCount,
  isToday,
  isSelected,
  onSelect,
}: CalendarDayProps): ReactElement {
  const date = parseDay(day);
  const hasPlays = playCount > 0;
  const name = `${isToday ? 'Today, ' : ''}${format(date, 'EEEE d MMMM')}`;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${hasPlays ? formatCount(playCount, 'play') : 'no plays'}`}
      onPress={() => onSelect(day)}
      className="flex-1 p-0.5"
    >
      <View
        className={clsx(
          'min-h-12 grow items-center gap-0.5 rounded-xl border py-1',
          isSelected ? 'bg-primary' : hasPlays && 'bg-primary-tint',
          isToday ? 'border-primary' : 'border-transparent',
        )}
      >
        <Text
          variant="caption"
          font={hasPlays || isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'primary-foreground' : 'foreground'}
          maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
        >
          {date.getDate()}
        </Text>
        {hasPlays && (
          <View
            className={clsx(
              'min-w-5 items-center rounded-full px-1',
              isSelected ? 'bg-primary-foreground' : 'bg-primary',
            )}
          >
            <Text
              variant="label"
              font="bold"
              color={isSelected ? 'primary' : 'primary-foreground'}
              maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
            >
              {playCount}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});
