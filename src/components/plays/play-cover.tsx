import type { ReactElement } from 'react';

import { GameCover } from '@/components/ui/game-cover';
import type { ListedPlay } from '@/schemas/play';

interface PlayCoverProps {
  play: Pick<ListedPlay, 'snapshot' | 'gamePhotoPath' | 'status'>;
  size: number;
}

export function PlayCover({ play, size }: PlayCoverProps): ReactElement {
  const { gameId, gameNameAtPlay } = play.snapshot;
  return (
    <GameCover
      game={{ id: gameId, name: gameNameAtPlay, photoPath: play.gamePhotoPath }}
      size={size}
      isMuted={play.status === 'voided'}
    />
  );
}
