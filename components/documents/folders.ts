import type { DocumentOutput } from "~/lib/api/generated";

export const FOLDER_SEPARATOR = "/";

export interface Folder {
  path: string;
  name: string;
}

/** The folders from the top level down to `path`; none for the root. */
export function listAncestors(path: string): Folder[] {
  const names = path.split(FOLDER_SEPARATOR).filter(Boolean);
  return names.map((name, index) => ({
    name,
    path: names.slice(0, index + 1).join(FOLDER_SEPARATOR),
  }));
}

/** The folders directly inside `parentPath`, by name, each with its documents at any depth. */
export function listSubfolders<Item extends Pick<DocumentOutput, "folder">>(
  documents: Item[],
  parentPath: string,
): (Folder & { documents: Item[] })[] {
  const depth = listAncestors(parentPath).length;
  const subfolders = new Map<string, Folder & { documents: Item[] }>();
  for (const document of documents) {
    const ancestors = listAncestors(document.folder);
    const child = ancestors[depth];
    if (!child || (ancestors[depth - 1]?.path ?? "") !== parentPath) continue;
    const subfolder = subfolders.get(child.path) ?? { ...child, documents: [] };
    subfolder.documents.push(document);
    subfolders.set(child.path, subfolder);
  }
  return [...subfolders.values()].sort((left, right) => left.name.localeCompare(right.name));
}

export function formatFolderPath(path: string): string {
  return path.split(FOLDER_SEPARATOR).join(" › ");
}
