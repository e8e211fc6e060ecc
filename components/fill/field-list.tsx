import type { ComponentType, ReactElement } from "react";
import { View } from "react-native";

import { FlaggedAnswerActions } from "~/components/actions/draft-actions";
import type { FormField } from "~/lib/api/generated";
import { splitIntoBlocks } from "~/lib/forms/pages";
import { useIncrementalCount } from "~/lib/hooks/use-incremental-count";

import { FieldView } from "./field-view";

/** About one phone screen. */
const BLOCK_BATCH_SIZE = 8;

/** The state of the whole form that decides its layout. */
export interface FormLayout {
  visiblePaths: string[];
  flaggedPaths: string[];
  /** The field to scroll to. */
  targetPath?: string | null;
}

export interface GroupViewProps {
  field: FormField;
  layout: FormLayout;
}

interface FieldListProps {
  fields: FormField[];
  layout: FormLayout;
  /** `group.index.` for the fields of a row. */
  prefix?: string;
  /** Absent inside a row, because groups do not nest. */
  GroupView?: ComponentType<GroupViewProps>;
}

/** The visible fields. What a flagged answer reveals is indented below it, with its actions. */
export function FieldList({
  fields,
  layout,
  prefix = "",
  GroupView,
}: FieldListProps): ReactElement {
  const visiblePaths = new Set(layout.visiblePaths);
  const blocks = splitIntoBlocks(fields.filter(({ key }) => visiblePaths.has(prefix + key)));
  const targetIndex = blocks.findIndex(({ field, followUps }) =>
    [field, ...followUps].some(({ key }) => `${layout.targetPath}.`.startsWith(`${prefix}${key}.`)),
  );
  const blockCount = useIncrementalCount(blocks.length, BLOCK_BATCH_SIZE, targetIndex);

  function renderField(field: FormField): ReactElement {
    const path = prefix + field.key;
    return field.type === "group" && GroupView ? (
      <GroupView key={field.key} field={field} layout={layout} />
    ) : (
      <FieldView
        key={field.key}
        field={field}
        path={path}
        isScrollTarget={layout.targetPath === path}
      />
    );
  }

  return (
    // As a flex container, a browser lays out every field again for each keystroke.
    <View className="web:block">
      {blocks.slice(0, blockCount).map(({ field, followUps }, index) => {
        const path = prefix + field.key;
        const isFlagged = layout.flaggedPaths.includes(path);
        return (
          <View key={field.key} className={index > 0 ? "mt-5" : ""}>
            {renderField(field)}
            {(isFlagged || followUps.length > 0) && (
              <View
                className={
                  isFlagged ? "mt-3 gap-3 border-l-[3px] border-danger-border pl-3" : "mt-5 gap-5"
                }
              >
                {followUps.map(renderField)}
                {isFlagged && <FlaggedAnswerActions field={field} path={path} />}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
