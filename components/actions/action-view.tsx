import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PhotoStrip } from "~/components/media/photo-strip";
import { Card, RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { formatDate, formatDateTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import type { StoredAction } from "~/services/actions";

import { ActionStateBadge, getActionState, PriorityBadge } from "./badges";

function SourceSection({ action }: { action: StoredAction }): ReactElement | null {
  const { t } = useTranslation();
  const { formTitle, answerLabel, equipmentName } = action;
  if (!formTitle && !answerLabel && !equipmentName) return null;
  return (
    <Section title={t("actions.source")}>
      <RowGroup>
        {formTitle || answerLabel ? (
          <ListRow
            title={answerLabel ?? formTitle ?? ""}
            subtitle={(answerLabel && formTitle) ?? undefined}
            leading={
              answerLabel ? (
                <IconTile icon="flag-outline" tone="danger" />
              ) : (
                <IconTile icon="clipboard-text-outline" />
              )
            }
            onPress={
              formTitle ? () => router.push(`/submissions/${action.submissionId}`) : undefined
            }
          />
        ) : null}
        {equipmentName ? (
          <ListRow
            title={joinDetails(action.equipmentSerial, equipmentName)}
            leading={<IconTile icon="forklift" />}
            onPress={() => router.push(`/equipment/${action.equipmentId}`)}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}

interface ActionViewProps {
  action: StoredAction;
  hasUnsentClosure: boolean;
}

export function ActionView({ action, hasUnsentClosure }: ActionViewProps): ReactElement {
  const { t } = useTranslation();
  const { photoIds = [], closingPhotoIds = [] } = action;
  return (
    <>
      <Card>
        <ActionStateBadge state={getActionState(action, hasUnsentClosure)} />
        <Text variant="heading" selectable>
          {action.description}
        </Text>
        {photoIds.length > 0 && <PhotoStrip ids={photoIds} />}
        <Text variant="caption" color="muted">
          {joinDetails(
            action.creatorName && t("actions.raisedBy", { name: action.creatorName }),
            formatDateTime(action.createdAt),
          )}
        </Text>
      </Card>
      {action.closedAt && (
        <Section title={t("actions.closingNote")}>
          <Card>
            <Text selectable>{action.closingNote}</Text>
            {closingPhotoIds.length > 0 && <PhotoStrip ids={closingPhotoIds} />}
            <Text variant="caption" color="muted">
              {joinDetails(
                t("actions.closedBy", { name: action.closerName }),
                formatDateTime(action.closedAt),
              )}
            </Text>
          </Card>
        </Section>
      )}
      <RowGroup>
        <DetailRow label={t("actions.assignee")}>{action.assigneeName}</DetailRow>
        <DetailRow label={t("actions.dueOn")}>{formatDate(action.dueOn)}</DetailRow>
        <DetailRow label={t("actions.priority")}>
          <PriorityBadge priority={action.priority} />
        </DetailRow>
        <DetailRow label={t("sites.site")}>{action.siteName}</DetailRow>
      </RowGroup>
      <SourceSection action={action} />
    </>
  );
}
