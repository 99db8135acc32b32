import type { FileLocation } from './file-storage';

export type PhotoSource = 'camera' | 'library';

/** `photo` is a JPEG in `temporary`, without metadata and within `LIMITS.photoEdgePixels`. */
export type PhotoPickResult =
  { status: 'picked'; photo: FileLocation } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns, once, the photo of a pick during which Android destroyed the activity. */
  getPendingPhoto(): Promise<FileLocation | null>;
}

export interface PickedFile {
  /** A private copy in `temporary`. */
  location: FileLocation;
  displayName: string;
}

export interface FilePicker {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface DateTimePickerProps {
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
