import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { useShallow } from "zustand/react/shallow";

import { Button } from "~/components/ui/button";
import { Icon } from "~/components/ui/icon";
import { IconButton } from "~/components/ui/icon-button";
import { IconTile } from "~/components/ui/icon-tile";
import { Text } from "~/components/ui/text";
import type { FormField } from "~/lib/api/generated";
import { locateField } from "~/lib/builder/field-tree";
import { describeFieldCode } from "~/lib/format/errors";
import { useIsNarrow } from "~/lib/hooks/use-is-narrow";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { mergeClasses } from "~/lib/theme/class-names";

import { useBuilder, useBuilderView, useFormDraft } from "./builder-session";
import { describeCondition, describeField, getFieldTitle, getPageTitle } from "./field-summary";
import { FIELD_ICONS, getFieldKind } from "./field-types";

interface FieldListProps {
  parentKey: string | null;
  /** The slice of the siblings to render; all of them by default. */
  range?: { start: number; end: number };
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

function FieldRow({ field }: { field: FormField }): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  const isSelected = useBuilderView((view) => isWide && view.selectedKey === field.key);
  const problem = useBuilderView((view) => view.problems[field.key]);
  const isPage = field.type === "page";
  const title = useFormDraft(({ definition }) =>
    isPage ? getPageTitle(field, definition.fields) : getFieldTitle(field),
  );
  const summary = useFormDraft(({ definition }) =>
    (isPage ? describeCondition : describeField)(field, definition.fields),
  );
  const subtitle = problem ? describeFieldCode(problem) : summary;
  return (
    <View
      className={mergeClasses(
        "flex-row items-center border-l-[3px] border-transparent",
        isSelected && "border-primary bg-primary-tint",
      )}
    >
      <Sortable.Handle>
        <View testID={`drag-handle:${title}`} className="h-12 w-11 items-center justify-center">
          <Icon name="drag" color="input" />
        </View>
      </Sortable.Handle>
      <Pressable
        role="button"
        onPress={() => builder.selectField(field.key)}
        className="min-h-12 flex-1 flex-row items-center gap-3 py-2 active:opacity-70"
      >
        {!isPage && !isNarrow && (
          <IconTile
            icon={problem ? "alert-circle-outline" : FIELD_ICONS[getFieldKind(field)]}
            tone={problem ? "danger" : "primary"}
          />
        )}
        <View className="flex-1">
          <Text
            variant={isPage ? "captionStrong" : "label"}
            color={isPage || !field.label ? "muted" : "foreground"}
            numberOfLines={3}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color={problem ? "danger" : "muted"} numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </Pressable>
      <IconButton
        variant="plain"
        icon="dots-horizontal"
        label={t("builder.fieldMenu", { label: title })}
        onPress={() => builder.selectField(field.key, "menu")}
      />
    </View>
  );
}

/** Consecutive fields are drawn as one card; a page field is the heading between two cards. */
function FieldItem({
  fieldKey,
  scrollRef,
}: { fieldKey: string } & Pick<FieldListProps, "scrollRef">): ReactElement | null {
  const { t } = useTranslation();
  const builder = useBuilder();
  const { field, isFirst, isLast } = useFormDraft(
    useShallow(({ definition }) => {
      const location = locateField(definition.fields, fieldKey);
      const isBoundary = (offset: number): boolean =>
        (location?.siblings[location.index + offset]?.type ?? "page") === "page";
      return { field: location?.field, isFirst: isBoundary(-1), isLast: isBoundary(1) };
    }),
  );
  if (!field) return null;
  if (field.type === "page") return <FieldRow field={field} />;
  const childCount = field.fields?.length ?? 0;
  return (
    <View
      className={mergeClasses(
        "overflow-hidden border-x border-b border-border bg-surface",
        isFirst && "rounded-t-2xl border-t",
        isLast && "rounded-b-2xl",
      )}
    >
      <FieldRow field={field} />
      {field.type === "group" && (
        <View className="bg-canvas px-3 pt-3">
          {childCount > 0 && <FieldList parentKey={field.key} scrollRef={scrollRef} />}
          <Button
            variant="link"
            size="compact"
            icon="plus"
            label={t("builder.addToGroup")}
            onPress={() => builder.chooseFieldKind({ parentKey: field.key, index: childCount })}
          />
        </View>
      )}
    </View>
  );
}

/** The grid holds keys only, so that typing in one field renders only that field's row. */
export function FieldList({ parentKey, range, scrollRef }: FieldListProps): ReactElement {
  const builder = useBuilder();
  const keys = useFormDraft(
    useShallow(({ definition: { fields } }) => {
      const siblings = parentKey ? locateField(fields, parentKey)?.field.fields : fields;
      return siblings?.slice(range?.start, range?.end).map((field) => field.key) ?? [];
    }),
  );
  const renderItem = useCallback(
    ({ item }: { item: string }) => <FieldItem fieldKey={item} scrollRef={scrollRef} />,
    [scrollRef],
  );
  return (
    <Sortable.Grid
      customHandle
      data={keys}
      renderItem={renderItem}
      scrollableRef={scrollRef}
      activeItemScale={1}
      dragActivationDelay={0}
      // By default a quick first movement cancels the drag, as a scroll. A handle only drags.
      dragActivationFailOffset={Infinity}
      overDrag="vertical"
      itemsLayoutTransitionMode="reorder"
      itemEntering={null}
      itemExiting={null}
      onDragEnd={({ key, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) builder.moveField(key, (range?.start ?? 0) + toIndex);
      }}
    />
  );
}
