import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { Notice } from "~/components/ui/notice";
import { Text } from "~/components/ui/text";
import { showErrorToast } from "~/components/ui/toast";
import type { DocumentOutput } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { useAcknowledgeDocument, type DocumentStatus } from "~/services/documents";

interface AcknowledgementBarProps {
  document: DocumentOutput;
  status: DocumentStatus;
  /** Only a version that has been on screen can be acknowledged. */
  isDisplayed: boolean;
}

export function AcknowledgementBar({
  document,
  status,
  isDisplayed,
}: AcknowledgementBarProps): ReactElement {
  const { t } = useTranslation();
  const acknowledge = useMutation({
    mutationFn: useAcknowledgeDocument(),
    onError: showErrorToast,
  });
  const { version, acknowledgedAt, effectiveOn } = document;

  if (status === "waiting") {
    return (
      <View className="flex-1 gap-2 lg:flex-row lg:items-center lg:justify-end lg:gap-4">
        <Text variant="caption" color="muted" className="text-center">
          {t("documents.acknowledgeHint", { version })}
        </Text>
        <Button
          icon="check"
          label={t("documents.acknowledge")}
          disabled={!isDisplayed}
          isLoading={acknowledge.isPending}
          onPress={() => acknowledge.mutate(document)}
          className="lg:w-[340px]"
        />
      </View>
    );
  }
  const notices = {
    acknowledged: {
      tone: "success",
      message: t("documents.acknowledgedAt", {
        version,
        date: acknowledgedAt && formatDate(acknowledgedAt),
      }),
    },
    queued: {
      tone: "primary",
      icon: "cloud-upload-outline",
      message: t("documents.acknowledgementQueued"),
    },
    scheduled: {
      tone: "primary",
      icon: "calendar-clock-outline",
      message: t("documents.scheduledNotice", { date: formatDate(effectiveOn) }),
    },
    archived: { tone: "neutral", icon: "archive-outline", message: t("documents.archivedNotice") },
  } as const;
  return (
    <View className="flex-1">
      <Notice {...notices[status]} />
    </View>
  );
}
