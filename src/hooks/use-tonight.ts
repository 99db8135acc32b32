import type { UseQueryResult } from '@tanstack/react-query';

import {
  TONIGHT_CRITERIA_SETTING,
  type TonightCriteria,
  type TonightResult,
} from '@/schemas/tonight';
import { findTonightGames } from '@/services/statistics/owned-games';

import { useLedgerQuery } from './use-ledger-query';
import { useSetting } from './use-setting';

interface TonightState {
  /** Undefined until the remembered criteria are loaded. */
  criteria: TonightCriteria | undefined;
  setCriteria: (criteria: TonightCriteria) => void;
  query: UseQueryResult<TonightResult>;
}

export function useTonight(): TonightState {
  const { value: criteria, isLoaded, setValue } = useSetting(TONIGHT_CRITERIA_SETTING);
  const query = useLedgerQuery(
    ['tonight', criteria],
    (context) => findTonightGames(context, criteria),
    { isEnabled: isLoaded, keepsPreviousData: true },
  );
  return { criteria: isLoaded ? criteria : undefined, setCriteria: setValue, query };
}
