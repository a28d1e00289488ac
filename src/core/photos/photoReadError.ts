/** `undecodable` is a file that passes the structural checks and that the decoder rejects. */
export type UnreadableCause =
  'empty' | 'fileTooLarge' | 'unsupportedFormat' | 'truncated' | 'tooManyPixels' | 'undecodable';

export class PhotoReadError extends Error {
  readonly unreadableCause: UnreadableCause;

  constructor(unreadableCause: UnreadableCause, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'PhotoReadError';
    this.unreadableCause = unreadableCause;
  }
}
