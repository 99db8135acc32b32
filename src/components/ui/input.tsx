import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/contexts/theme-context';

import { Icon } from './icon';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  /** A unit or a control at the trailing edge. */
  accessory?: ReactNode;
  isInvalid?: boolean;
}

/** A text box without a visible label. Pass `aria-label`, or use `TextField`. */
export function Input({
  icon,
  accessory,
  isInvalid,
  onFocus,
  onBlur,
  className,
  ...props
}: InputProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? 'border-primary' : 'border-transparent';
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-xl border-2 px-3',
        isFocused ? 'bg-card' : 'bg-secondary',
        isInvalid ? 'border-destructive' : restingBorder,
      )}
    >
      {icon && <Icon icon={icon} size={18} color="muted" />}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        // Android otherwise replaces the screen with a full-screen editor in landscape.
        disableFullscreenUI
        className={clsx(
          // No line height: on iOS it shifts the text of a single-line input downwards.
          'min-w-0 flex-1 px-0 py-2.5 font-regular text-[0.9375rem] text-foreground outline-none',
          props.multiline ? 'max-h-56 min-h-24' : 'min-h-11',
          className,
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {accessory}
    </View>
  );
}
