import type { FileLocation } from './file-storage';

export interface ShareSheet {
  /** Resolves when the sheet closes, identically on completion and on cancellation. */
  shareFile(location: FileLocation, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Copies the file into a directory that the user picks. Null on iOS, whose sheet does that. */
  saveToDirectory: ((location: FileLocation) => Promise<'saved' | 'cancelled'>) | null;
}
