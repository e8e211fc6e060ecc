import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { UnavailableState } from "~/components/ui/query-state";
import { useDocumentTitle } from "~/lib/theme/web-document";

export default function NotFoundRoute(): ReactElement {
  useDocumentTitle(useTranslation().t("states.notFoundTitle"));
  return (
    <View role="main" className="flex-1 bg-background">
      <UnavailableState reason="notFound" />
    </View>
  );
}
