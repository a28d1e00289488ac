export interface Sharing {
  /** Opens the system share sheet with a JPEG. */
  shareJpeg(jpegBase64: string): Promise<void>;
}
