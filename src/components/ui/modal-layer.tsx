import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeVariables } from '@/contexts/theme-context';

interface ModalLayerProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/**
 * A native modal over a scrim. It takes Android's back button and hides the screen from screen
 * readers. iOS presents one modal at a time, so do not open a native picker while it closes.
 */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }} onAccessibilityEscape={onClose}>
        <ThemeVariables>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0 bg-scrim"
            onPress={onClose}
          />
          {children}
        </ThemeVariables>
      </GestureHandlerRootView>
    </Modal>
  );
}
