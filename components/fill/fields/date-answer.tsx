import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { DateField } from "~/components/ui/date-field";
import { TextField } from "~/components/ui/text-field";
import { formatTimeInput, joinDateTime } from "~/lib/forms/times";

import type { InputProps } from "./input-props";

export function DateAnswer({ field, frame, value, onChange }: InputProps<string>): ReactElement {
  const { t } = useTranslation();
  const { label, dateMode = "date" } = field;
  if (dateMode === "date") return <DateField {...frame} value={value} onChange={onChange} />;

  const timeProps = { keyboardType: "number-pad", placeholder: t("fill.timePlaceholder") } as const;
  const [date = "", time = ""] = value?.split("T") ?? [];
  return (
    <View>
      {dateMode === "time" ? (
        <TextField
          {...frame}
          {...timeProps}
          value={value ?? ""}
          onChangeText={(text) => onChange(formatTimeInput(text))}
        />
      ) : (
        <View className="gap-3">
          <DateField
            {...frame}
            error={date ? undefined : frame.error}
            value={date || null}
            onChange={(newDate) => onChange(joinDateTime(newDate, time))}
          />
          <TextField
            {...timeProps}
            label={t("fill.time")}
            aria-label={t("fill.timeOf", { label })}
            isRequired={frame.isRequired}
            error={date ? frame.error : undefined}
            value={time}
            onChangeText={(text) => onChange(joinDateTime(date, formatTimeInput(text)))}
          />
        </View>
      )}
      <Button
        variant="link"
        size="compact"
        icon="clock-outline"
        label={t("fill.useNow")}
        aria-label={t("fill.useNowFor", { label })}
        onPress={() =>
          onChange(format(new Date(), dateMode === "time" ? "HH:mm" : "yyyy-MM-dd'T'HH:mm"))
        }
        className="-mb-3 self-start"
      />
    </View>
  );
}
