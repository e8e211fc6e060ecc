import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { useThemeColors } from "~/lib/theme/colors";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-xl bg-control pl-3.5 lg:border lg:border-border lg:bg-surface web:focus-within:ring-2 web:focus-within:ring-inset web:focus-within:ring-primary">
      <Icon name="magnify" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-w-0 flex-1 py-3 font-inter text-[1rem] text-foreground web:text-ellipsis web:outline-none"
      />
      {value === "" ? (
        <View className="w-1.5" />
      ) : (
        <IconButton
          variant="plain"
          icon="close"
          label={t("common.clearSearch")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
