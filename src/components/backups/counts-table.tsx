import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatNumber } from '@/lib/format-values';
import type { LedgerCounts } from '@/schemas/backup';

export interface CountsRow {
  label: string;
  counts: [number, number];
}

interface CountsTableProps {
  /** The first column is emphasized. */
  columns: [string, string];
  rows: CountsRow[];
}

const ROW_LABELS: [keyof LedgerCounts, string][] = [
  ['games', 'Games'],
  ['players', 'Players'],
  ['plays', 'Plays'],
  ['revisions', 'Revisions'],
  ['photos', 'Photos'],
];

const MAX_INLINE_FONT_SCALE = 1.15;

export function toCountsRows(first: LedgerCounts, second: LedgerCounts): CountsRow[] {
  return ROW_LABELS.map(([key, label]) => ({ label, counts: [first[key], second[key]] }));
}

export function CountsTable({ columns, rows }: CountsTableProps): ReactElement {
  // With large text, the figures move below their label and take the full width.
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const figuresClasses = clsx('flex-row', isStacked ? 'w-full' : 'w-[68%]');
  return (
    <Card className="pb-1 pt-3">
      <View aria-hidden className={clsx(figuresClasses, 'items-end justify-end self-end pb-2')}>
        {columns.map((column) => (
          <Text key={column} variant="label" className="min-w-[50%] shrink-0 pl-2 text-right">
            {column}
          </Text>
        ))}
      </View>
      {rows.map(({ label, counts: [first, second] }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}. ${columns[0]}: ${first}. ${columns[1]}: ${second}.`}
          className="flex-row flex-wrap items-center justify-end border-t border-border py-2"
        >
          <Text className="grow">{label}</Text>
          <View className={figuresClasses}>
            <Text font="bold" className="flex-1 text-right">
              {formatNumber(first)}
            </Text>
            <Text className="flex-1 text-right">{formatNumber(second)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
