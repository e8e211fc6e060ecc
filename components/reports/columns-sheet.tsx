import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Button } from "~/components/ui/button";
import { ChoicePressable } from "~/components/ui/choice-pressable";
import { Icon } from "~/components/ui/icon";
import { IconButton } from "~/components/ui/icon-button";
import { toggleValue } from "~/components/ui/option";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import type { ReportColumn, ReportQuery, ReportSourceDetail } from "~/lib/api/generated";

/** The columns that `keys` names, in that order. Without keys, a report has them all. */
export function selectColumns(
  { columns }: ReportSourceDetail,
  keys: ReportQuery["columns"],
): ReportColumn[] {
  if (!keys?.length) return columns;
  return keys.flatMap((key) => columns.find((column) => column.key === key) ?? []);
}

interface ColumnsSheetProps {
  source: ReportSourceDetail;
  value: ReportQuery["columns"];
  onApply: (keys: string[] | null) => void;
  onClose: () => void;
}

export function ColumnsSheet({ source, value, onApply, onClose }: ColumnsSheetProps): ReactElement {
  const { t } = useTranslation();
  const allKeys = source.columns.map((column) => column.key);
  const [selectedKeys, setSelectedKeys] = useState(value?.length ? value : allKeys);
  const [order, setOrder] = useState([...new Set([...selectedKeys, ...allKeys])]);
  const isAllSelected = selectedKeys.length === allKeys.length;

  function moveColumn(key: string, index: number): void {
    const others = order.filter((item) => item !== key);
    setOrder([...others.slice(0, index), key, ...others.slice(index)]);
  }

  function applyColumns(): void {
    const keys = order.filter((key) => selectedKeys.includes(key));
    // Null also takes in the fields that later versions of the form add.
    onApply(keys.join() === allKeys.join() ? null : keys);
  }

  function renderColumn({ item, index }: { item: ReportColumn; index: number }): ReactElement {
    const { name } = item;
    const isSelected = selectedKeys.includes(item.key);
    return (
      <View className="flex-row items-center">
        <ChoicePressable
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => setSelectedKeys(toggleValue(selectedKeys, item.key))}
          className="min-h-12 flex-1 flex-row items-center gap-3 rounded-xl py-1 active:bg-control"
        >
          <Icon
            name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
            color={isSelected ? "primary" : "input"}
          />
          <Text variant="value" numberOfLines={2} className="flex-1">
            {name}
          </Text>
        </ChoicePressable>
        <IconButton
          variant="plain"
          icon="arrow-up"
          label={t("reports.columns.moveUp", { name })}
          disabled={index === 0}
          onPress={() => moveColumn(item.key, index - 1)}
        />
        <IconButton
          variant="plain"
          icon="arrow-down"
          label={t("reports.columns.moveDown", { name })}
          disabled={index === order.length - 1}
          onPress={() => moveColumn(item.key, index + 1)}
        />
      </View>
    );
  }

  const hasGroups = source.columns.some((column) => column.isRepeated);
  return (
    <Sheet
      title={t("reports.columns.title")}
      description={hasGroups ? t("reports.columns.groupHint") : undefined}
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="outline"
            label={t(isAllSelected ? "reports.columns.selectNone" : "reports.columns.selectAll")}
            onPress={() => setSelectedKeys(isAllSelected ? [] : allKeys)}
            className="flex-1"
          />
          <Button
            label={t("reports.apply")}
            disabled={selectedKeys.length === 0}
            onPress={applyColumns}
            className="flex-1"
          />
        </>
      }
    >
      <FlatList
        data={selectColumns(source, order)}
        keyExtractor={(column) => column.key}
        renderItem={renderColumn}
        initialNumToRender={20}
      />
    </Sheet>
  );
}
