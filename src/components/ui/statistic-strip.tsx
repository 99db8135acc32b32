import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Text } from './text';

interface StatisticStripProps {
  statistics: { label: string; value: string }[];
}

export function StatisticStrip({ statistics }: StatisticStripProps): ReactElement {
  return (
    <Card className="flex-row flex-wrap gap-y-3 overflow-hidden px-0 py-3">
      {statistics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          // The negative margin hides the divider of a cell that large text wraps to a new line.
          className={clsx(
            'min-w-[32%] grow items-center px-2',
            index > 0 && '-ml-px border-l border-border',
          )}
        >
          <Text variant="label">{label}</Text>
          <Text variant="title">{value}</Text>
        </View>
      ))}
    </Card>
  );
}
