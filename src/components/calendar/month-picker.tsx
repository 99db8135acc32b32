import { clsx } from 'clsx';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Pager } from '@/components/statistics/pager';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatMonth } from '@/lib/format-dates';

const MONTH_INDEXES = Array.from({ length: 12 }, (_, index) => index);

interface MonthPickerProps {
  /** `yyyy-MM` */
  selectedMonth: string;
  onSelect: (month: string) => void;
}

export function MonthPicker({ selectedMonth, onSelect }: MonthPickerProps): ReactElement {
  const [year, setYear] = useState(Number(selectedMonth.slice(0, 4)));
  return (
    <>
      <Pager unitName="year" onStep={(direction) => setYear(year + direction)}>
        <Text variant="heading">{year}</Text>
      </Pager>
      <View role="radiogroup" aria-label="Month" className="flex-row flex-wrap px-1">
        {MONTH_INDEXES.map((monthIndex) => {
          const date = new Date(year, monthIndex, 15);
          const month = format(date, 'yyyy-MM');
          const isSelected = month === selectedMonth;
          return (
            <Touchable
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatMonth(month)}
              onPress={() => onSelect(month)}
              className="w-[33.3%] p-1"
            >
              <View
                className={clsx(
                  'min-h-14 items-center justify-center rounded-xl',
                  isSelected ? 'bg-primary' : 'bg-secondary',
                )}
              >
                <Text font="semibold" color={isSelected ? 'primary-foreground' : 'foreground'}>
                  {format(date, 'MMM')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
