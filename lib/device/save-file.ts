import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { SHARED_DIRECTORY_NAME } from "./temporary-files";

/** Writes `chunks` to a temporary file and opens the share sheet, which can also save it. */
export async function saveFile(
  fileName: string,
  mimeType: string,
  chunks: AsyncIterable<Uint8Array<ArrayBuffer>>,
): Promise<void> {
  // Emptied here and not after sharing, because the receiving app reads the file later.
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  // expo-file-system leaves square brackets in the file's URI, which Android then cannot parse.
  const file = new File(directory, fileName.replaceAll("[", "(").replaceAll("]", ")"));
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
