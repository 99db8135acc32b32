import type { StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { CountsTable, toCountsRows } from '@/components/backups/counts-table';
import { OperationBar } from '@/components/backups/operation-bar';
import { StatusCard } from '@/components/backups/status-card';
import { Button } from '@/components/ui/button';
import { Columns, Screen, ScreenScrollView } from '@/components/ui/screen';
import { CloseButton, ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOperation } from '@/hooks/use-operation';
import type { RestoreKind } from '@/lib/backup/file-names';
import { formatCount } from '@/lib/format-values';
import type { RestoreResult } from '@/services/restore/apply-ledger-changes';
import { undoRestore } from '@/services/restore/restore-backup';

const TITLES: Record<RestoreKind, string> = {
  merge: 'Backup merged',
  replace: 'Ledger replaced',
  import: 'Import finished',
  undo: 'Rolled back',
};

export function RestoreResultScreen({
  route,
}: StaticScreenProps<{ result: RestoreResult }>): ReactElement {
  const navigation = useAppNavigation();
  const { kind, checkpoint, countsBefore, countsAfter } = route.params.result;
  const undo = useOperation(
    (context, _: void, onProgress) => undoRestore(context, checkpoint, onProgress),
    {
      onSuccess: (result) => navigation.replace('RestoreResult', { result }),
      showsErrorInline: true,
    },
  );

  const isCollectionChange =
    countsAfter.plays === countsBefore.plays && countsAfter.games !== countsBefore.games;
  const summary = isCollectionChange
    ? formatCount(countsAfter.games, 'game')
    : formatCount(countsAfter.plays, 'play');
  return (
    <Screen>
      <ScreenHeader title="Result" leading={<CloseButton />} width="wide" />
      <ScreenScrollView width="wide">
        <Columns
          first={
            <StatusCard
              tone="success"
              icon={kind === 'undo' ? Undo2 : Check}
              title={TITLES[kind]}
              message={`Your ledger now has ${summary}.`}
            />
          }
          second={
            <CountsTable
              columns={['Now', 'Before']}
              rows={toCountsRows(countsAfter, countsBefore)}
            />
          }
        />
        <Text variant="caption" className="px-4 text-center">
          Your ledger from before this step is kept as a checkpoint under Backups.
        </Text>
      </ScreenScrollView>
      <OperationBar {...undo} failureMessage="Nothing was rolled back.">
        {kind !== 'undo' && (
          <Button
            label="Undo (roll back)"
            icon={Undo2}
            variant="outline"
            onPress={() => undo.mutate()}
          />
        )}
        <Button
          label="Done"
          onPress={() =>
            navigation.popTo('Tabs', { screen: isCollectionChange ? 'Games' : 'Plays' })
          }
        />
      </OperationBar>
    </Screen>
  );
}
