import { useEffect } from 'react';

import type { FileLocation } from '@/platform/file-storage';
import { previewImport, type ImportPreview } from '@/services/import/import-file';

import { useAppNavigation } from './use-app-navigation';
import { useFileQuery, type FileQuery } from './use-file-query';

/** Reads the file once. Leaving the screen stops the read, and a backup opens its own preview. */
export function useImportPreview(location: FileLocation): FileQuery<ImportPreview | 'backup'> {
  const navigation = useAppNavigation();
  const { query, progress } = useFileQuery('importPreview', location, previewImport);

  const isBackup = query.data === 'backup';
  useEffect(() => {
    if (isBackup) navigation.replace('RestorePreview', { location });
  }, [isBackup, navigation, location]);

  return { query, progress };
}
