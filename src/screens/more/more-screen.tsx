import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppearanceRow } from '@/components/more/appearance-row';
import { BackupsRow } from '@/components/more/backups-row';
import { LedgerSizeStrip } from '@/components/more/ledger-size-strip';
import { RowGroup } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { MenuRow } from '@/components/ui/menu-row';
import { Columns, Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { usePlatform } from '@/contexts/platform-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function MoreScreen(): ReactElement {
  const { appVersion } = usePlatform();
  const { navigate } = useAppNavigation();

  const dataSection = (
    <>
      <SectionHeader title="Your data" variant="label" />
      <RowGroup>
        <BackupsRow onPress={() => navigate('Backups')} />
        <MenuRow
          icon={Share}
          label="Export"
          value="Text or CSV"
          onPress={() => navigate('Export')}
        />
        <MenuRow
          icon={Download}
          label="Import from another app"
          onPress={() => navigate('Import')}
        />
      </RowGroup>
    </>
  );
  const appSection = (
    <>
      <SectionHeader title="App" variant="label" />
      <RowGroup>
        <AppearanceRow />
        <MenuRow icon={MessageSquare} label="Feedback" onPress={() => navigate('Feedback')} />
        <MenuRow icon={Info} label="About" value={appVersion} onPress={() => navigate('About')} />
      </RowGroup>
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="More" width="wide" />
      <ScreenScrollView width="wide">
        <LedgerSizeStrip />
        <RowGroup>
          <MenuRow icon={ChartColumn} label="Summaries" onPress={() => navigate('Summaries')} />
        </RowGroup>
        <Columns first={dataSection} second={appSection} />
        <View className="flex-row justify-center pt-1">
          <IconText icon={ShieldCheck}>No account. No ads. No tracking.</IconText>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
