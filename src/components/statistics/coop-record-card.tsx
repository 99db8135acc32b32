import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import { formatCount, formatNumber, formatPercentage } from '@/lib/format-values';
import type { WinRecord } from '@/schemas/statistics';

const RING_SIZE = 50;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 21, strokeWidth: 8, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function CoopRecordCard({ record }: { record: WinRecord }): ReactElement {
  const { colors } = useTheme();
  const { playCount, winCount } = record;
  const winRate = formatPercentage(winCount, playCount);
  const description =
    playCount === 0
      ? 'No cooperative plays'
      : `${formatNumber(winCount)} of ${formatCount(playCount, 'play')} won`;
  return (
    <Card
      accessible
      role="group"
      aria-label={`Cooperative win rate: ${winRate}. ${description}`}
      className="flex-row items-center gap-3 py-3"
    >
      <View aria-hidden style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING} stroke={colors.secondary} />
          {winCount > 0 && (
            <Circle
              {...RING}
              stroke={colors.success}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * winCount) / playCount, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink">
          <Text variant="label">Cooperative win rate</Text>
          <Text variant="caption">{description}</Text>
        </View>
        <Text variant="title">{winRate}</Text>
      </View>
    </Card>
  );
}
