import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "~/components/ui/empty-state";

import type { FileContentProps } from "./file-viewer-props";

const FRAME_STYLE = { flex: 1, width: "100%", border: 0 };
const VIEWER_PARAMETERS = "#navpanes=0&view=FitH";

export function PdfContent({ uri, title, onLoad }: FileContentProps): ReactElement {
  const { t } = useTranslation();
  if (navigator.pdfViewerEnabled) {
    return (
      <iframe src={uri + VIEWER_PARAMETERS} title={title} onLoad={onLoad} style={FRAME_STYLE} />
    );
  }

  function openExternally(): void {
    window.open(uri, "_blank");
    onLoad();
  }

  return (
    <EmptyState
      icon="file-pdf-box"
      title={t("fileViewer.externalTitle")}
      message={t("fileViewer.externalMessage")}
      action={{ label: t("fileViewer.openPdf"), icon: "open-in-new", onPress: openExternally }}
    />
  );
}
