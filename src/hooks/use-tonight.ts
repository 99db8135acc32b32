import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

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
  /** Stable, so that a change of one criterion does not render the other's stepper. */
  changeCriteria: (changes: Partial<TonightCriteria>) => void;
  query: UseQueryResult<TonightResult>;
}

export function useTonight(): TonightState {
  const { value: criteria, isLoaded, updateValue } = useSetting(TONIGHT_CRITERIA_SETTING);
  const changeCriteria = useCallback(
    (changes: Partial<TonightCriteria>) => updateValue((value) => ({ ...value, ...changes })),
    [updateValue],
  );
  const query = useLedgerQuery(
    ['tonight', criteria],
    (context) => findTonightGames(context, criteria),
    { isEnabled: isLoaded, keepsPreviousData: true },
  );
  return { criteria: isLoaded ? criteria : undefined, changeCriteria, query };
}
