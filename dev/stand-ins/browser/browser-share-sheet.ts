import type { FileStorage } from '@/platform/file-storage';
import type { ShareSheet } from '@/platform/share-sheet';

function startDownload(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

export function createBrowserShareSheet(files: FileStorage): ShareSheet {
  return {
    shareFile: async (location) => startDownload(files.getUri(location), location.name),
    shareText: async (text) => startDownload(URL.createObjectURL(new Blob([text])), 'shared.txt'),
    async saveToDirectory(location) {
      startDownload(files.getUri(location), location.name);
      return 'saved';
    },
  };
}
