/** `temporary` holds picked and exported files and is emptied at launch. The others are durable. */
export const STORAGE_DIRECTORIES = [
  'photos',
  'backups',
  'checkpoints',
  'feedback',
  'state',
  'quarantine',
  'temporary',
] as const;
export type StorageDirectory = (typeof STORAGE_DIRECTORIES)[number];

/** Absolute paths are never stored, because the iOS container path changes across updates. */
export interface FileLocation {
  directory: StorageDirectory;
  name: string;
}

export interface FileEntry {
  name: string;
  byteCount: number;
}

/** The app's private files. Writes are not atomic: write to `temporary`, verify, then move. */
export interface FileStorage {
  listFiles(directory: StorageDirectory): Promise<FileEntry[]>;
  /** Returns null if the file does not exist. */
  getByteCount(location: FileLocation): Promise<number | null>;
  /** Returns up to `byteCount` bytes from `offset`. The read is synchronous on a phone. */
  readBytes(location: FileLocation, offset: number, byteCount: number): Promise<Uint8Array>;
  readBase64(location: FileLocation): Promise<string>;
  /** Creates or replaces the file. Rejects if fewer bytes reach it than were given. */
  writeBytes(location: FileLocation, bytes: Uint8Array): Promise<void>;
  /** Extends an existing file. Rejects if fewer bytes reach it than were given. */
  appendBytes(location: FileLocation, bytes: Uint8Array): Promise<void>;
  /** Creates or replaces the file with the decoded bytes. Rejects on a short write. */
  writeBase64(location: FileLocation, base64: string): Promise<void>;
  /** Rejects if `destination` exists. */
  moveFile(source: FileLocation, destination: FileLocation): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(location: FileLocation): Promise<void>;
  /** Returns a URI that an image component can display. */
  getUri(location: FileLocation): string;
}
