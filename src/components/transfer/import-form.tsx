import FileCheck from 'lucide-react-native/icons/file-check';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';

import { CountsTable, type CountsRow } from '@/components/backups/counts-table';
import { OperationBar } from '@/components/backups/operation-bar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { usePlatform } from '@/contexts/platform-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOperation } from '@/hooks/use-operation';
import { IMPORT_FORMAT_LABELS } from '@/lib/import/describe-findings';
import type { ImportCounts } from '@/lib/import/plan-context';
import { importSource, type ImportPreview } from '@/services/import/import-file';

import { FindingSections } from './finding-sections';

function toCountsRow(label: string, { added, existing }: ImportCounts): CountsRow {
  return { label, counts: [added, existing] };
}

function getCountsRows({ source, counts }: ImportPreview): CountsRow[] {
  const gamesRow = toCountsRow('Games', counts.games);
  if (source.format === 'bggCollection') return [gamesRow];
  return [gamesRow, toCountsRow('Players', counts.players), toCountsRow('Plays', counts.plays)];
}

interface ImportFormProps {
  fileName: string;
  preview: ImportPreview;
}

export function ImportForm({ fileName, preview }: ImportFormProps): ReactElement {
  const platform = usePlatform();
  const navigation = useAppNavigation();
  const { source, findings, hasChanges } = preview;
  const hasUnusableRecords = source.unusableRecords.length > 0;
  const importing = useOperation(
    (context, _: void, onProgress) => importSource(context, source, onProgress),
    {
      onSuccess(result) {
        platform.playSaveHaptic();
        navigation.replace('RestoreResult', { result });
      },
      showsErrorInline: true,
    },
  );

  return (
    <>
      <ScreenScrollView>
        <Banner
          tone={hasUnusableRecords ? 'warning' : 'success'}
          icon={hasUnusableRecords ? FileExclamationPoint : FileCheck}
          title={IMPORT_FORMAT_LABELS[source.format]}
          message={fileName}
        />
        <CountsTable columns={['New', 'Existing']} rows={getCountsRows(preview)} />
        <FindingSections findings={findings} />
      </ScreenScrollView>
      <OperationBar {...importing} failureMessage="Nothing was changed.">
        <Text variant="caption" className="text-center">
          {hasChanges
            ? 'A checkpoint is saved first, so you can undo this.'
            : 'This file has nothing new to import.'}
        </Text>
        {hasChanges ? (
          <Button label="Confirm import" onPress={() => importing.mutate()} />
        ) : (
          <Button label="Done" variant="outline" onPress={() => navigation.goBack()} />
        )}
      </OperationBar>
    </>
  );
}
