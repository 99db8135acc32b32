import { encodePhoto } from '@/platform/expo/encode-photo';
import type { FileLocation } from '@/platform/file-storage';
import type { FilePicker, PhotoPicker } from '@/platform/pickers';

import type { BrowserFileStorage } from './browser-file-storage';

function openFileInput(acceptedTypes: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createBrowserFilePicker(files: BrowserFileStorage): FilePicker {
  return {
    async pickFile() {
      const file = await openFileInput('');
      if (!file) return null;
      const location: FileLocation = { directory: 'temporary', name: crypto.randomUUID() };
      await files.writeBlob(location, file);
      return { location, displayName: file.name };
    },
  };
}

export function createBrowserPhotoPicker(
  files: BrowserFileStorage,
  isCameraDenied: boolean,
): PhotoPicker {
  return {
    async pickPhoto(source) {
      if (source === 'camera' && isCameraDenied) return { status: 'denied' };
      const file = await openFileInput('image/*');
      if (!file) return { status: 'cancelled' };
      const response = await fetch(await encodePhoto(URL.createObjectURL(file)));
      const photo: FileLocation = { directory: 'temporary', name: `${crypto.randomUUID()}.jpg` };
      await files.writeBlob(photo, await response.blob());
      return { status: 'picked', photo };
    },
    getPendingPhoto: async () => null,
  };
}
