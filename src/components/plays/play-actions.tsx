import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { BottomBar } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Play } from '@/schemas/play';

import { StatusChangeDialog, type StatusChange } from './status-change-dialog';

export function PlayActions({ play }: { play: Play }): ReactElement {
  const navigation = useAppNavigation();
  const [statusChange, setStatusChange] = useState<StatusChange | null>(null);
  return (
    <BottomBar className="flex-row flex-wrap">
      {play.status === 'active' ? (
        <>
          <Button
            label="Play again"
            icon={Repeat}
            className="grow-[4] px-3"
            onPress={() => navigation.push('RecordPlay', { replayPlayId: play.id })}
          />
          <Button
            label="Correct"
            variant="outline"
            className="grow px-3"
            onPress={() => navigation.push('CorrectPlay', { playId: play.id })}
          />
          <Button
            label="Void"
            variant="outline"
            className="grow px-3"
            onPress={() => setStatusChange('void')}
          />
        </>
      ) : (
        <Button
          label="Restore"
          icon={RotateCcw}
          className="grow"
          onPress={() => setStatusChange('restore')}
        />
      )}
      {statusChange && (
        <StatusChangeDialog
          playId={play.id}
          change={statusChange}
          onClose={() => setStatusChange(null)}
        />
      )}
    </BottomBar>
  );
}
