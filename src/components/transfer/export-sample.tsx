import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, RowGroup } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatPlayText } from '@/lib/export/format-play-text';
import type { PlaySnapshot } from '@/schemas/play';
import type { ExportFormat } from '@/services/export/export-plays';

function SampleRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactElement {
  return (
    <View accessible className={clsx('flex-row gap-2 px-4 py-2', isHeader && 'bg-secondary')}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant="caption"
          font={isHeader ? 'semibold' : 'regular'}
          color="foreground"
          numberOfLines={1}
          className={index < 2 ? 'flex-[4]' : 'flex-[3] text-right'}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

function CsvSample({ snapshot }: { snapshot: PlaySnapshot }): ReactElement {
  return (
    <>
      <RowGroup>
        <SampleRow isHeader cells={['game', 'player', 'score', 'winner']} />
        {snapshot.participants.map(({ seat, nicknameAtPlay, score, isWinner }) => (
          <SampleRow
            key={seat}
            cells={[snapshot.gameNameAtPlay, nicknameAtPlay, `${score ?? ''}`, `${isWinner}`]}
          />
        ))}
      </RowGroup>
      <Text variant="caption" className="px-1">
        Further columns hold the date, result mode, duration, location, team outcome and notes.
      </Text>
    </>
  );
}

interface ExportSampleProps {
  format: ExportFormat;
  snapshot: PlaySnapshot;
}

/** Shows one play as it will appear in the file. */
export function ExportSample({ format, snapshot }: ExportSampleProps): ReactElement {
  const { uses24HourClock } = useDateOptions();
  if (format === 'csv') return <CsvSample snapshot={snapshot} />;
  return (
    <Card>
      <Text variant="caption" color="foreground" numberOfLines={14}>
        {formatPlayText(snapshot, uses24HourClock)}
      </Text>
    </Card>
  );
}
