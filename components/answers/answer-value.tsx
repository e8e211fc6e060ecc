import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FileAttachment } from "~/components/media/file-input";
import { PhotoStrip } from "~/components/media/photo-strip";
import { SignatureImage } from "~/components/media/signature-input";
import { VideoAttachment } from "~/components/media/video-input";
import { RecordLinkValue } from "~/components/record-links/record-link-value";
import { Badge } from "~/components/ui/badge";
import { Text } from "~/components/ui/text";
import type { RowField } from "~/lib/api/generated";
import { formatDateAnswer } from "~/lib/format/dates";
import { describeFix, formatCoordinates } from "~/lib/format/gps";
import { formatNumber } from "~/lib/format/numbers";
import { isBlank } from "~/lib/forms/conditions";
import type { GpsFix } from "~/lib/forms/value-rules";

import { getOptionAppearance } from "./option-tone";

function ValueText({ text }: { text: string }): ReactElement {
  return (
    <Text variant="value" selectable>
      {text}
    </Text>
  );
}

function ChoiceValue({ field, options }: { field: RowField; options: string[] }): ReactElement {
  if (!field.flaggedOptions?.length) return <ValueText text={options.join(", ")} />;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {options.map((option) => (
        <Badge key={option} label={option} {...getOptionAppearance(field, option)} />
      ))}
    </View>
  );
}

function GpsValue({ fix }: { fix: GpsFix }): ReactElement {
  return (
    <View>
      <ValueText text={formatCoordinates(fix)} />
      <Text variant="caption" color="muted">
        {describeFix(fix)}
      </Text>
    </View>
  );
}

interface AnswerValueProps {
  field: RowField;
  value: unknown;
  /** `group.index.key` inside a repeating group; otherwise the field's key. */
  path?: string;
}

/** Shows a valid or blank answer, read-only. `AnswerList` shows the rows of a group. */
export function AnswerValue({ field, value, path = field.key }: AnswerValueProps): ReactElement {
  const { t } = useTranslation();
  if (isBlank(value)) return <Text color="muted">{t("answers.notAnswered")}</Text>;
  switch (field.type) {
    case "number":
      return <ValueText text={`${formatNumber(value as number)} ${field.unit ?? ""}`.trim()} />;
    case "date":
      return <ValueText text={formatDateAnswer(value as string, field.dateMode)} />;
    case "checkbox":
      return <ValueText text={t(value ? "common.yes" : "common.no")} />;
    case "choice":
      return <ChoiceValue field={field} options={[value as string | string[]].flat()} />;
    case "photo":
      return <PhotoStrip ids={value as string[]} />;
    case "video":
      return <VideoAttachment id={value as string} title={field.label} />;
    case "file":
      return <FileAttachment id={value as string} title={field.label} />;
    case "signature":
      return <SignatureImage id={value as string} />;
    case "gps":
      return <GpsValue fix={value as GpsFix} />;
    case "recordLink":
      return <RecordLinkValue field={field} path={path} recordId={value as string} />;
    default:
      return <ValueText text={String(value)} />;
  }
}
