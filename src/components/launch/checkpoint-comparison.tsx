import type { ReactElement } from 'react';

import { CountsTable, toCountsRows } from '@/components/backups/counts-table';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { FileQuery } from '@/hooks/use-file-query';
import { getUserMessage } from '@/lib/errors';
import type { CheckpointCounts } from '@/services/launch/compare-checkpoint';

export function CheckpointComparison({
  query,
  progress,
}: FileQuery<CheckpointCounts>): ReactElement {
  if (query.data) {
    const { currentCounts, checkpointCounts } = query.data;
    return (
      <CountsTable
        columns={['Current', 'Checkpoint']}
        rows={toCountsRows(currentCounts, checkpointCounts)}
      />
    );
  }
  if (query.error) {
    return (
      <Banner
        tone="error"
        title="The checkpoint can’t be used"
        message={getUserMessage(query.error)}
      >
        <Button
          label="Check again"
          variant="outline"
          size="compact"
          onPress={() => query.refetch()}
        />
      </Banner>
    );
  }
  return (
    <Card>
      <ProgressBar label="Checking the checkpoint" fraction={progress?.fraction ?? 0} />
    </Card>
  );
}
