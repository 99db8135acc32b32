import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { Touchable } from './touchable';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 h-14 w-14 items-center justify-center rounded-full bg-primary"
      style={{ right: insets.right + 16, boxShadow: '0 4px 12px rgba(0, 0, 0, 0.28)' }}
    >
      <Icon icon={Plus} size={26} color="primary-foreground" />
    </Touchable>
  );
}
