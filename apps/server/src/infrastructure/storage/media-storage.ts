import type { Readable } from 'node:stream';
import type { DataStore } from '@tus/server';

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredObject {
  key: string;
  modifiedAt: Date;
}

/** Objects are keyed by their `media_files.id`. */
export interface MediaStorage {
  /** The tus store. An upload with id X ends as the object with key X. */
  uploadStore: DataStore;
  /** The object appears only when it is complete and durable. */
  writeObject(key: string, content: Readable): Promise<void>;
  /** Makes an object that `uploadStore` wrote survive a power failure. */
  syncObject(key: string): Promise<void>;
  /** Rejects when the object is missing. */
  readObject(key: string, range?: ByteRange): Promise<Readable>;
  /** Null when the object is missing. */
  getObjectSize(key: string): Promise<number | null>;
  /** Calls `use` with the path of a read-only local file that holds the object. */
  withLocalFile<Result>(key: string, use: (filePath: string) => Promise<Result>): Promise<Result>;
  /** Also removes an incomplete upload. Succeeds when nothing is stored under `key`. */
  deleteObject(key: string): Promise<void>;
  /** Includes the sidecars of uploads, whose keys are an object key plus an extension. */
  listObjects(): AsyncIterable<StoredObject>;
  /** Rejects when the directory or bucket cannot be used. */
  requireAccess(): Promise<void>;
}
