import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type TextStyle } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { Input } from '@/components/ui/input';
import { StepperButtons } from '@/components/ui/stepper-buttons';
import { formatNumber } from '@/lib/format-values';
import { parseMinutes, stepMinutes } from '@/lib/statistics/tonight-criteria';
import { LIMITS } from '@/schemas/limits';
import { MINUTES_STEP } from '@/schemas/tonight';

import { CriterionRow } from './criterion-row';

const ERROR_MESSAGE = `Enter a whole number from 1 to ${formatNumber(LIMITS.minutes)}.`;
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
  onChange: (minutes: number) => void;
}

export function MinutesStepper({ minutes, onChange }: MinutesStepperProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // The typed text is shown only while it belongs to the current value, which buttons also change.
  const [draft, setDraft] = useState<{ text: string; minutes: number }>();
  const text = draft?.minutes === minutes ? draft.text : String(minutes);
  const isInvalid = text !== '' && parseMinutes(text) === null;

  function changeText(newText: string): void {
    const newMinutes = parseMinutes(newText) ?? minutes;
    setDraft({ text: newText, minutes: newMinutes });
    onChange(newMinutes);
  }

  function changeByStep(direction: -1 | 1): void {
    setDraft(undefined);
    onChange(stepMinutes(minutes, direction));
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
            onStep={changeByStep}
          />
        }
      >
        <View className="mt-1" style={{ width: INPUT_WIDTH * fontScale }}>
          <Input
            aria-label="Available minutes"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            value={text}
            isInvalid={isInvalid}
            onChangeText={changeText}
            onBlur={() => !isInvalid && setDraft(undefined)}
            style={INPUT_STYLE}
          />
        </View>
      </CriterionRow>
      <FieldMessage message={isInvalid ? ERROR_MESSAGE : undefined} />
    </View>
  );
}
