import { useTranslation } from "react-i18next";
import { z } from "zod";

import { showToast } from "~/components/ui/toast";
import type { Certification, TrainingDetails } from "~/lib/api/generated";
import { useSubmitForm, type SubmitForm } from "~/lib/hooks/use-submit-form";
import { dateSchema, lineSchema } from "~/lib/input-schemas";
import { useOrganisationDate } from "~/providers/organisation-date";
import {
  useCreateTrainingClass,
  useCreateTrainingRecord,
  useUpdateTrainingRecord,
  type Holder,
} from "~/services/training";
import { useSendWithFiles } from "~/services/uploads";

import { certificateSchema } from "./certificate-field";

const recordSchema = z.object({
  attendees: z.array(z.object({ id: z.string(), name: z.string() })),
  courseName: lineSchema,
  completedOn: dateSchema,
  expiresOn: z.string().nullable(),
  certificate: certificateSchema,
});
const classSchema = recordSchema.extend({
  attendees: recordSchema.shape.attendees.min(1, "attendee_required"),
});
const renewalSchema = recordSchema.extend({ expiresOn: dateSchema });

export interface TrainingFormOptions {
  /** Without a holder, the form records a class. */
  holder?: Holder;
  /** The record to correct. */
  record?: Certification;
  /** The record to renew. If it expires, so must the new one: a blank date means never. */
  renewedRecord?: Certification;
  /** The missing course to add. */
  courseName?: string;
  onClose: () => void;
}

export function useTrainingForm({
  holder,
  record,
  renewedRecord,
  courseName = (record ?? renewedRecord)?.courseName ?? "",
  onClose,
}: TrainingFormOptions): SubmitForm<z.input<typeof recordSchema>, z.output<typeof recordSchema>> {
  const { t } = useTranslation();
  const today = useOrganisationDate();
  const sendWithFiles = useSendWithFiles();
  const createRecord = useCreateTrainingRecord();
  const createClass = useCreateTrainingClass();
  const updateRecord = useUpdateTrainingRecord();
  const holderSchema = renewedRecord?.expiresOn ? renewalSchema : recordSchema;
  const mediaId = record?.certificateMediaId;

  function sendRecord(details: TrainingDetails, employeeIds: string[]): Promise<unknown> {
    if (record) return updateRecord.mutateAsync({ path: { id: record.id }, body: details });
    if (holder) return createRecord.mutateAsync({ body: { ...details, ...holder } });
    return createClass.mutateAsync({ body: { ...details, employeeIds } });
  }

  return useSubmitForm({
    schema: holder ? holderSchema : classSchema,
    defaultValues: {
      attendees: [],
      courseName,
      completedOn: record?.completedOn ?? today,
      expiresOn: record?.expiresOn ?? null,
      certificate: mediaId ? { id: mediaId, name: courseName, isLocal: false } : null,
    },
    async onSubmit({ attendees, certificate, ...details }) {
      const files = certificate?.isLocal ? [{ id: certificate.id, kind: "document" as const }] : [];
      const employeeIds = attendees.map(({ id }) => id);
      await sendWithFiles(files, () =>
        sendRecord({ ...details, certificateMediaId: certificate?.id ?? null }, employeeIds),
      );
      const values = { course: details.courseName, count: attendees.length };
      showToast(t(holder ? "training.saved" : "training.classSaved", values));
      onClose();
    },
  });
}
