import { useSyncExternalStore } from 'react';

/** The player whose score the keypad edits, or null while the keypad is closed. */
export interface EditedPlayerStore {
  getId: () => string | null;
  setId: (playerId: string | null) => void;
  subscribe: (onChange: () => void) => () => void;
}

/** As state of the form, each move to the next player would render every field and key. */
export function createEditedPlayerStore(initialId: string | null): EditedPlayerStore {
  const listeners = new Set<() => void>();
  let editedId = initialId;
  return {
    getId: () => editedId,
    setId(playerId) {
      editedId = playerId;
      for (const listener of listeners) listener();
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

/** Renders the caller only when the result of `predicate` changes. */
export function useEditedPlayerMatch(
  store: EditedPlayerStore,
  predicate: (playerId: string | null) => boolean,
): boolean {
  return useSyncExternalStore(store.subscribe, () => predicate(store.getId()));
}
