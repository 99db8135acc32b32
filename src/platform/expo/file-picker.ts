import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FileLocation } from '../file-storage';
import type { FilePicker } from '../pickers';
import { getFile } from './file-paths';

export const filePicker: FilePicker = {
  async pickFile() {
    // Android providers mislabel JSON and CSV, so a MIME filter would make them unselectable.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const location: FileLocation = { directory: 'temporary', name: randomUUID() };
    await new File(asset.uri).move(getFile(location));
    return { location, displayName: asset.name };
  },
};
