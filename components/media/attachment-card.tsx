import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconName } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";

import { RemoveButton } from "./remove-button";

export interface AttachmentProps {
  id: string;
  /** The label of the field that holds the file. */
  title: string;
  onRemove?: () => void;
}

interface AttachmentCardProps extends Omit<AttachmentProps, "id"> {
  icon: IconName;
  name: string;
  hint: string;
  renderViewer: (close: () => void) => ReactElement;
}

/** A stored video or file, which opens full screen. */
export function AttachmentCard({
  title,
  icon,
  name,
  hint,
  renderViewer,
  onRemove,
}: AttachmentCardProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="flex-row items-center overflow-hidden rounded-xl border border-border bg-surface">
      <View className="flex-1">
        <ListRow
          title={name}
          subtitle={hint}
          leading={<IconTile icon={icon} />}
          // An empty view replaces the chevron, which would crowd the remove button.
          trailing={onRemove && <View />}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {onRemove && (
        <RemoveButton
          label={t("media.removeLabel", { label: title })}
          question={t("media.removeTitle")}
          onRemove={onRemove}
        />
      )}
      {isOpen && renderViewer(() => setIsOpen(false))}
    </View>
  );
}
