import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Pdf from "react-native-pdf";

import { Badge } from "~/components/ui/badge";
import { useThemeColors } from "~/lib/theme/colors";

import type { FileContentProps } from "./file-viewer-props";

const MAX_SCALE = 5;

export function PdfContent({ uri, title, onLoad, onError }: FileContentProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [position, setPosition] = useState({ page: 1, total: 1 });
  return (
    <View aria-label={title} className="flex-1">
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={0}
        maxScale={MAX_SCALE}
        onLoadComplete={onLoad}
        onError={onError}
        onPageChanged={(page, total) => setPosition({ page, total })}
        style={{ flex: 1, backgroundColor: colors.control }}
      />
      {position.total > 1 && (
        <View pointerEvents="none" className="absolute right-3 top-3">
          <Badge tone="primary" label={t("fileViewer.page", position)} />
        </View>
      )}
    </View>
  );
}
