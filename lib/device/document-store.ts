import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

import { UnexpectedResponseError } from "~/lib/api/errors";

import {
  detectDocumentMime,
  HEADER_BYTE_COUNT,
  type DocumentStore,
  type OpenedFile,
  type RemoteFile,
} from "./document-files";

const DIRECTORY_NAME = "documents";

function resolveCopy(userId: string, mediaId: string): File {
  return new File(Paths.document, DIRECTORY_NAME, userId, mediaId);
}

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

function openFile(file: File, close = (): void => undefined): OpenedFile {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { uri: file.uri, mime: detectDocumentMime(handle.readBytes(HEADER_BYTE_COUNT)), close };
  } finally {
    handle.close();
  }
}

/** Android writes in place, so a partial download must never have a copy's name. */
async function downloadTemporaryFile(userId: string, remote: RemoteFile): Promise<File> {
  const file = new File(Paths.cache, DIRECTORY_NAME, userId, randomUUID());
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  try {
    await File.downloadFileAsync(remote.url, file, {
      headers: remote.headers,
      signal: remote.signal,
      onProgress: ({ bytesWritten, totalBytes }) => remote.onProgress(bytesWritten / totalBytes),
    });
    if (!openFile(file).mime) throw new Error("the content is not a PDF or an image");
    return file;
  } catch (cause) {
    deleteIfPresent(file);
    throw new UnexpectedResponseError(`the download of url=${remote.url} failed`, { cause });
  }
}

export const documentStore: DocumentStore = {
  async listCopies(userId) {
    const directory = new Directory(Paths.document, DIRECTORY_NAME, userId);
    return listEntries(directory).map((entry) => entry.name);
  },
  async saveCopy(userId, mediaId, remote) {
    const file = await downloadTemporaryFile(userId, remote);
    if (remote.signal.aborted) return deleteIfPresent(file);
    const copy = resolveCopy(userId, mediaId);
    copy.parentDirectory.create({ idempotent: true, intermediates: true });
    file.moveSync(copy, { overwrite: true });
  },
  async deleteCopy(userId, mediaId) {
    deleteIfPresent(resolveCopy(userId, mediaId));
  },
  async deleteOtherUsersCopies(userId) {
    for (const root of [Paths.document, Paths.cache]) {
      for (const entry of listEntries(new Directory(root, DIRECTORY_NAME))) {
        if (entry.name !== userId) entry.delete();
      }
    }
  },
  async openCopy(userId, mediaId) {
    const copy = resolveCopy(userId, mediaId);
    return copy.exists ? openFile(copy) : null;
  },
  async openLocalFile(uri) {
    return openFile(new File(uri));
  },
  async openRemoteFile(userId, remote) {
    const file = await downloadTemporaryFile(userId, remote);
    return openFile(file, () => deleteIfPresent(file));
  },
};
