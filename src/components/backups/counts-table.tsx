import type { ReactElement } from 'react';
import { View } from 'react-native';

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

export function toCountsRows(first: LedgerCounts, second: LedgerCounts): CountsRow[] {
  return ROW_LABELS.map(([key, label]) => ({ label, counts: [first[key], second[key]] }));
}

export function CountsTable({ columns, rows }: CountsTableProps): ReactElement {
  return (
    <Card className="pb-1 pt-3">
      <View aria-hidden className="flex-row items-end justify-end pb-2">
        {columns.map((column) => (
          <Text key={column} variant="label" className="min-w-[31%] shrink pl-2 text-right">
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
          <View className="min-w-[62%] flex-row">
            <Text font="bold" className="grow basis-0 pl-2 text-right">
              {formatNumber(first)}
            </Text>
            <Text className="grow basis-0 pl-2 text-right">{formatNumber(second)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
