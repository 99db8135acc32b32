import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import type { PackageLicense } from '@/lib/licenses/package-license';

export function LicenseScreen({ route }: StaticScreenProps<PackageLicense>): ReactElement {
  const { name, text } = route.params;
  return (
    <Screen>
      <ScreenHeader title="Licence" leading={<BackButton />} />
      <ScreenScrollView>
        <Card className="gap-3">
          <Text variant="large" role="heading" aria-level={2}>
            {name}
          </Text>
          {/* iOS draws nothing for a very tall text view, so each paragraph has its own. */}
          {text.split('\n\n').map((paragraph, index) => (
            <Text key={index} variant="caption" color="foreground" selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
