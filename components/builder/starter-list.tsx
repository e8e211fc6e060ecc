import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { Icon, type IconName } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import { Notice } from "~/components/ui/notice";
import { RecordList } from "~/components/ui/record-list";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import type { FormField, StarterForm } from "~/lib/api/generated";
import { describeError } from "~/lib/format/errors";
import { joinDetails } from "~/lib/format/text";
import { countQuestions, isQuestion } from "~/lib/forms/pages";
import { useCreateForm, useStarterFormsQuery } from "~/services/form-builder";

import { FIELD_ICONS, getFieldKind } from "./field-types";
import { PreviewSheet } from "./form-preview";

const STARTER_ICONS: Record<StarterForm["id"], IconName> = {
  hazardAssessment: "alert-outline",
  toolboxTalk: "account-group-outline",
  incidentReport: "medical-bag",
  forkliftCheck: "forklift",
  vehicleInspection: "truck-outline",
  scaffoldInspection: "ladder",
  hotWorkPermit: "fire",
  insuranceDeclaration: "shield-check-outline",
};

/** The pages and the questions that are always asked. */
function FieldOutline({ fields }: { fields: FormField[] }): ReactElement {
  const outlined = fields.filter(
    (field) => field.type === "page" || (isQuestion(field) && !field.visibleWhen),
  );
  return (
    <View className="gap-2">
      {outlined.map((field, index) =>
        field.type === "page" ? (
          <Text key={field.key} variant="label" className={index > 0 ? "pt-2" : ""}>
            {field.label}
          </Text>
        ) : (
          <View key={field.key} className="flex-row items-center gap-2.5">
            <Icon name={FIELD_ICONS[getFieldKind(field)]} size={20} />
            <Text variant="caption" className="flex-1">
              {field.label}
            </Text>
          </View>
        ),
      )}
    </View>
  );
}

function StarterSheet({
  starter,
  onCopied,
  onClose,
}: {
  starter: StarterForm;
  onCopied: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const createForm = useCreateForm();
  const [isPreviewing, setIsPreviewing] = useState(false);

  function copyStarter(): void {
    createForm.mutate(
      { body: starter },
      {
        onSuccess({ id }) {
          onCopied();
          router.push(`/builder/${id}`);
        },
      },
    );
  }

  const footer = (
    <>
      <Button
        variant="outline"
        label={t("builder.preview")}
        onPress={() => setIsPreviewing(true)}
      />
      <Button
        label={t("builder.useStarter")}
        isLoading={createForm.isPending}
        onPress={copyStarter}
        className="flex-1"
      />
    </>
  );
  return (
    <Sheet
      title={starter.title}
      description={t(`builder.starters.${starter.id}`)}
      error={createForm.error ? describeError(createForm.error) : undefined}
      footer={footer}
      onClose={onClose}
    >
      <Notice tone="primary" message={t("builder.starterHint")} />
      <FieldOutline fields={starter.fields} />
      {isPreviewing && (
        <PreviewSheet fields={starter.fields} onClose={() => setIsPreviewing(false)} />
      )}
    </Sheet>
  );
}

export function StarterList({ onCopied }: { onCopied: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = useStarterFormsQuery();
  const [openStarter, setOpenStarter] = useState<StarterForm | null>(null);
  return (
    <>
      <RecordList
        query={{ ...query, data: query.data?.items }}
        describeRow={({ id, title, fields }) => ({
          title,
          subtitle: joinDetails(
            t("forms.questionCount", { count: countQuestions(fields) }),
            t(`builder.starters.${id}`),
          ),
          leading: <IconTile icon={STARTER_ICONS[id]} />,
        })}
        onPressItem={setOpenStarter}
        empty={{
          icon: "form-select",
          title: t("forms.emptyTitle"),
          message: t("builder.emptyMessage"),
        }}
      />
      {openStarter && (
        <StarterSheet
          starter={openStarter}
          onCopied={onCopied}
          onClose={() => setOpenStarter(null)}
        />
      )}
    </>
  );
}
