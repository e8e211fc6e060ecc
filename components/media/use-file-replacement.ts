import type { MediaKind } from "~/lib/api/generated";
import { useImportFile } from "~/services/media";

import type { MediaInputProps } from "./media-props";

/** Returns a function that stores the temporary file at `uri` and makes it the input's value. */
export function useFileReplacement(
  kind: MediaKind,
  { onAddFile, onChange }: MediaInputProps,
): (uri: string) => Promise<void> {
  const importFile = useImportFile();
  return async (uri) => {
    const file = await importFile(kind, uri);
    onAddFile(file);
    onChange(file.id);
  };
}
