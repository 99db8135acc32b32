import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { toOptions } from '@/lib/labels';
import type { GameFormValues } from '@/schemas/game-form';

interface ChoiceFieldProps {
  control: Control<GameFormValues>;
  name: 'resultMode' | 'collectionStatus';
  label: string;
  optionLabels: Record<string, string>;
}

export function ChoiceField({
  control,
  name,
  label,
  optionLabels,
}: ChoiceFieldProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <View role="radiogroup" aria-label={label} className="gap-0.5">
      <Text variant="label">{label}</Text>
      <ChipGroup>
        {toOptions(optionLabels).map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
