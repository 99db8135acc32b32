import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { Pager } from '@/components/statistics/pager';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { formatMonth, parseDay } from '@/lib/format-dates';

import { MonthGrid } from './month-grid';
import { MonthPicker } from './month-picker';

/** Seven touch targets of 44 pt, with the card's padding and border. */
const MIN_PADDED_WIDTH = 326;

interface MonthCardProps extends ComponentProps<typeof MonthGrid> {
  onSelectMonth: (month: string) => void;
}

export function MonthCard({ onSelectMonth, ...gridProps }: MonthCardProps): ReactElement {
  const { month, today } = gridProps;
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const isNarrow = useLayout().contentWidth < MIN_PADDED_WIDTH;
  useAnnouncement(formatMonth(month));

  function pickMonth(pickedMonth: string): void {
    setIsPickingMonth(false);
    onSelectMonth(pickedMonth);
  }

  function stepMonth(direction: -1 | 1): void {
    onSelectMonth(format(addMonths(parseDay(`${month}-01`), direction), 'yyyy-MM'));
  }

  return (
    <Card className={isNarrow ? '-mx-3 gap-1 px-0 py-2' : 'gap-1 p-2'}>
      {isPickingMonth ? (
        <MonthPicker selectedMonth={month} onSelect={pickMonth} />
      ) : (
        <>
          <Pager unitName="month" onStep={stepMonth}>
            <Touchable
              aria-label={`${formatMonth(month)}, choose a month`}
              onPress={() => setIsPickingMonth(true)}
              className="max-w-full flex-row items-center gap-1"
            >
              <Text variant="heading" className="shrink text-center">
                {formatMonth(month)}
              </Text>
              <Icon icon={ChevronDown} size={18} color="muted" />
            </Touchable>
          </Pager>
          <MonthGrid {...gridProps} />
        </>
      )}
      {!today.startsWith(month) && (
        <Button variant="link" label="Back to today" onPress={() => pickMonth(today.slice(0, 7))} />
      )}
    </Card>
  );
}
