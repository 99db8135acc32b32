import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon-button';

interface StepperButtonsProps {
  decrementLabel: string;
  incrementLabel: string;
  canDecrement: boolean;
  canIncrement: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function StepperButtons(props: StepperButtonsProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon={Minus}
        label={props.decrementLabel}
        disabled={!props.canDecrement}
        onPress={() => props.onStep(-1)}
      />
      <IconButton
        icon={Plus}
        label={props.incrementLabel}
        disabled={!props.canIncrement}
        onPress={() => props.onStep(1)}
      />
    </View>
  );
}
