/** A download that is not a PDF or an image, such as a captive portal's page, is discarded. */
export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface OpenedFile {
  uri: string;
  /** Null for content that is neither a PDF nor an image. */
  mime: DocumentMime | null;
  /** Frees whatever opening the file allocated. */
  close: () => void;
}

/** Offline copies of documents, partitioned by user, and files opened for viewing. */
export interface DocumentStore {
  listCopies(userId: string): Promise<string[]>;
  saveCopy(userId: string, mediaId: string, remote: RemoteFile): Promise<void>;
  deleteCopy(userId: string, mediaId: string): Promise<void>;
  /** With a null `userId`, deletes every user's copies. */
  deleteOtherUsersCopies(userId: string | null): Promise<void>;
  openCopy(userId: string, mediaId: string): Promise<OpenedFile | null>;
  openLocalFile(uri: string): Promise<OpenedFile>;
  /** Downloads to a temporary file, which lasts until it is closed. */
  openRemoteFile(userId: string, remote: RemoteFile): Promise<OpenedFile>;
}

export const HEADER_BYTE_COUNT = 8;

const FILE_SIGNATURES = [
  ["%PDF-", "application/pdf"],
  ["\xff\xd8\xff", "image/jpeg"],
  ["\x89PNG\r\n\x1a\n", "image/png"],
] as const;

type DocumentMime = (typeof FILE_SIGNATURES)[number][1];

export function detectDocumentMime(header: Uint8Array): DocumentMime | null {
  const text = String.fromCharCode(...header);
  return FILE_SIGNATURES.find(([signature]) => text.startsWith(signature))?.[1] ?? null;
}
