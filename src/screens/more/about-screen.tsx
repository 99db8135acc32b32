import { Image } from 'expo-image';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PrivacyStatement } from '@/components/more/privacy-statement';
import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { usePlatform } from '@/contexts/platform-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import logo from '../../../assets/logo.png';

export function AboutScreen(): ReactElement {
  const { appVersion } = usePlatform();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title="About" leading={<BackButton />} />
      <ScreenScrollView>
        <View className="items-center gap-1 py-2">
          <View aria-hidden>
            <Image source={logo} accessibilityLabel="" style={{ width: 88, height: 88 }} />
          </View>
          <Text variant="display">Boxlid</Text>
          <Text variant="caption">Version {appVersion}</Text>
          <Text color="muted" className="mt-1 max-w-80 text-center">
            Named after the habit of writing the scores inside the lid of the box.
          </Text>
        </View>
        <SectionHeader title="Privacy" variant="label" />
        <PrivacyStatement />
        <RowGroup>
          <MenuRow
            icon={ScrollText}
            label="Open-source licences"
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
