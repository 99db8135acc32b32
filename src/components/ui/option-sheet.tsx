import type { ReactElement } from 'react';

import { RadioCards, type RadioCardsProps } from './radio-card';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> extends RadioCardsProps<Value> {
  onClose: () => void;
}

/** Picks one option and closes. `label` is its title. */
export function OptionSheet<Value>({
  onChange,
  onClose,
  ...props
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={props.label} onClose={onClose}>
      <RadioCards
        {...props}
        onChange={(value) => {
          onChange(value);
          onClose();
        }}
      />
    </Sheet>
  );
}
