import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClasses } from './class-names';

/** The base of every control: a role, a 44 pt target, and pressed and disabled states. */
export function Touchable({ className, disabled, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClasses(
        'min-h-11 min-w-11 active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
