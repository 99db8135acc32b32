import Award from 'lucide-react-native/icons/award';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { FactRow } from '@/components/statistics/fact-row';
import { RowGroup } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { formatCount, formatNumber } from '@/lib/format-values';
import type { Summary } from '@/schemas/statistics';

/** The hobby's names for the thresholds, after the US coins. */
const MILESTONE_NAMES: Record<number, string> = { 5: 'Fives', 10: 'Dimes', 25: 'Quarters' };

export function Milestones({ summary }: { summary: Summary }): ReactElement {
  const { period, hIndex, milestones } = summary;
  return (
    <>
      <SectionHeader
        title="Milestones"
        detail={period === 'all' ? 'All time' : `Last ${period} days`}
      />
      <RowGroup>
        <FactRow
          icon={Award}
          label="H-index"
          value={formatNumber(hIndex)}
          description={`${formatCount(hIndex, 'game')} played at least ${formatCount(hIndex, 'time')} each`}
        />
        {milestones.map(({ threshold, gameCount }) => (
          <FactRow
            key={threshold}
            icon={Repeat}
            label={MILESTONE_NAMES[threshold] ?? ''}
            value={formatNumber(gameCount)}
            description={`Games played at least ${threshold} times`}
          />
        ))}
      </RowGroup>
    </>
  );
}
