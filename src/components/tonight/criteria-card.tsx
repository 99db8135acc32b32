import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { StepperButtons } from '@/components/ui/stepper-buttons';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { LIMITS } from '@/schemas/limits';
import type { TonightCriteria } from '@/schemas/tonight';

import { CriterionRow } from './criterion-row';
import { MinutesStepper } from './minutes-stepper';

interface CriteriaCardProps {
  criteria: TonightCriteria;
  onChange: (criteria: TonightCriteria) => void;
}

export function CriteriaCard({ criteria, onChange }: CriteriaCardProps): ReactElement {
  const { isWide } = useLayout();
  const { playerCount, availableMinutes } = criteria;
  const cellClasses = isWide ? 'flex-1 justify-center' : undefined;
  return (
    <Card className={isWide ? 'flex-row gap-4 py-3' : 'gap-3 py-3'}>
      <View className={cellClasses}>
        <CriterionRow
          label="Players"
          unit="at the table"
          stepper={
            <StepperButtons
              decrementLabel="Fewer players"
              incrementLabel="More players"
              canDecrement={playerCount > 1}
              canIncrement={playerCount < LIMITS.gamePlayerCount}
              onStep={(direction) =>
                onChange({ ...criteria, playerCount: playerCount + direction })
              }
            />
          }
        >
          <Text variant="display">{playerCount}</Text>
        </CriterionRow>
      </View>
      <View className={isWide ? 'w-px bg-border' : 'h-px bg-border'} />
      <View className={cellClasses}>
        <MinutesStepper
          minutes={availableMinutes}
          onChange={(minutes) => onChange({ ...criteria, availableMinutes: minutes })}
        />
      </View>
    </Card>
  );
}
