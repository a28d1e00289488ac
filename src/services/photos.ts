import type { PhotoPixels, PhotoSize } from '@/core/photos/photoSize';

/** The picker's temporary, byte-for-byte copy of a photo. */
export interface PickedPhoto {
  readonly uri: string;
  readonly sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  deleteFile(): void;
}

export interface PhotoPicker {
  /** Opens the system picker. Resolves with null if the user cancels, and rejects if the photo cannot be fetched. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Returns, once, a photo that was picked while Android had destroyed the app's activity. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
}

/** An upright bitmap outside the JavaScript heap. */
export interface DecodedImage extends PhotoSize {
  /** Returns a JPEG without any metadata of the source. `quality` is in [0, 1]. */
  encodeJpeg(size: PhotoSize, quality: number): Promise<Uint8Array>;
  readPixels(size: PhotoSize): Promise<PhotoPixels>;
  releaseBitmap(): void;
}

export interface PhotoDecoder {
  /** `storedSize` is the size in the file's header, before any EXIF orientation. */
  decodePhoto(uri: string, storedSize: PhotoSize): Promise<DecodedImage>;
}

/** The app's own image files. Persist only a `fileName`: the directory's path changes when iOS updates the app. */
export interface PhotoFiles {
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if the file is missing. */
  readFile(fileName: string): Promise<Uint8Array>;
  /** Returns null if the file is missing. */
  findFileUri(fileName: string): Promise<string | null>;
  /** Does nothing if the file is missing. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}
