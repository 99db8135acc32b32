import type { ReactElement } from 'react';

import { CriteriaCard } from '@/components/tonight/criteria-card';
import { OwnedGameList } from '@/components/tonight/owned-game-list';
import { OWNED_GAME_ROW_HEIGHT } from '@/components/tonight/owned-game-row';
import { TonightOutcome } from '@/components/tonight/tonight-outcome';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton } from '@/components/ui/skeleton';
import { useTonight } from '@/hooks/use-tonight';

export function TonightScreen(): ReactElement {
  const { criteria, setCriteria, query } = useTonight();
  return (
    <Screen>
      <ScreenHeader title="Tonight" width="wide" />
      <OwnedGameList
        games={query.error ? undefined : query.data?.games}
        header={
          <>
            {criteria ? (
              <CriteriaCard criteria={criteria} onChange={setCriteria} />
            ) : (
              <Skeleton heights={[178]} />
            )}
            <QueryView query={query} skeletonHeights={Array(4).fill(OWNED_GAME_ROW_HEIGHT)}>
              {(result) => <TonightOutcome result={result} onChangeCriteria={setCriteria} />}
            </QueryView>
          </>
        }
      />
    </Screen>
  );
}
