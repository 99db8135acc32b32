import { v5 as createUuidV5 } from 'uuid';

import { idSchema } from '@/schemas/fields';

/** Changing the namespace or a key would make files that were imported before arrive again. */
const NAMESPACE = '5f0c7a1e-93b4-4d62-8c1f-b0a7d3e9426c';

type IdScope = 'bgg-game' | 'game' | 'player' | 'guest' | 'play' | 'create' | 'void';

/** Returns the same UUID for the same `scope` and `key` on every device. */
export function deriveId(scope: IdScope, key: string | number): string {
  return createUuidV5(`${scope}:${key}`, NAMESPACE);
}

/** Returns `text` in lower case if it is a UUID, and otherwise null. */
export function parseUuid(text: string): string | null {
  const id = text.toLowerCase();
  return idSchema.safeParse(id).success ? id : null;
}

/** Like `deriveId`, but a repeated `key` yields a further id, so equal records stay distinct. */
export function createIdSequence(scope: IdScope): (key: string) => string {
  const occurrenceCounts = new Map<string, number>();
  return (key) => {
    const occurrenceCount = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrenceCount);
    return deriveId(scope, `${occurrenceCount}:${key}`);
  };
}
