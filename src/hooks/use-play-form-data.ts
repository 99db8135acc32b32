import type { UseQueryResult } from '@tanstack/react-query';

import type { PlayFormValues } from '@/schemas/play-form';
import { getPlaySuggestions, type PlaySuggestions } from '@/services/plays/get-play-suggestions';
import {
  getPlayDraft,
  prepareCorrection,
  prepareNewPlay,
  type NewPlaySource,
  type ResumedDraft,
} from '@/services/plays/prepare-play-form';

import { useInitialData } from './use-ledger-query';

interface PlayFormData {
  values: PlayFormValues;
  suggestions: PlaySuggestions;
}

export function useNewPlayData(
  source: NewPlaySource,
): UseQueryResult<PlayFormData & { draft: ResumedDraft | null }> {
  return useInitialData(['newPlay', source], async (context) => ({
    values: await prepareNewPlay(context, source),
    suggestions: await getPlaySuggestions(context),
    draft: await getPlayDraft(context),
  }));
}

export function useCorrectionData(playId: string): UseQueryResult<PlayFormData> {
  return useInitialData(['correction', playId], async (context) => ({
    values: await prepareCorrection(context, playId),
    suggestions: await getPlaySuggestions(context),
  }));
}
