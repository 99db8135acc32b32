import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { Bar } from './bar';

export const INITIAL_ROW_COUNT = 5;
const ADDITIONAL_ROW_COUNT = 20;

interface BarChartRow {
  id: string;
  image: ReactNode;
  label: string;
  valueText: string;
  /** The value in words, for screen readers. */
  valueDescription: string;
  fraction: number;
  onPress: () => void;
}

interface BarChartProps<Item> {
  items: Item[];
  toRow: (item: Item) => BarChartRow;
  hasTracks?: boolean;
}

/** A card with one pressable bar for each of the first items, and more on request. */
export function BarChart<Item>({ items, toRow, hasTracks }: BarChartProps<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(items.length, rowCount + ADDITIONAL_ROW_COUNT);
  return (
    <Card className="py-2">
      {items
        .slice(0, rowCount)
        .map(toRow)
        .map((row) => (
          <Touchable
            key={row.id}
            aria-label={`${row.label}, ${row.valueDescription}`}
            onPress={row.onPress}
            className="flex-row items-center gap-3 py-1.5"
          >
            {row.image}
            <View className="flex-1 gap-1">
              <View className="flex-row items-end gap-3">
                <Text
                  variant="caption"
                  font="semibold"
                  color="foreground"
                  numberOfLines={2}
                  className="min-w-0 flex-1"
                >
                  {row.label}
                </Text>
                <Text variant="caption" color="foreground" className="max-w-[55%] text-right">
                  {row.valueText}
                </Text>
              </View>
              <Bar fraction={row.fraction} hasTrack={hasTracks} />
            </View>
          </Touchable>
        ))}
      {nextRowCount > rowCount && (
        <Button
          variant="link"
          label={`Show ${nextRowCount - rowCount} more`}
          onPress={() => setRowCount(nextRowCount)}
          className="-mb-1"
        />
      )}
    </Card>
  );
}
