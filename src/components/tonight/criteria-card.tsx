import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { useLayout } from '@/hooks/use-layout';
import type { TonightCriteria } from '@/schemas/tonight';

import { MinutesStepper } from './minutes-stepper';
import { PlayerCountStepper } from './player-count-stepper';

interface CriteriaCardProps {
  criteria: TonightCriteria;
  onChange: (changes: Partial<TonightCriteria>) => void;
}

export function CriteriaCard({ criteria, onChange }: CriteriaCardProps): ReactElement {
  const { isWide } = useLayout();
  const { playerCount, availableMinutes } = criteria;
  const cellClasses = isWide ? 'flex-1 justify-center' : undefined;
  return (
    <Card className={isWide ? 'flex-row gap-4 py-3' : 'gap-3 py-3'}>
      <View className={cellClasses}>
        <PlayerCountStepper playerCount={playerCount} onChange={onChange} />
      </View>
      <View className={isWide ? 'w-px bg-border' : 'h-px bg-border'} />
      <View className={cellClasses}>
        <MinutesStepper minutes={availableMinutes} onChange={onChange} />
      </View>
    </Card>
  );
}
