import { memo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type TextStyle } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { Input } from '@/components/ui/input';
import { StepperButtons } from '@/components/ui/stepper-buttons';
import { parseMinutes, stepMinutes } from '@/lib/statistics/tonight-criteria';
import { LIMITS } from '@/schemas/limits';
import { MINUTES_STEP, minutesInputSchema } from '@/schemas/tonight';

import { CriterionRow } from './criterion-row';

const INPUT_WIDTH = 96;
const INPUT_STYLE: TextStyle = {
  fontFamily: 'PlayfairDisplay_700Bold',
  fontSize: 26,
  fontVariant: ['lining-nums'],
  textAlign: 'center',
  paddingTop: 0,
  paddingBottom: 4,
};

interface MinutesStepperProps {
  minutes: number;
  onChange: (changes: { availableMinutes: number }) => void;
}

export const MinutesStepper = memo(function MinutesStepper({
  minutes,
  onChange,
}: MinutesStepperProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // `minutes` follows a keypress one task later, so the input cannot show it directly.
  const [text, setText] = useState(String(minutes));
  const [previousMinutes, setPreviousMinutes] = useState(minutes);
  if (minutes !== previousMinutes) {
    setPreviousMinutes(minutes);
    if (parseMinutes(text) !== minutes) setText(String(minutes));
  }
  const error = text === '' ? undefined : minutesInputSchema.safeParse(text).error;
  const isInvalid = error !== undefined;

  function changeText(newText: string): void {
    setText(newText);
    const newMinutes = parseMinutes(newText);
    if (newMinutes !== null) onChange({ availableMinutes: newMinutes });
  }

  return (
    <View className="gap-1.5">
      <CriterionRow
        label="Time"
        unit="min"
        stepper={
          <StepperButtons
            decrementLabel="Less time"
            incrementLabel="More time"
            canDecrement={minutes > MINUTES_STEP}
            canIncrement={minutes < LIMITS.minutes}
            onStep={(direction) => onChange({ availableMinutes: stepMinutes(minutes, direction) })}
          />
        }
      >
        <View className="mt-1 max-w-full" style={{ width: INPUT_WIDTH * fontScale }}>
          <Input
            aria-label="Available minutes"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            value={text}
            isInvalid={isInvalid}
            onChangeText={changeText}
            onBlur={() => text === '' && setText(String(minutes))}
            style={INPUT_STYLE}
          />
        </View>
      </CriterionRow>
      <FieldMessage message={error?.issues[0]?.message} />
    </View>
  );
});
