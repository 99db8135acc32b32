import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSetting } from '@/hooks/use-setting';
import { toOptions } from '@/lib/labels';
import { SUMMARY_PERIOD_SETTING, type SummaryPeriod } from '@/schemas/statistics';

const OPTIONS = toOptions<SummaryPeriod>({
  '7': '7 days',
  '30': '30 days',
  '90': '90 days',
  all: 'All',
});

export function PeriodControl(): ReactElement {
  const { value, setValue } = useSetting(SUMMARY_PERIOD_SETTING);
  return <SegmentedControl label="Period" options={OPTIONS} value={value} onChange={setValue} />;
}
