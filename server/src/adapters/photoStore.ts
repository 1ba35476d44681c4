import type { Readable } from 'node:stream';

export interface StoredFile {
  name: string;
  modifiedAt: Date;
}

export interface PhotoStore {
  /** Resolves once the whole file is on durable storage. A partial file is never visible. */
  writeFile(name: string, content: Buffer): Promise<void>;
  /** Resolves to null when no file has this name. */
  readFile(name: string): Promise<Readable | null>;
  /** Succeeds when no file has this name. */
  deleteFile(name: string): Promise<void>;
  listFiles(): AsyncIterable<StoredFile>;
}
