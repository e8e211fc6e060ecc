import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { SiteField } from "~/components/sites/sites-field";
import { BoundField } from "~/components/ui/bound-field";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { SelectField } from "~/components/ui/select-field";
import { showToast } from "~/components/ui/toast";
import { SwitchField } from "~/components/ui/toggles";
import type { EquipmentOutput } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import {
  choiceSchema,
  lineSchema,
  optionalLineSchema,
  optionalNumberSchema,
} from "~/lib/input-schemas";
import { useCreateEquipment, useInspectionForms, useUpdateEquipment } from "~/services/equipment";
import { useSiteSelection } from "~/services/sites";

const MAX_INTERVAL_DAYS = 3650;
const CODE_INPUT_PROPS = { autoCapitalize: "characters", autoCorrect: false } as const;

const convertEmptyToNull = (text: string): string | null => text || null;
const schema = z.object({
  name: lineSchema,
  serial: optionalLineSchema,
  tagId: optionalLineSchema.transform(convertEmptyToNull),
  siteId: choiceSchema,
  inspectionFormId: z.string().transform(convertEmptyToNull),
  inspectionIntervalDays: optionalNumberSchema.refine(
    (days) => days === null || (Number.isInteger(days) && days >= 1 && days <= MAX_INTERVAL_DAYS),
    "invalid_interval",
  ),
  active: z.boolean(),
});

/** Adds an item, or edits, moves and retires `item`. */
export function EquipmentSheet({
  item,
  onClose,
}: {
  item?: EquipmentOutput;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { selectedSite } = useSiteSelection();
  const inspectionForms = useInspectionForms();
  const createEquipment = useCreateEquipment();
  const updateEquipment = useUpdateEquipment();
  const form = useSubmitForm({
    schema,
    defaultValues: {
      name: item?.name ?? "",
      serial: item?.serial ?? "",
      tagId: item?.tagId ?? "",
      siteId: item?.siteId ?? selectedSite?.id ?? "",
      inspectionFormId: item?.inspectionFormId ?? "",
      inspectionIntervalDays: String(item?.inspectionIntervalDays ?? ""),
      active: item?.active ?? true,
    },
    async onSubmit(body) {
      if (item) await updateEquipment.mutateAsync({ path: { id: item.id }, body });
      else await createEquipment.mutateAsync({ body });
      showToast(t("equipment.saved"));
      onClose();
    },
  });
  const { control } = form;
  const formOptions = [
    { value: "", label: t("equipment.noForm") },
    ...inspectionForms.map(({ id, title }) => ({ value: id, label: title })),
  ];

  return (
    <FormSheet
      form={form}
      title={t(item ? "equipment.edit" : "equipment.add")}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t("common.name")} isRequired />
      <FormTextField
        control={control}
        name="serial"
        label={t("equipment.serial")}
        helpText={t("equipment.serialHint")}
        {...CODE_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="tagId"
        label={t("equipment.tag")}
        helpText={t("equipment.tagHint")}
        {...CODE_INPUT_PROPS}
      />
      <BoundField
        control={control}
        name="siteId"
        render={(field) => <SiteField isRequired {...field} />}
      />
      <BoundField
        control={control}
        name="inspectionFormId"
        render={(field) => (
          <SelectField
            label={t("equipment.inspectionForm")}
            helpText={t("equipment.inspectionFormHint")}
            options={formOptions}
            {...field}
          />
        )}
      />
      <FormTextField
        control={control}
        name="inspectionIntervalDays"
        label={t("equipment.interval")}
        suffix={t("equipment.intervalUnit")}
        inputMode="numeric"
      />
      {item && (
        <BoundField
          control={control}
          name="active"
          render={(field) => (
            <SwitchField
              label={t("equipment.statuses.retired")}
              helpText={t("equipment.retiredHint")}
              value={!field.value}
              onChange={(isRetired) => field.onChange(!isRetired)}
            />
          )}
        />
      )}
    </FormSheet>
  );
}
