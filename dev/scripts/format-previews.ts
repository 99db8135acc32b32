import { formatCount, joinDetails } from '@/lib/format-values';
import {
  describeFindings,
  formatFindingDetail,
  IMPORT_FORMAT_LABELS,
  type FindingGroup,
} from '@/lib/import/describe-findings';
import type { ImportPreview } from '@/services/import/import-file';
import type { RestorePreview } from '@/services/restore/preview-restore';

function formatGroup({ title, findings }: FindingGroup): string[] {
  const now = new Date();
  const findingLines = findings.map(
    (finding) => `    ${joinDetails(finding.subject, formatFindingDetail(finding, now))}`,
  );
  return [`  ${title}`, ...findingLines];
}

export function formatImportPreview({ source, counts, findings }: ImportPreview): string {
  return [
    IMPORT_FORMAT_LABELS[source.format],
    ...Object.entries(counts).map(
      ([name, { added, existing }]) => `  ${name}: ${added} new, ${existing} already here`,
    ),
    ...describeFindings(findings).flatMap(({ title, groups }) => [
      title,
      ...groups.flatMap(formatGroup),
    ]),
  ].join('\n');
}

export function formatRestorePreview({ backup, addedCounts, conflicts }: RestorePreview): string {
  return [
    `Boxlid backup of ${backup.header.createdAt}, checksum valid`,
    ...Object.entries(addedCounts).map(([name, count]) => `  ${name}: ${count} new`),
    formatCount(conflicts.length, 'conflict'),
  ].join('\n');
}
