import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { stepCount } from '@/lib/step-count';
import type { GameFormValues } from '@/schemas/game-form';

/** A label that would get less than this moves above the controls. */
const MIN_LABEL_WIDTH = 72;

type CountFieldName = 'minPlayers' | 'maxPlayers' | 'typicalMinutes';

interface CountFieldProps {
  control: Control<GameFormValues>;
  name: CountFieldName;
  label: string;
  maximum: number;
  stepSize?: number;
  /** A field that is validated again when this one changes. */
  dependentName?: CountFieldName;
}

/** A whole number from 1 to `maximum` that can be typed or stepped. A row of a `RowGroup`. */
export function CountField({
  control,
  name,
  label,
  maximum,
  stepSize = 1,
  dependentName,
}: CountFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentName } });
  const { fontScale } = useWindowDimensions();

  function stepValue(direction: -1 | 1): void {
    onChange(String(stepCount(Number(value) || 0, direction, { stepSize, maximum })));
  }

  return (
    <View className="gap-1.5 py-2 pl-4 pr-2">
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <Text
          font="medium"
          aria-hidden
          className="flex-1"
          style={{ minWidth: MIN_LABEL_WIDTH * fontScale }}
        >
          {label}
        </Text>
        <View className="ml-auto flex-row items-center gap-1">
          <IconButton
            icon={Minus}
            label={`Decrease ${label.toLowerCase()}`}
            variant="tinted"
            disabled={Number(value) <= 1}
            onPress={() => stepValue(-1)}
          />
          <View className="w-[76px]">
            <Input
              ref={ref}
              aria-label={label}
              value={value}
              onChangeText={onChange}
              onBlur={onBlur}
              isInvalid={fieldState.invalid}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              maxFontSizeMultiplier={1.2}
              textAlign="center"
              className="text-center"
            />
          </View>
          <IconButton
            icon={Plus}
            label={`Increase ${label.toLowerCase()}`}
            variant="tinted"
            disabled={Number(value) >= maximum}
            onPress={() => stepValue(1)}
          />
        </View>
      </View>
      <FieldMessage message={fieldState.error?.message} />
    </View>
  );
}
