/** Why a record of the file is not imported. */
export type OmissionKind =
  'unusableRecord' | 'expansionOmitted' | 'playerOmitted' | 'playCountOmitted';

/** How a record differs from the file. */
export type AdjustmentKind =
  | 'playUnscored'
  | 'playVoided'
  | 'playDetailsInNotes'
  | 'playWithGuests'
  | 'gameMatched'
  | 'gameCopiesMerged'
  | 'gameModeSet'
  | 'expansionArchived'
  | 'playerMatched'
  | 'playerRenamed'
  | 'numberLimited'
  | 'textTruncated';

/** Which value of a game the file did not give. */
export type AssumptionKind = 'modeAssumed' | 'playerRangeAssumed' | 'minutesAssumed';

export type FindingKind = OmissionKind | AdjustmentKind | AssumptionKind;

/** One line of the preview. `subject` and `detail` are shown to the user. */
export interface Finding {
  kind: FindingKind;
  subject: string;
  /** The zoned timestamp, if the subject is a play. */
  playedAt?: string;
  detail?: string;
}

/** Records a finding about the record that is being converted. */
export type ReportFinding = (kind: FindingKind, detail?: string) => void;

/** Returns a reporter that appends to `findings`, at most once for each kind. */
export function createReporter(
  findings: Finding[],
  record: Pick<Finding, 'subject' | 'playedAt'>,
): ReportFinding {
  const reportedKinds = new Set<FindingKind>();
  return (kind, detail) => {
    if (!reportedKinds.has(kind)) findings.push({ kind, ...record, detail });
    reportedKinds.add(kind);
  };
}

export function describeUnusableRecord(subject: string, cause: string): Finding {
  return { kind: 'unusableRecord', subject, detail: cause };
}
