import { memo, type ReactElement } from 'react';

import { StepperButtons } from '@/components/ui/stepper-buttons';
import { Text } from '@/components/ui/text';
import { LIMITS } from '@/schemas/limits';

import { CriterionRow } from './criterion-row';

interface PlayerCountStepperProps {
  playerCount: number;
  onChange: (changes: { playerCount: number }) => void;
}

export const PlayerCountStepper = memo(function PlayerCountStepper({
  playerCount,
  onChange,
}: PlayerCountStepperProps): ReactElement {
  return (
    <CriterionRow
      label="Players"
      unit="at the table"
      stepper={
        <StepperButtons
          decrementLabel="Fewer players"
          incrementLabel="More players"
          canDecrement={playerCount > 1}
          canIncrement={playerCount < LIMITS.gamePlayerCount}
          onStep={(direction) => onChange({ playerCount: playerCount + direction })}
        />
      }
    >
      <Text variant="display">{playerCount}</Text>
    </CriterionRow>
  );
});
