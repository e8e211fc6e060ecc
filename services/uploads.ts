import type { LocalFile } from "~/lib/device/types";
import { createTransport } from "~/lib/sync/transport";
import { useCurrentUser } from "~/providers/account";
import { useDeviceServices } from "~/providers/device";

/**
 * For actions that need a connection anyway: uploads files from `useImportFile`, runs `sendRecord`,
 * and deletes the local copies once it has succeeded.
 */
export function useSendWithFiles(): <Result>(
  files: LocalFile[],
  sendRecord: () => Promise<Result>,
) => Promise<Result> {
  const { fileStore, session } = useDeviceServices();
  const userId = useCurrentUser().id;
  return async (files, sendRecord) => {
    const transport = createTransport(fileStore, () => session.getToken(userId));
    for (const file of files) await transport.sendFile(file);
    const result = await sendRecord();
    await Promise.allSettled(files.map((file) => fileStore.deleteFile(file)));
    return result;
  };
}
