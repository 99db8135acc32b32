import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/ui/card';
import { mergeClasses } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { PackageLicense } from '@/lib/licenses/package-license';

export function LicenseRow({
  name,
  license,
  onPress,
}: PackageLicense & { onPress: () => void }): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      className={mergeClasses(CARD_CLASSES, 'mb-2 flex-row items-center gap-3 px-4 py-2.5')}
    >
      <View className="flex-1">
        <Text font="medium">{name}</Text>
        <Text variant="caption">{license}</Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}
