import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";

import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { EmptyState } from "~/components/ui/empty-state";
import { Text } from "~/components/ui/text";
import { locateField } from "~/lib/builder/field-tree";
import { useDebouncedValue } from "~/lib/hooks/use-debounced-value";
import { useIsWide } from "~/lib/hooks/use-is-wide";

import { useBuilder, useBuilderView, useFormDraft } from "./builder-session";
import { FieldList } from "./field-list";
import { FieldSettings } from "./field-settings";
import { FieldSheet } from "./field-sheet";
import { createField, getFieldKind } from "./field-types";
import { FormPreview } from "./form-preview";
import { PasteSheet } from "./paste-sheet";
import { useFieldRange } from "./use-field-range";

function AddButtons(): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  const [isPasting, setIsPasting] = useState(false);
  const buttonProps = {
    variant: "outline",
    size: "compact",
    className: "grow px-3 lg:px-3",
  } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        icon="plus"
        label={t("builder.addField")}
        onPress={() => builder.chooseFieldKind()}
      />
      <Button
        {...buttonProps}
        label={t("builder.addPage")}
        onPress={() => builder.addField(createField("page"))}
      />
      <Button {...buttonProps} label={t("builder.paste.open")} onPress={() => setIsPasting(true)} />
      {isPasting && <PasteSheet onClose={() => setIsPasting(false)} />}
    </View>
  );
}

function ListPane(): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  const isWide = useIsWide();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const isEmpty = useFormDraft((state) => state.definition.fields.length === 0);
  const { range, rangeChips } = useFieldRange();

  function revealAppendedField(): void {
    const isLastSelected =
      builder.definition.fields.at(-1)?.key === builder.view.getState().selectedKey;
    if (isLastSelected) scrollRef.current?.scrollToEnd();
  }

  return (
    <View className="flex-1 gap-3">
      {rangeChips}
      <Animated.ScrollView
        ref={scrollRef}
        style={{ flexGrow: 0 }}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealAppendedField}
      >
        {isEmpty ? (
          <EmptyState
            icon="playlist-plus"
            title={t("builder.noFieldsTitle")}
            message={t("builder.noFieldsMessage")}
          />
        ) : (
          <FieldList key={range.start} parentKey={null} range={range} scrollRef={scrollRef} />
        )}
        {/* A phone has no room to pin the buttons. The padding clears its floating button. */}
        {!isWide && (
          <View className="pb-32 pt-3">
            <AddButtons />
          </View>
        )}
      </Animated.ScrollView>
      {isWide && <AddButtons />}
    </View>
  );
}

function SettingsPane(): ReactElement {
  const { t } = useTranslation();
  const selectedKey = useBuilderView((view) => view.selectedKey);
  const field = useFormDraft((state) => locateField(state.definition.fields, selectedKey)?.field);
  return (
    <Card className="w-[330px] p-0">
      {field ? (
        <ScrollView key={field.key} contentContainerClassName="gap-4 p-5">
          <Text role="heading" aria-level={2} variant="heading">
            {t(`fieldTypes.${getFieldKind(field)}`)}
          </Text>
          <FieldSettings field={field} />
        </ScrollView>
      ) : (
        <EmptyState
          icon="tune-variant"
          title={t("builder.noSelectionTitle")}
          message={t("builder.noSelectionMessage")}
        />
      )}
    </Card>
  );
}

function PreviewPane(): ReactElement {
  const { t } = useTranslation();
  const { title, fields } = useDebouncedValue(useFormDraft((state) => state.definition));
  const selectedKey = useBuilderView((view) => view.selectedKey);
  return (
    <View
      role="region"
      aria-label={t("builder.preview")}
      className="w-[345px] gap-3 overflow-hidden rounded-[32px] border-4 border-foreground bg-background p-4"
    >
      <View>
        <Text variant="small" color="muted" className="text-center">
          {t("builder.preview")}
        </Text>
        <Text variant="label" color="primary" numberOfLines={1} className="text-center">
          {title}
        </Text>
      </View>
      <FormPreview fields={fields} selectedKey={selectedKey} />
    </View>
  );
}

export function FieldsTab({ hasPreviewPane }: { hasPreviewPane: boolean }): ReactElement {
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row gap-5 lg:pb-6">
      <ListPane />
      {isWide && <SettingsPane />}
      {hasPreviewPane && <PreviewPane />}
      <FieldSheet />
    </View>
  );
}
