import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/theme-context';
import { useLayout } from '@/hooks/use-layout';
import { TRANSITION } from '@/theme/motion';

import { ConfirmDialog, DISCARD_CHANGES_OPTIONS } from './confirm-dialog';
import { IconButton } from './icon-button';
import { ModalLayer } from './modal-layer';
import { Text } from './text';

const FULL_HEIGHT = ['100%'];

interface SheetProps extends PropsWithChildren {
  title: string;
  /** `content` fits and scrolls its children. `tall` is for text inputs and scrolling lists. */
  size?: 'content' | 'tall';
  /** Replaces the close button, for example with "Done". */
  headerAction?: ReactNode;
  /** Asks before closing, and turns off closing by a swipe. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-1 pt-3">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}

/** Open while it is mounted. */
export function Sheet({
  title,
  size = 'content',
  headerAction,
  hasUnsavedInput = false,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { sidePadding } = useLayout();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  // The sheet has no height until it is measured, and an unbounded list would mount every row.
  const { height: maxHeight } = useWindowDimensions();
  const isTall = size === 'tall';
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = hasUnsavedInput ? (): void => setIsConfirming(true) : onClose;

  const header = (
    <View className="flex-row items-center gap-3 pb-3">
      <Text variant="heading" role="heading" className="flex-1">
        {title}
      </Text>
      {headerAction ?? <IconButton icon={X} label="Close" onPress={requestClose} />}
    </View>
  );

  return (
    <ModalLayer label={title} onClose={requestClose}>
      <BottomSheet
        // The defaults group all children into one element named "Bottom Sheet".
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        snapPoints={isTall ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!isTall}
        enableContentPanningGesture={!isTall}
        enablePanDownToClose={!hasUnsavedInput}
        topInset={insets.top + 24}
        animationConfigs={TRANSITION}
        onClose={onClose}
        style={{
          marginHorizontal: sidePadding - 16,
          backgroundColor: colors.background,
          borderTopLeftRadius: 24,
          borderTopRightRadius: 24,
        }}
      >
        {isTall ? (
          <View
            className="flex-1 px-4"
            style={{ maxHeight, paddingBottom: Math.max(keyboardHeight, insets.bottom) }}
          >
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
          >
            {header}
            {children}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
      {/* Not useConfirm: iOS presents a second modal only from inside the first. */}
      {isConfirming && (
        <ConfirmDialog
          options={DISCARD_CHANGES_OPTIONS}
          onAnswer={(isConfirmed) => (isConfirmed ? onClose() : setIsConfirming(false))}
        />
      )}
    </ModalLayer>
  );
}
