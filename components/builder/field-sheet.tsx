import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Button } from "~/components/ui/button";
import { IconTile } from "~/components/ui/icon-tile";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { locateField, type FieldLocation, type FieldPosition } from "~/lib/builder/field-tree";
import { useIsWide } from "~/lib/hooks/use-is-wide";

import { useBuilder, useBuilderView, useFormDraft } from "./builder-session";
import { FieldSettings } from "./field-settings";
import { getFieldTitle } from "./field-summary";
import { createField, FIELD_ICONS, getFieldKind, ROW_KINDS, TOP_LEVEL_KINDS } from "./field-types";

function KindPicker({ position }: { position: FieldPosition }): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  return (
    <View className="flex-row flex-wrap gap-2">
      {(position.parentKey ? ROW_KINDS : TOP_LEVEL_KINDS).map((kind) => (
        <Pressable
          key={kind}
          role="button"
          onPress={() => builder.addField(createField(kind), position)}
          className="grow basis-[45%] flex-row items-center gap-2.5 rounded-2xl border border-border p-2 active:bg-control"
        >
          <IconTile icon={FIELD_ICONS[kind]} />
          <Text variant="captionStrong" className="flex-1">
            {t(`fieldTypes.${kind}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

function FieldMenu({ location }: { location: FieldLocation }): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  const { field, index, siblings, parentKey } = location;
  const nextPosition = { parentKey, index: index + 1 };
  return (
    <View className="gap-2">
      <Text role="status" variant="caption" color="muted">
        {t("builder.position", { number: index + 1, total: siblings.length })}
      </Text>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          icon="arrow-up"
          label={t("builder.moveUp")}
          disabled={index === 0}
          onPress={() => builder.moveField(field.key, index - 1)}
          className="flex-1 px-2"
        />
        <Button
          variant="outline"
          icon="arrow-down"
          label={t("builder.moveDown")}
          disabled={index === siblings.length - 1}
          onPress={() => builder.moveField(field.key, index + 1)}
          className="flex-1 px-2"
        />
      </View>
      <Button
        variant="outline"
        icon="plus"
        label={t("builder.addBelow")}
        onPress={() => builder.chooseFieldKind(nextPosition)}
      />
      {parentKey === null && (
        <Button
          variant="outline"
          icon="format-page-break"
          label={t("builder.addPageBelow")}
          onPress={() => builder.addField(createField("page"), nextPosition)}
        />
      )}
      <Button
        variant="outline"
        icon="content-copy"
        label={t("builder.duplicate")}
        onPress={() => builder.duplicateField(field.key)}
      />
      <Button
        variant="dangerOutline"
        icon="trash-can-outline"
        label={t("builder.delete")}
        onPress={() => builder.deleteField(field.key)}
      />
    </View>
  );
}

/** One sheet that changes its content, because iOS cannot swap one modal for another at once. */
export function FieldSheet(): ReactElement | null {
  const { t } = useTranslation();
  const builder = useBuilder();
  const isWide = useIsWide();
  const sheet = useBuilderView((view) => view.sheet);
  const selectedKey = useBuilderView((view) => view.selectedKey);
  const location = locateField(
    useFormDraft((state) => state.definition.fields),
    selectedKey,
  );
  const closeSheet = (): void => builder.closeSheet();

  if (sheet?.type === "add") {
    return (
      <Sheet title={t("builder.addField")} onClose={closeSheet}>
        <KindPicker position={sheet.position} />
      </Sheet>
    );
  }
  if (!sheet || !location) return null;
  if (sheet.type === "menu") {
    return (
      <Sheet title={getFieldTitle(location.field)} onClose={closeSheet}>
        <FieldMenu location={location} />
      </Sheet>
    );
  }
  if (isWide) return null;
  return (
    <Sheet
      title={t(`fieldTypes.${getFieldKind(location.field)}`)}
      footer={<Button label={t("common.done")} onPress={closeSheet} className="flex-1" />}
      onClose={closeSheet}
    >
      <FieldSettings key={location.field.key} field={location.field} />
    </Sheet>
  );
}
