import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordPicker } from "~/components/record-links/record-picker";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { Notice } from "~/components/ui/notice";
import { PickerField } from "~/components/ui/picker-field";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { showToast } from "~/components/ui/toast";
import type { TagAssignmentInput, UnmatchedTag } from "~/lib/api/generated";
import { describeError } from "~/lib/format/errors";
import { getRecordName, isEquipment, type LinkableRecord } from "~/lib/record-links/catalogue";
import { useAssignTag } from "~/services/device-events";

const ENTITIES = ["equipment", "employee"] as const;

export function AssignTagSheet({
  group,
  onClose,
}: {
  group: UnmatchedTag;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const assignTag = useAssignTag();
  const [entity, setEntity] = useState<TagAssignmentInput["entity"]>("equipment");
  const [record, setRecord] = useState<LinkableRecord | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const label = t("integrations.assignTo");
  const replacedTag = record && isEquipment(record) && record.tagId;

  function submitAssignment(): void {
    setWasSubmitted(true);
    if (!record) return;
    const onSuccess = (): void => {
      showToast(t("integrations.assigned", { name: getRecordName(record) }));
      onClose();
    };
    assignTag.mutate({ body: { tag: group.tag, entity, recordId: record.id } }, { onSuccess });
  }

  return (
    <ConfirmSheet
      title={t("integrations.assignTitle", { tag: group.tag })}
      description={t("integrations.assignMessage", { count: group.eventCount })}
      confirmLabel={t("integrations.assign")}
      isLoading={assignTag.isPending}
      error={assignTag.error ? describeError(assignTag.error) : undefined}
      onConfirm={submitAssignment}
      onClose={onClose}
    >
      <SegmentedControl
        options={ENTITIES.map((value) => ({ value, label: t(`integrations.entities.${value}`) }))}
        value={entity}
        onChange={(value) => {
          setEntity(value);
          setRecord(null);
        }}
      />
      <PickerField
        label={label}
        helpText={entity === "employee" ? t("integrations.replacesBadge") : undefined}
        icon="magnify"
        placeholder={t(`recordLinks.choose.${entity}`)}
        valueText={record ? getRecordName(record) : undefined}
        error={wasSubmitted && !record ? t(`recordLinks.choose.${entity}`) : undefined}
        renderSheet={(close) => (
          <RecordPicker
            title={label}
            entity={entity}
            selectedId={record?.id ?? null}
            onSelect={setRecord}
            onClose={close}
          />
        )}
      />
      {replacedTag ? (
        <Notice tone="warning" message={t("integrations.replacesTag", { tag: replacedTag })} />
      ) : null}
    </ConfirmSheet>
  );
}
