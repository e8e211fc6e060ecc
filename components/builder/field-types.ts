import { randomUUID } from "expo-crypto";

import type { IconName } from "~/components/ui/icon";
import type { FieldType, FormField } from "~/lib/api/generated";

export const BUILDER_FIELD_TYPES = [
  "text",
  "number",
  "date",
  "choice",
  "checkbox",
  "photo",
] as const;

export const FIELD_ICONS: Record<FieldType, IconName> = {
  text: "text-short",
  number: "numeric",
  date: "calendar-outline",
  choice: "check-circle-outline",
  checkbox: "checkbox-marked-outline",
  photo: "camera-outline",
  video: "video-outline",
  gps: "crosshairs-gps",
  signature: "draw",
  recordLink: "link-variant",
  file: "paperclip",
  group: "table-row-plus-after",
  page: "format-page-break",
  instruction: "information-outline",
};

export function createField(type: FieldType): FormField {
  return { key: `f${randomUUID().replaceAll("-", "").slice(0, 12)}`, type, label: "" };
}
