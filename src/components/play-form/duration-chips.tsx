import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { usePlatform } from '@/contexts/platform-context';
import { useElapsedTime } from '@/hooks/use-elapsed-time';
import { STOPPED_TIMER } from '@/lib/plays/timer';

import { pauseFormTimer, setField, startFormTimer } from './form-actions';
import { usePlayForm } from './form-context';

function TimerChips(): ReactElement {
  const { form } = usePlayForm();
  const { getCurrentTime } = usePlatform();
  const timer = useWatch({ control: form.control, name: 'timer' });
  const elapsedTime = useElapsedTime(timer);
  const startTimer = (): void => startFormTimer(form, getCurrentTime());

  if (timer.runningSinceMs !== null) {
    return (
      <Chip
        isSelected
        icon={Pause}
        label={`Pause · ${elapsedTime}`}
        onPress={() => pauseFormTimer(form, getCurrentTime())}
      />
    );
  }
  if (timer.accumulatedMs === 0)
    return <Chip icon={Play} label="Start timer" onPress={startTimer} />;
  return (
    <>
      <Chip icon={Play} label={`Resume · ${elapsedTime}`} onPress={startTimer} />
      <Chip
        icon={RotateCcw}
        label="Reset timer"
        onPress={() => setField(form, 'timer', STOPPED_TIMER)}
      />
    </>
  );
}

/** The one-tap ways to fill in the duration. */
export function DurationChips({ hasTimer }: { hasTimer: boolean }): ReactElement {
  const { form } = usePlayForm();
  const typicalMinutes = useWatch({
    control: form.control,
    compute: ({ game, durationText, timer }) =>
      game && durationText === '' && timer.runningSinceMs === null ? game.typicalMinutes : null,
  });
  return (
    <ChipGroup>
      {hasTimer && <TimerChips />}
      {typicalMinutes !== null && (
        <Chip
          icon={Clock}
          label={`Typical: ${typicalMinutes} min`}
          onPress={() => setField(form, 'durationText', String(typicalMinutes))}
        />
      )}
    </ChipGroup>
  );
}
