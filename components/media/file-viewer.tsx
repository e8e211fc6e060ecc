import type { ReactElement } from "react";

interface FileViewerModalProps {
  mediaId: string;
  title: string;
  onClose: () => void;
}

/** Shows a PDF or an image of kind `document` full screen, from this device or the server. */
export function FileViewerModal(_props: FileViewerModalProps): ReactElement | null {
  return null; // SCAFFOLD
}
