import type { ReactElement } from 'react';

import { LicenseRow } from '@/components/more/license-row';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { ScreenList } from '@/components/ui/screen-list';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import licenses from '@/lib/licenses/licenses.json';

export function LicensesScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title="Licences" leading={<BackButton />} />
      <ScreenList
        data={licenses}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <Text color="muted" className="mb-3">
            Boxlid is built with these open-source packages. Thank you to everyone who makes them.
          </Text>
        }
        renderItem={({ item }) => (
          <LicenseRow {...item} onPress={() => navigation.navigate('License', item)} />
        )}
      />
    </Screen>
  );
}
