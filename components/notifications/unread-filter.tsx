import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { Chip } from "~/components/ui/chip";

interface UnreadFilterProps {
  /** Differs by the gender of the listed noun in Spanish. */
  allLabel: string;
  isUnreadOnly: boolean;
  hasUnread: boolean;
  isMarking?: boolean;
  onChange: (isUnreadOnly: boolean) => void;
  onMarkAllRead: () => void;
}

export function UnreadFilter({
  allLabel,
  isUnreadOnly,
  hasUnread,
  isMarking,
  onChange,
  onMarkAllRead,
}: UnreadFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-my-1.5 flex-row flex-wrap items-center gap-x-2">
      <Chip label={allLabel} isSelected={!isUnreadOnly} onPress={() => onChange(false)} />
      <Chip
        label={t("notifications.unreadOnly")}
        isSelected={isUnreadOnly}
        onPress={() => onChange(true)}
      />
      {hasUnread && (
        <Button
          variant="link"
          size="compact"
          label={t("notifications.markAllRead")}
          isLoading={isMarking}
          onPress={onMarkAllRead}
          className="ml-auto"
        />
      )}
    </View>
  );
}
