import type { CollectionStatus, ResultMode } from '@/schemas/game';
import type { CoopOutcome, RevisionKind } from '@/schemas/play';

export const RESULT_MODE_LABELS: Record<ResultMode, string> = {
  highest: 'Highest score wins',
  lowest: 'Lowest score wins',
  coop: 'Cooperative',
  none: 'No score',
};

export const COLLECTION_STATUS_LABELS: Record<CollectionStatus, string> = {
  owned: 'Owned',
  wishlist: 'Wishlist',
  borrowed: 'Borrowed',
  previously_owned: 'Previously owned',
  archived: 'Archived',
};

export const COOP_OUTCOME_LABELS: Record<CoopOutcome, string> = {
  won: 'Team won',
  lost: 'Team lost',
};

export const REVISION_KIND_LABELS: Record<RevisionKind, string> = {
  create: 'Recorded',
  correct: 'Corrected',
  void: 'Voided',
  restore: 'Restored',
};

export interface Option<Value> {
  value: Value;
  label: string;
}

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
