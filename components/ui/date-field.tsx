import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import DateTimePicker, { useDefaultStyles } from "react-native-ui-datepicker";

import { formatDate } from "~/lib/format/dates";
import { useThemeColors } from "~/lib/theme/colors";

import { Button } from "./button";
import type { FieldProps } from "./field-frame";
import { Icon } from "./icon";
import { PickerField } from "./picker-field";
import { Sheet } from "./sheet";

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function CalendarSheet({
  label,
  value,
  onChange,
  onClose,
}: DateFieldProps & { onClose: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const colors = useThemeColors();
  const defaultStyles = useDefaultStyles();
  const text = { fontFamily: "Inter-Medium", fontSize: 16, color: colors.foreground };
  const selection = { backgroundColor: colors.primary, borderRadius: 12 };

  function selectDate(date: Date | null): void {
    onChange(date && format(date, "yyyy-MM-dd"));
    onClose();
  }

  const footer = (
    <>
      {value !== null && (
        <Button
          variant="outline"
          label={t("common.clear")}
          onPress={() => selectDate(null)}
          className="flex-1"
        />
      )}
      <Button label={t("dates.today")} onPress={() => selectDate(new Date())} className="flex-1" />
    </>
  );
  return (
    <Sheet title={label} onClose={onClose} footer={footer}>
      <DateTimePicker
        mode="single"
        locale={i18n.language}
        firstDayOfWeek={1}
        date={value ?? undefined}
        onChange={({ date }) => selectDate(new Date(date as Date))}
        components={{
          IconPrev: <Icon name="chevron-left" size={32} />,
          IconNext: <Icon name="chevron-right" size={32} />,
        }}
        styles={{
          ...defaultStyles,
          day_label: text,
          month_label: text,
          year_label: text,
          month_selector_label: text,
          year_selector_label: text,
          weekday_label: { ...text, fontSize: 12, color: colors.muted },
          today: { ...selection, backgroundColor: colors["primary-tint"] },
          selected: selection,
          selected_label: { color: colors["on-fill"] },
        }}
      />
    </Sheet>
  );
}

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PickerField
      {...field}
      icon="calendar-outline"
      placeholder={t("common.chooseDate")}
      valueText={value ? formatDate(value) : undefined}
      renderSheet={(close) => (
        <CalendarSheet label={field.label} value={value} onChange={onChange} onClose={close} />
      )}
    />
  );
}
