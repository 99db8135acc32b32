import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { COLLECTION_STATUS_LABELS } from '@/lib/labels';
import type { Game } from '@/schemas/game';

/** Most games are owned, so lists mark only the exceptions. */
export function GameStatusBadge({ game }: { game: Game }): ReactElement | null {
  if (game.collectionStatus === 'owned') return null;
  return (
    <Badge
      label={COLLECTION_STATUS_LABELS[game.collectionStatus]}
      tone={game.collectionStatus === 'wishlist' ? 'primary' : 'neutral'}
    />
  );
}
