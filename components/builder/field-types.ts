import type { IconName } from "~/components/ui/icon";
import type { FieldType, FormField } from "~/lib/api/generated";
import { generateFieldKey } from "~/lib/builder/field-tree";
import { i18n } from "~/lib/i18n";
import { LANGUAGES } from "~/lib/languages";

/** A field type, or a preset: a field with its settings filled in. */
export type FieldKind = FieldType | "passFail" | "yesNo" | "crewSignOn";

/** The kinds that a repeating group can hold. */
export const ROW_KINDS: FieldKind[] = [
  "passFail",
  "yesNo",
  "text",
  "number",
  "date",
  "choice",
  "checkbox",
  "photo",
  "video",
  "gps",
  "signature",
  "recordLink",
  "file",
  "instruction",
];
export const TOP_LEVEL_KINDS: FieldKind[] = [...ROW_KINDS, "group", "crewSignOn"];

export const FIELD_ICONS: Record<FieldKind, IconName> = {
  passFail: "check-circle-outline",
  yesNo: "thumbs-up-down-outline",
  crewSignOn: "account-group-outline",
  text: "text-short",
  number: "numeric",
  date: "calendar-outline",
  choice: "format-list-bulleted",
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

function getPresetOptions(kind: "passFail" | "yesNo", language = i18n.language): string[] {
  const t = i18n.getFixedT(language);
  if (kind === "yesNo") return [t("common.yes"), t("common.no")];
  return (["pass", "fail", "notApplicable"] as const).map((name) => t(`builder.presets.${name}`));
}

/** A preset is recognised in any language, because a form keeps the one it was written in. */
export function getFieldKind({ type, options, multiple }: FormField): FieldKind {
  if (type !== "choice" || multiple) return type;
  const isPreset = (kind: "passFail" | "yesNo"): boolean =>
    LANGUAGES.some(
      (language) => getPresetOptions(kind, language).join("\n") === options?.join("\n"),
    );
  return (["passFail", "yesNo"] as const).find(isPreset) ?? type;
}

export function createField(kind: FieldKind, label = ""): FormField {
  const base = { key: generateFieldKey(), label };
  switch (kind) {
    case "passFail": {
      const options = getPresetOptions(kind);
      const marks = { flaggedOptions: options.slice(1, 2), unscoredOptions: options.slice(2) };
      return { ...base, type: "choice", required: true, options, ...marks };
    }
    case "yesNo":
      return { ...base, type: "choice", required: true, options: getPresetOptions(kind) };
    case "crewSignOn": {
      const fields = [
        createField("recordLink", i18n.t("common.name")),
        createField("signature", i18n.t("fieldTypes.signature")),
      ].map((field) => ({ ...field, required: true }));
      return {
        ...base,
        type: "group",
        label: i18n.t("fieldTypes.crewSignOn"),
        required: true,
        fields,
      };
    }
    case "recordLink":
      return { ...base, type: kind, linkEntity: "employee" };
    case "group":
      return { ...base, type: kind, fields: [] };
    default:
      return { ...base, type: kind };
  }
}
