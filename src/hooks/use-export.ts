import type { UseQueryResult } from '@tanstack/react-query';

import { usePlatform } from '@/contexts/platform-context';
import { exportPlays, type ExportFormat } from '@/services/export/export-plays';
import { getExportOverview, type ExportOverview } from '@/services/export/get-export-overview';

import type { MutationCallbacks } from './use-ledger-mutation';
import { useLedgerQuery } from './use-ledger-query';
import { useOperation, type OperationMutation } from './use-operation';

export function useExportOverview(): UseQueryResult<ExportOverview | null> {
  return useLedgerQuery(['exportOverview'], getExportOverview);
}

/** The file stays until the next launch, because the receiving app may read it after the sheet closes. */
export function useShareExport(
  callbacks: MutationCallbacks<ExportFormat, void>,
): OperationMutation<ExportFormat> {
  const platform = usePlatform();
  return useOperation(async (context, format: ExportFormat, onProgress) => {
    const request = { format, uses24HourClock: platform.uses24HourClock() };
    const { location, mimeType } = await exportPlays(context, request, { onProgress });
    onProgress({ label: 'Ready to share', fraction: 1 });
    await platform.shareSheet.shareFile(location, mimeType);
  }, callbacks);
}
