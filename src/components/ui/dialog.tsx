import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalLayer } from './modal-layer';
import { Text } from './text';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  onClose: () => void;
}

/** Open while it is mounted. `children` are its fields and buttons. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: 'center',
          paddingTop: insets.top,
          paddingHorizontal: 20,
          // The bottom padding belongs to the keyboard.
          marginBottom: insets.bottom,
        }}
      >
        <View className="my-4 w-full max-w-[400px] shrink overflow-hidden rounded-3xl bg-card">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-5">
            <Text variant="heading" role="heading" className="text-center">
              {title}
            </Text>
            {message ? (
              <Text color="muted" className="text-center">
                {message}
              </Text>
            ) : null}
            <View className="mt-2 gap-2">{children}</View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}
