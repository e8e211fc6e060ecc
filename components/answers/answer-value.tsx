import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoStrip } from "~/components/media/photo-strip";
import { Badge } from "~/components/ui/badge";
import { Text } from "~/components/ui/text";
import type { RowField } from "~/lib/api/generated";
import { formatDateAnswer } from "~/lib/format/dates";
import { formatNumber } from "~/lib/format/numbers";
import { isBlank } from "~/lib/forms/conditions";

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

/** Shows a valid or blank answer, read-only. */
export function AnswerValue({ field, value }: { field: RowField; value: unknown }): ReactElement {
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
    default:
      return <ValueText text={String(value)} />;
  }
}
