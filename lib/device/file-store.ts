import { Directory, File, Paths } from "expo-file-system";

import type { MediaKind } from "~/lib/api/generated";

import type { FileStore, LocalFile } from "./types";

// The iOS video player selects its decoder by extension. The server reads types from content.
const EXTENSIONS: Record<MediaKind, string> = {
  photo: "jpg",
  signature: "png",
  video: "mp4",
  document: "bin",
};

// The system may clear the cache directory, and iOS moves the document directory on update.
function getMediaDirectory(): Directory {
  return new Directory(Paths.document, "media");
}

function resolveFile({ id, kind }: LocalFile): File {
  return new File(getMediaDirectory(), `${id}.${EXTENSIONS[kind]}`);
}

export const fileStore: FileStore = {
  async importFile(file, sourceUri) {
    getMediaDirectory().create({ idempotent: true });
    await new File(sourceUri).move(resolveFile(file));
  },
  async getUri(file) {
    const stored = resolveFile(file);
    return stored.exists ? stored.uri : null;
  },
  async getUploadSource(file) {
    const { exists, uri, name } = resolveFile(file);
    return exists ? { uri, name, type: "application/octet-stream" } : null;
  },
  async getByteCount(file) {
    const stored = resolveFile(file);
    return stored.exists ? stored.size : null;
  },
  async readPart(file, offset, length) {
    // `File.slice` would read the whole file.
    const handle = resolveFile(file).open();
    try {
      handle.offset = offset;
      return handle.readBytes(length).slice().buffer;
    } finally {
      handle.close();
    }
  },
  async deleteFile(file) {
    const stored = resolveFile(file);
    if (stored.exists) stored.delete();
  },
};
