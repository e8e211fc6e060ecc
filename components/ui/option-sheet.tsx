import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { matchesSearch } from "~/lib/format/text";

import { Button } from "./button";
import { ChoicePressable } from "./choice-pressable";
import { Icon } from "./icon";
import type { Option } from "./option";
import { SearchField } from "./search-field";
import { Sheet } from "./sheet";
import { Text } from "./text";

const MIN_SEARCHABLE_COUNT = 9;
const MARKS = {
  radio: { on: "radiobox-marked", off: "radiobox-blank" },
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
} as const;

interface OptionSheetProps<Value extends string> {
  title: string;
  options: Option<Value>[];
  selectedValues: readonly (Value | null | undefined)[];
  /** A single choice closes the sheet; with `isMultiple` it stays open. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  isMultiple?: boolean;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValues,
  onSelect,
  onClose,
  isMultiple,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const role = isMultiple ? "checkbox" : "radio";

  function renderOption({ item }: { item: Option<Value> }): ReactElement {
    const isSelected = selectedValues.includes(item.value);
    return (
      <ChoicePressable
        role={role}
        aria-checked={isSelected}
        onPress={() => {
          onSelect(item.value);
          if (!isMultiple) onClose();
        }}
        className="min-h-[52px] flex-row items-center gap-3 rounded-xl py-2 active:bg-control"
      >
        <Icon
          name={MARKS[role][isSelected ? "on" : "off"]}
          color={isSelected ? "primary" : "input"}
        />
        <View className="flex-1">
          <Text variant="value">{item.label}</Text>
          {item.description ? (
            <Text variant="caption" color="muted">
              {item.description}
            </Text>
          ) : null}
        </View>
      </ChoicePressable>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isScrollable={false}
      footer={
        isMultiple && <Button label={t("common.done")} onPress={onClose} className="flex-1" />
      }
    >
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t("common.search")} value={search} onChange={setSearch} />
      )}
      <FlatList
        data={search ? options.filter((option) => matchesSearch(option.label, search)) : options}
        extraData={selectedValues}
        keyExtractor={(option) => option.value}
        renderItem={renderOption}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="muted" className="py-6 text-center">
            {t(search ? "states.noResults" : "states.noOptions")}
          </Text>
        }
      />
    </Sheet>
  );
}
