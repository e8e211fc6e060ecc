import { useEffect, useRef } from "react";

import type { LocalFile } from "~/lib/device/types";
import { useDeviceServices } from "~/providers/device";
import { useImportFile } from "~/services/media";
import { useSendWithFiles } from "~/services/uploads";

/** Returns a function that uploads the picked file at `uri`, then sends the record that uses it. */
export function useSendWithUpload(): <Result>(
  uri: string,
  sendRecord: (mediaId: string) => Promise<Result>,
) => Promise<Result> {
  const { fileStore } = useDeviceServices();
  const importFile = useImportFile();
  const sendWithFiles = useSendWithFiles();
  // Importing moves the picked file, so a retry has to reuse the imported one.
  const importedFiles = useRef(new Map<string, LocalFile>());

  useEffect(() => {
    const files = importedFiles.current;
    return () =>
      void Promise.allSettled([...files.values()].map((file) => fileStore.deleteFile(file)));
  }, [fileStore]);

  return async (uri, sendRecord) => {
    const file = importedFiles.current.get(uri) ?? (await importFile("document", uri));
    importedFiles.current.set(uri, file);
    return sendWithFiles([file], () => sendRecord(file.id));
  };
}
