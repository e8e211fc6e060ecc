import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { showToast } from "~/components/ui/toast";
import type { EquipmentOutput } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { optionalTextSchema } from "~/lib/input-schemas";
import { useSetServiceStatus } from "~/services/equipment";

const schema = z.object({ reason: optionalTextSchema.min(1, "service_reason_required") });

/** Takes `item` out of service, or returns it. */
export function ServiceSheet({
  item,
  onClose,
}: {
  item: EquipmentOutput;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const setServiceStatus = useSetServiceStatus();
  // Fixed on opening: a live update of `item` must not reverse what the button does.
  const [outOfService] = useState(!item.outOfService);
  const change = outOfService ? "takeOut" : "return";
  const form = useSubmitForm({
    schema,
    defaultValues: { reason: "" },
    async onSubmit({ reason }) {
      await setServiceStatus.mutateAsync({ path: { id: item.id }, body: { outOfService, reason } });
      showToast(t(`equipment.service.${change}.done`));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(`equipment.service.${change}.action`)}
      description={t(`equipment.service.${change}.description`)}
      confirmLabel={t("equipment.service.confirm")}
      isDestructive={outOfService}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t("equipment.service.reason")}
        isRequired
        multiline
      />
    </FormSheet>
  );
}
