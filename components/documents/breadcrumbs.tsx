import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";

import { listAncestors } from "./folders";

interface BreadcrumbsProps {
  folder: string;
  onSelect: (path: string) => void;
}

export function Breadcrumbs({ folder, onSelect }: BreadcrumbsProps): ReactElement {
  const { t } = useTranslation();
  const folders = [{ path: "", name: t("documents.allDocuments") }, ...listAncestors(folder)];
  return (
    <View
      role="navigation"
      aria-label={t("documents.breadcrumbs")}
      className="-my-2 flex-row flex-wrap items-center"
    >
      {folders.slice(0, -1).map(({ path, name }) => (
        <Fragment key={path}>
          <Button variant="link" size="compact" label={name} onPress={() => onSelect(path)} />
          <Icon name="chevron-right" size={18} color="muted" />
        </Fragment>
      ))}
      <Text variant="captionStrong" color="muted" className="shrink px-1">
        {folders.at(-1)?.name}
      </Text>
    </View>
  );
}
