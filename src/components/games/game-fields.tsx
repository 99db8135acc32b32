import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { RowGroup } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/text-field';
import { COLLECTION_STATUS_LABELS, RESULT_MODE_LABELS } from '@/lib/labels';
import type { GameFormValues } from '@/schemas/game-form';
import { LIMITS } from '@/schemas/limits';

import { ChoiceField } from './choice-field';
import { CountField } from './count-field';

interface GameFieldsProps {
  control: Control<GameFormValues>;
  focusesName: boolean;
}

/** The fields that every game needs. The photo and the notes are optional extras. */
export function GameFields({ control, focusesName }: GameFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="As printed on the box"
        autoFocus={focusesName}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <RowGroup>
        <CountField
          control={control}
          name="minPlayers"
          label="Min players"
          maximum={LIMITS.gamePlayerCount}
          dependentName="maxPlayers"
        />
        <CountField
          control={control}
          name="maxPlayers"
          label="Max players"
          maximum={LIMITS.gamePlayerCount}
        />
        <CountField
          control={control}
          name="typicalMinutes"
          label="Typical minutes"
          maximum={LIMITS.minutes}
          stepSize={15}
        />
      </RowGroup>
      <ChoiceField
        control={control}
        name="resultMode"
        label="Result"
        optionLabels={RESULT_MODE_LABELS}
      />
      <ChoiceField
        control={control}
        name="collectionStatus"
        label="Collection status"
        optionLabels={COLLECTION_STATUS_LABELS}
      />
    </>
  );
}
