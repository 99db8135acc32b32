import type { UseFormReturn } from 'react-hook-form';

import { createRequiredContext } from '@/contexts/create-required-context';
import type { PlayFormValues } from '@/schemas/play-form';
import type { PlaySuggestions } from '@/services/plays/get-play-suggestions';

import type { EditedPlayerStore } from './edited-player';
import type { FieldScroller } from './use-field-scroller';

export interface PlayFormContextValue {
  form: UseFormReturn<PlayFormValues>;
  suggestions: PlaySuggestions;
  scroller: FieldScroller;
  editedPlayer: EditedPlayerStore;
  /** Opens the keypad for a player's score, or closes it for null. */
  editScore: (playerId: string | null) => void;
}

/** The value is stable, so each field renders only when the values that it watches change. */
export const [PlayFormContext, usePlayForm] =
  createRequiredContext<PlayFormContextValue>('PlayFormContext');
