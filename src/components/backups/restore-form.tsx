import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Columns, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { usePlatform } from '@/contexts/platform-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateOptions } from '@/hooks/use-date-options';
import { useOperation } from '@/hooks/use-operation';
import { formatTimestamp } from '@/lib/format-dates';
import { formatCount } from '@/lib/format-values';
import { describeConflict } from '@/lib/merge/describe-conflict';
import type { RestorePreview } from '@/services/restore/preview-restore';
import { restoreBackup, type RestoreMode } from '@/services/restore/restore-backup';

import { CountsTable, toCountsRows } from './counts-table';
import { NoteList } from './note-list';
import { OperationBar } from './operation-bar';
import { RestoreModePicker } from './restore-mode-picker';

export function RestoreForm({ preview }: { preview: RestorePreview }): ReactElement {
  const platform = usePlatform();
  const navigation = useAppNavigation();
  const dateOptions = useDateOptions();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const { backup, localCounts, conflicts } = preview;

  const restore = useOperation(
    (context, chosenMode: RestoreMode, onProgress) =>
      restoreBackup(context, backup, chosenMode, onProgress),
    {
      onSuccess(result) {
        platform.playSaveHaptic();
        navigation.replace('RestoreResult', { result });
      },
      showsErrorInline: true,
    },
  );
  const conflictNotes = useMemo(
    () => conflicts.map((conflict) => describeConflict(conflict, platform.getCurrentTime())),
    [conflicts, platform],
  );

  const fileSection = (
    <>
      <Banner
        tone="success"
        icon={ShieldCheck}
        title="Checksum is valid"
        message={`Backup made: ${formatTimestamp(backup.header.createdAt, dateOptions)}`}
      />
      <CountsTable
        columns={['In file', 'Here now']}
        rows={toCountsRows(backup.header.counts, localCounts)}
      />
    </>
  );
  const choiceSection = (
    <>
      <NoteList
        title={`${formatCount(conflicts.length, 'conflict')} if you merge`}
        notes={conflictNotes}
      />
      <RestoreModePicker
        preview={preview}
        value={mode}
        onChange={(chosenMode) => !restore.isPending && setMode(chosenMode)}
      />
    </>
  );

  return (
    <>
      <ScreenScrollView width="wide">
        <Columns first={fileSection} second={choiceSection} />
      </ScreenScrollView>
      <OperationBar {...restore} failureMessage="Nothing was changed.">
        <Text variant="caption" className="text-center">
          A checkpoint is saved first, so you can undo this.
        </Text>
        <Button
          label={`Confirm ${mode}`}
          variant={mode === 'replace' ? 'destructive' : 'primary'}
          onPress={() => restore.mutate(mode)}
        />
      </OperationBar>
    </>
  );
}
