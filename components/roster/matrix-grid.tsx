import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Pressable, ScrollView, View } from "react-native";

import { Icon } from "~/components/ui/icon";
import { LinkPressable } from "~/components/ui/link-pressable";
import { Text } from "~/components/ui/text";
import { TONES } from "~/components/ui/tones";
import type { CourseOutput, MatrixCell, MatrixRow } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";

import { STATUS_APPEARANCES } from "./compliance-badge";

const NAME_WIDTH = 180;
const MIN_COURSE_WIDTH = 112;

export interface MatrixProps {
  rows: MatrixRow[];
  onPressRow: (row: MatrixRow) => void;
  onPressCell: (row: MatrixRow, cell: MatrixCell) => void;
  onEndReached: () => void;
}

function GridCell({
  name,
  cell,
  onPress,
}: {
  name: string;
  cell: MatrixCell;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const status = cell.status ?? "missing";
  const { tone, icon } = STATUS_APPEARANCES[status];
  const { background, color } = TONES[tone];
  const statusLabel = t(`training.statuses.${status}`);
  return (
    <Pressable
      role="button"
      aria-label={t("matrix.cellLabel", { name, course: cell.courseName, status: statusLabel })}
      onPress={onPress}
      className={`min-h-11 flex-1 items-center justify-center rounded-lg px-1 active:opacity-70 ${background}`}
    >
      <View className="flex-row items-center gap-1">
        <Icon name={icon} size={14} color={color} />
        <Text variant="smallStrong" color={color}>
          {statusLabel}
        </Text>
      </View>
      {cell.expiresOn !== null && (
        <Text variant="small" color={color}>
          {formatDate(cell.expiresOn)}
        </Text>
      )}
    </Pressable>
  );
}

/** People against courses. A cell is blank where the job does not require the course. */
export function MatrixGrid({
  courses,
  rows,
  onPressRow,
  onPressCell,
  onEndReached,
}: MatrixProps & { courses: CourseOutput[] }): ReactElement {
  const { t } = useTranslation();
  const minWidth = NAME_WIDTH + courses.length * MIN_COURSE_WIDTH;

  function renderRow({ item: row }: { item: MatrixRow }): ReactElement {
    return (
      <View className="flex-row border-b border-border">
        <LinkPressable
          onPress={() => onPressRow(row)}
          style={{ width: NAME_WIDTH }}
          className="justify-center px-4 py-2 active:bg-control"
        >
          <Text variant="captionStrong" numberOfLines={1}>
            {row.name}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {row.jobTitle}
          </Text>
        </LinkPressable>
        {courses.map(({ key }) => {
          const cell = row.cells?.find(({ courseKey }) => courseKey === key);
          return (
            <View key={key} className="flex-1 border-l border-border p-1">
              {cell && (
                <GridCell name={row.name} cell={cell} onPress={() => onPressCell(row, cell)} />
              )}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <View className="mb-6 flex-1 overflow-hidden rounded-2xl border border-border bg-surface">
      <ScrollView horizontal contentContainerStyle={{ flexGrow: 1, width: minWidth }}>
        <View className="flex-1">
          <View className="flex-row border-b border-border bg-canvas">
            <View style={{ width: NAME_WIDTH }} className="justify-center px-4">
              <Text variant="captionStrong" color="muted">
                {t("common.name")}
              </Text>
            </View>
            {courses.map(({ key, name }) => (
              <View key={key} className="flex-1 justify-center border-l border-border px-1 py-2.5">
                <Text variant="smallStrong" color="muted" numberOfLines={3} className="text-center">
                  {name}
                </Text>
              </View>
            ))}
          </View>
          <FlatList
            data={rows}
            extraData={courses}
            renderItem={renderRow}
            initialNumToRender={16}
            onEndReached={onEndReached}
          />
        </View>
      </ScrollView>
    </View>
  );
}
