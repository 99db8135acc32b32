import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';

import { MenuRow } from '@/components/ui/menu-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useSetting } from '@/hooks/use-setting';
import { APPEARANCE_SETTING, type Appearance } from '@/schemas/appearance';

const OPTIONS: { value: Appearance; label: string; description: string }[] = [
  { value: 'system', label: 'System', description: 'Follows this device’s setting' },
  { value: 'light', label: 'Light', description: 'Warm paper, all day' },
  { value: 'dark', label: 'Dark', description: 'Easy on the eyes at a late table' },
];

export function AppearanceRow(): ReactElement {
  const { value, setValue } = useSetting(APPEARANCE_SETTING);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={SunMoon}
        label="Appearance"
        value={OPTIONS.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          label="Appearance"
          options={OPTIONS}
          value={value}
          onChange={setValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
