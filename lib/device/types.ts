import type { MediaKind } from "~/lib/api/generated";

export interface TokenStorage {
  /** Rejects when the keystore is locked, which is different from holding no token. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null | undefined>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A captured file. `id` becomes its media id on the server. */
export interface LocalFile {
  id: string;
  kind: MediaKind;
}

/** A FormData value: a Blob in a browser, a file descriptor in React Native. */
export type UploadSource = Blob | { uri: string; name: string; type: string };

/** Durable storage for captured files. Files are addressed by id, never by a stored path. */
export interface FileStore {
  /** Takes over the temporary file at `sourceUri`. */
  importFile(file: LocalFile, sourceUri: string): Promise<void>;
  /** Resolves to null when the file is not on this device. */
  getUri(file: LocalFile): Promise<string | null>;
  getUploadSource(file: LocalFile): Promise<UploadSource | null>;
  getByteCount(file: LocalFile): Promise<number | null>;
  /** Reads at most `length` bytes at `offset`, without loading the rest of the file. */
  readPart(file: LocalFile, offset: number, length: number): Promise<ArrayBuffer>;
  deleteFile(file: LocalFile): Promise<void>;
}
