import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { usePlayForm } from './form-context';

/** Wraps a field so that the form can scroll to it by name. */
export function FieldSection({
  name,
  children,
}: PropsWithChildren<{ name: string }>): ReactElement {
  const { scroller } = usePlayForm();
  return (
    <View ref={scroller.registerField(name)} collapsable={false} className="gap-1.5">
      {children}
    </View>
  );
}
