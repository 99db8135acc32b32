import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { useTonight } from '@/hooks/use-tonight';

import { CriteriaCard } from './criteria-card';
import { OwnedGameList } from './owned-game-list';
import { OWNED_GAME_ROW_HEIGHT } from './owned-game-row';
import { TonightOutcome } from './tonight-outcome';

/** The two steppers, and the games that fit them. */
export function TonightFinder(): ReactElement {
  const { criteria, changeCriteria, query } = useTonight();
  return (
    <OwnedGameList
      games={query.error ? undefined : query.data?.games}
      header={
        <>
          {criteria ? (
            <CriteriaCard criteria={criteria} onChange={changeCriteria} />
          ) : (
            <Skeleton heights={[178]} />
          )}
          <QueryView query={query} skeletonHeights={Array(4).fill(OWNED_GAME_ROW_HEIGHT)}>
            {(result) => <TonightOutcome result={result} onChangeCriteria={changeCriteria} />}
          </QueryView>
        </>
      }
    />
  );
}
