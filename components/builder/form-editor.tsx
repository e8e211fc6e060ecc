import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { FormSchedules } from "~/components/schedules/form-schedules";
import { Screen } from "~/components/shell/screen";
import { Button } from "~/components/ui/button";
import { IconButton } from "~/components/ui/icon-button";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { Text } from "~/components/ui/text";
import { showErrorToast, showToast } from "~/components/ui/toast";
import { parseFailure } from "~/lib/api/errors";
import type { AutosaveState } from "~/lib/builder/autosave";
import { joinDetails } from "~/lib/format/text";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { i18n } from "~/lib/i18n";
import { usePublishForm } from "~/services/form-builder";

import { BUILDER_TABS, useBuilder, useBuilderView, useFormDraft } from "./builder-session";
import { FieldsTab } from "./fields-tab";
import { RetiredNotice } from "./form-actions";
import { PreviewSheet } from "./form-preview";
import { SaveNotice } from "./save-notice";
import { SettingsTab } from "./settings-tab";
import { VersionsTab } from "./versions-tab";

const THREE_PANE_MIN_WIDTH = 1280;

function describeDraftState(state: AutosaveState): string {
  const { stored, status } = state;
  return joinDetails(
    i18n.t(`builder.states.${stored.status}`, { version: stored.version }),
    isPublishable(state) && i18n.t(`builder.saveStates.${status}`),
  );
}

function isPublishable({ stored, status }: AutosaveState): boolean {
  return status !== "saved" || stored.hasUnpublishedChanges;
}

function PublishButton({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  const publishForm = usePublishForm();
  const [isPublishing, setIsPublishing] = useState(false);
  const { id, version } = useFormDraft((state) => state.stored);
  const hasChanges = useFormDraft(isPublishable);

  async function publishDraft(): Promise<void> {
    const { autosave } = builder;
    if (!(await autosave.flushChanges())) return showErrorToast(autosave.store.getState().error);
    const { draftRevision } = autosave.store.getState().stored;
    try {
      const published = await publishForm.mutateAsync({ path: { id }, query: { draftRevision } });
      autosave.setPublication(published);
      builder.view.setState({ problems: {} });
      showToast(t("builder.published", { version: published.version }));
    } catch (error) {
      const { code, fields } = parseFailure(error);
      if (code === "form_incomplete") builder.showProblems(fields);
      if (code === "stale_draft") autosave.reportFailure(error);
      else if ("settings.fields" in fields) showToast(t("errors.no_questions"), "danger");
      else showErrorToast(error);
    }
  }

  return (
    <Button
      label={hasChanges ? t("builder.publish", { version: version + 1 }) : t("builder.upToDate")}
      size={isCompact ? "compact" : "regular"}
      disabled={!hasChanges}
      isLoading={isPublishing}
      onPress={() => {
        setIsPublishing(true);
        void publishDraft().finally(() => setIsPublishing(false));
      }}
      // A steady width keeps the tabs beside it from moving under the pointer.
      className={isCompact ? "min-w-[200px]" : "flex-1"}
    />
  );
}

export function FormEditor(): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  const isWide = useIsWide();
  const hasPreviewPane = useWindowDimensions().width >= THREE_PANE_MIN_WIDTH;
  const [isPreviewing, setIsPreviewing] = useState(false);
  const tab = useBuilderView((view) => view.tab);
  const resetCount = useBuilderView((view) => view.resetCount);
  const formId = useFormDraft((state) => state.stored.id);
  const status = useFormDraft((state) => state.stored.status);
  const hasChanges = useFormDraft(isPublishable);
  const hasFields = useFormDraft((state) => state.definition.fields.length > 0);
  const title = useFormDraft((state) => state.definition.title);
  const draftState = useFormDraft(describeDraftState);

  const addField = { label: t("builder.addField"), onPress: () => builder.chooseFieldKind() };
  const tabs = (
    <SegmentedControl
      options={BUILDER_TABS.map((value) => ({ value, label: t(`builder.tabs.${value}`) }))}
      value={tab}
      onChange={(value) => builder.view.setState({ tab: value })}
    />
  );
  const actions = (
    <>
      {hasPreviewPane && tabs}
      {!hasPreviewPane && (
        <IconButton
          icon="eye-outline"
          label={t("builder.preview")}
          onPress={() => setIsPreviewing(true)}
        />
      )}
      {isWide && <PublishButton isCompact />}
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={draftState}
      actions={actions}
      layout={tab === "fields" || tab === "schedule" ? "list" : "reading"}
      primaryAction={!isWide && tab === "fields" && hasFields ? addField : undefined}
      footer={!isWide && hasChanges && <PublishButton isCompact={false} />}
    >
      {!hasPreviewPane && tabs}
      {!isWide && (
        <Text variant="small" color="muted" className="text-center">
          {draftState}
        </Text>
      )}
      <SaveNotice />
      <RetiredNotice />
      <Fragment key={resetCount}>
        {tab === "fields" && <FieldsTab hasPreviewPane={hasPreviewPane} />}
        {tab === "settings" && <SettingsTab />}
        {tab === "schedule" && <FormSchedules formId={formId} formStatus={status} />}
        {tab === "versions" && <VersionsTab />}
      </Fragment>
      {isPreviewing && (
        <PreviewSheet fields={builder.definition.fields} onClose={() => setIsPreviewing(false)} />
      )}
    </Screen>
  );
}
