export interface Identifiers {
  /** Returns a random version 4 UUID. */
  createUuid(): string;
  /** Returns the SHA-256 digest of `text` as 64 lowercase hexadecimal digits. */
  hashText(text: string): Promise<string>;
}
