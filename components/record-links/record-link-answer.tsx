import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SCAN_ACTION_KEY, ScanSheet } from "~/components/equipment/scan-sheet";
import type { InputProps } from "~/components/fill/fields/input-props";
import { Button } from "~/components/ui/button";
import { Notice } from "~/components/ui/notice";
import { PickerField } from "~/components/ui/picker-field";

import { RecordPicker } from "./record-picker";
import { useCurrentLinks } from "./use-links";
import { describeWarning, getWarningTone } from "./warnings";

export function RecordLinkAnswer({
  field,
  path,
  frame,
  value,
  onChange,
}: InputProps<string>): ReactElement {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const [link] = useCurrentLinks(value ? [{ path, field, value }] : []);
  const entity = field.linkEntity ?? "employee";
  return (
    <View className="gap-2">
      <PickerField
        {...frame}
        icon="magnify"
        placeholder={t(`recordLinks.choose.${entity}`)}
        valueText={value ? (link?.name ?? t("recordLinks.unlisted")) : undefined}
        renderSheet={(close) => (
          <RecordPicker
            title={frame.label}
            entity={entity}
            requiredCourses={field.requiredCourses}
            selectedId={value}
            onSelect={(record) => onChange(record?.id ?? null)}
            onClose={close}
          />
        )}
      />
      {link?.warnings.map((warning) => (
        <Notice
          key={`${warning.code} ${warning.courseName}`}
          tone={getWarningTone(warning)}
          title={describeWarning(warning)}
          message={t("recordLinks.warningHint")}
        />
      ))}
      {entity === "equipment" && !value && (
        <Button
          variant="outline"
          size="compact"
          icon="qrcode-scan"
          label={t(SCAN_ACTION_KEY)}
          onPress={() => setIsScanning(true)}
        />
      )}
      {isScanning && (
        <ScanSheet
          refusesRetired
          onFind={(item) => onChange(item.id)}
          onClose={() => setIsScanning(false)}
        />
      )}
    </View>
  );
}
