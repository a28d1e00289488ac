/** The part of expo-file-system that the adapters use, in memory. A directory's contents are null. */
export const contentsByUri = new Map<string, Uint8Array | null>();

export const Paths = { cache: 'file:///cache', document: 'file:///document' };

class Entry {
  readonly uri: string;
  readonly parentUri: string;
  readonly name: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (part instanceof Entry ? part.uri : part)).join('/');
    this.parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    this.name = this.uri.slice(this.parentUri.length + 1);
  }

  get exists(): boolean {
    return contentsByUri.has(this.uri) || Object.values(Paths).includes(this.uri);
  }
}

export class File extends Entry {
  get size(): number {
    return contentsByUri.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return contentsByUri.get(this.uri);
  }

  write(content: string | Uint8Array, options?: { encoding: 'base64' }): void {
    if (!new Entry(this.parentUri).exists) throw new Error(`${this.parentUri} does not exist`);
    const bytes = typeof content === 'string' ? Buffer.from(content, options?.encoding) : content;
    contentsByUri.set(this.uri, new Uint8Array(bytes));
  }

  delete(): void {
    if (!contentsByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  create(options?: { idempotent: boolean }): void {
    if (this.exists && !options?.idempotent) throw new Error(`${this.uri} already exists`);
    contentsByUri.set(this.uri, null);
  }

  list(): File[] {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return Array.from(contentsByUri.keys(), (uri) => new File(uri)).filter(
      ({ parentUri }) => parentUri === this.uri,
    );
  }
}
