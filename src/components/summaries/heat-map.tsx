import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import { DAYS_PER_WEEK } from '@/lib/statistics/calendar-weeks';
import { getLocalDay } from '@/lib/timestamps';
import type { DailyPlayCounts } from '@/schemas/statistics';

const CELL_SIZE = 15;
const CELL_PITCH = 18;
/** Indexed by the day's play count. The last entry covers all higher counts. */
const LEVEL_OPACITIES = [0, 0.3, 0.52, 0.76, 1];
/** A month label needs the width of this many columns. */
const LABEL_COLUMN_COUNT = 2;

function Cell({ playCount, x = 0, y = 0 }: { playCount: number; x?: number; y?: number }) {
  const { colors } = useTheme();
  const shape = { x, y, width: CELL_SIZE, height: CELL_SIZE, rx: 4 };
  if (playCount === 0) return <Rect {...shape} fill={colors.secondary} />;
  return <Rect {...shape} fill={colors.primary} fillOpacity={LEVEL_OPACITIES[playCount] ?? 1} />;
}

function MonthLabels({ weeks }: { weeks: Date[][] }): ReactElement {
  const labels = weeks.slice(0, 1 - LABEL_COLUMN_COUNT).flatMap((week, weekIndex) => {
    const monthStart = week.find((date) => date.getDate() === 1);
    return monthStart ? [{ weekIndex, text: format(monthStart, 'MMM') }] : [];
  });
  return (
    <View className="h-6">
      {labels.map(({ weekIndex, text }) => (
        <Text
          key={text}
          variant="caption"
          maxFontSizeMultiplier={1.3}
          className="absolute"
          style={{ left: `${(100 * weekIndex) / weeks.length}%` }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

function Legend(): ReactElement {
  return (
    <View className="mt-2 flex-row flex-wrap items-center justify-end gap-1.5">
      <Text variant="caption">No plays</Text>
      <Svg width={LEVEL_OPACITIES.length * CELL_PITCH} height={CELL_SIZE}>
        {LEVEL_OPACITIES.map((_, playCount) => (
          <Cell key={playCount} playCount={playCount} x={playCount * CELL_PITCH} />
        ))}
      </Svg>
      <Text variant="caption">{LEVEL_OPACITIES.length - 1} or more</Text>
    </View>
  );
}

interface HeatMapProps {
  weeks: Date[][];
  playCounts: DailyPlayCounts;
  /** Later days are left blank unless they have a play. */
  today: string;
}

/** One column for each week. Decorative: the text beside it states the totals. */
export function HeatMap({ weeks, playCounts, today }: HeatMapProps): ReactElement {
  const width = (weeks.length - 1) * CELL_PITCH + CELL_SIZE;
  const height = (DAYS_PER_WEEK - 1) * CELL_PITCH + CELL_SIZE;
  return (
    <View aria-hidden>
      <MonthLabels weeks={weeks} />
      <View style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {weeks.flatMap((week, weekIndex) =>
            week.map(getLocalDay).map((day, dayIndex) => {
              const playCount = playCounts[day] ?? 0;
              if (day > today && playCount === 0) return null;
              const position = { x: weekIndex * CELL_PITCH, y: dayIndex * CELL_PITCH };
              return <Cell key={day} playCount={playCount} {...position} />;
            }),
          )}
        </Svg>
      </View>
      <Legend />
    </View>
  );
}
