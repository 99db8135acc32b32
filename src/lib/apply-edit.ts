import { getTimestampAfter } from './timestamps';

/**
 * Returns `record` with `changes`. Merges keep the record with the later `updatedAt`, so it
 * advances only if a value differs, and also when the clock has been set back.
 */
export function applyEdit<Edited extends { updatedAt: string }>(
  record: Edited,
  changes: Partial<Edited>,
  now: Date,
): Edited {
  const fieldNames = Object.keys(changes) as (keyof Edited)[];
  if (fieldNames.every((fieldName) => changes[fieldName] === record[fieldName])) return record;
  return { ...record, ...changes, updatedAt: getTimestampAfter(record.updatedAt, now) };
}
