import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { OperationBar } from '@/components/backups/operation-bar';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { RadioCards, type RadioCardsProps } from '@/components/ui/radio-card';
import { ScreenScrollView } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useShareExport } from '@/hooks/use-export';
import { formatCount } from '@/lib/format-values';
import type { ExportFormat } from '@/services/export/export-plays';
import type { ExportOverview } from '@/services/export/get-export-overview';

import { ExportSample } from './export-sample';

const FORMAT_OPTIONS: RadioCardsProps<ExportFormat>['options'] = [
  { value: 'text', label: 'Text', description: 'One block for each play, to read or print.' },
  { value: 'csv', label: 'CSV', description: 'One row for each player, for spreadsheets.' },
];

export function ExportForm({ playCount, latestSnapshot }: ExportOverview): ReactElement {
  const navigation = useAppNavigation();
  const [format, setFormat] = useState<ExportFormat>('text');
  const sharing = useShareExport({ showsErrorInline: true });

  return (
    <>
      <ScreenScrollView>
        <RadioCards label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
        <SectionHeader variant="label" title="Your latest play in the file" />
        <ExportSample format={format} snapshot={latestSnapshot} />
        <SectionHeader variant="label" title="Moving to a new phone?" />
        <RowGroup>
          <MenuRow
            icon={Archive}
            label="Make a backup instead"
            description="An export can’t be restored. A backup can, with photos and history."
            disabled={sharing.isPending}
            onPress={() => navigation.navigate('Backups')}
          />
        </RowGroup>
      </ScreenScrollView>
      <OperationBar {...sharing} failureMessage="Couldn’t export.">
        <Text variant="caption" className="text-center">
          Voided plays are left out.
        </Text>
        <Button
          label={`Export ${formatCount(playCount, 'play')}`}
          icon={Share}
          onPress={() => sharing.mutate(format)}
        />
      </OperationBar>
    </>
  );
}
