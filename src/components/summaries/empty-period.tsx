import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { SummaryPeriod } from '@/schemas/statistics';

export function EmptyPeriod({ period }: { period: SummaryPeriod }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={ChartColumn}
      title={period === 'all' ? 'No plays yet' : `No plays in the last ${period} days`}
      message="Record a play to see your most played games and who wins them."
    >
      <Button label="Record a play" icon={Plus} onPress={() => navigation.navigate('RecordPlay')} />
    </EmptyState>
  );
}
