import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { StatisticStrip } from '@/components/ui/statistic-strip';
import { useLedgerQuery } from '@/hooks/use-ledger-query';
import { formatNumber } from '@/lib/format-values';
import { getLedgerSize } from '@/services/ledger-size';

export function LedgerSizeStrip(): ReactElement {
  const query = useLedgerQuery(['ledgerSize'], getLedgerSize);
  return (
    <QueryView query={query} skeletonHeights={[74]}>
      {({ activePlayCount, gameCount, playerCount }) => (
        <StatisticStrip
          statistics={[
            { label: 'Plays', value: formatNumber(activePlayCount) },
            { label: 'Games', value: formatNumber(gameCount) },
            { label: 'Players', value: formatNumber(playerCount) },
          ]}
        />
      )}
    </QueryView>
  );
}
