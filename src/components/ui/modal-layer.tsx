import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard, Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardController } from 'react-native-keyboard-controller';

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
  // A tap outside a field is meant to hide the keyboard, and closing would discard the typed text.
  function handleScrimPress(): void {
    if (KeyboardController.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        // A flattened view has no native view to receive VoiceOver's escape gesture.
        collapsable={false}
        style={{ flex: 1 }}
        onAccessibilityEscape={onClose}
      >
        <ThemeVariables>
          <Pressable
            testID="scrim"
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0 bg-scrim"
            onPress={handleScrimPress}
          />
          {children}
        </ThemeVariables>
      </GestureHandlerRootView>
    </Modal>
  );
}
