import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Avatar } from "~/components/ui/avatar";
import { RowGroup } from "~/components/ui/card";
import { ListRow } from "~/components/ui/list-row";
import { Text } from "~/components/ui/text";
import type { MatrixRow } from "~/lib/api/generated";

import { CertificationBadge } from "./compliance-badge";
import type { MatrixProps } from "./matrix-grid";
import { useExpiry } from "./use-expiry";

// Lets the last card scroll clear of the home bar.
const CONTENT_STYLE = { paddingBottom: 48 };

/** The matrix on a phone: a card per person, with a line per required course. */
export function MatrixCards({
  rows,
  onPressRow,
  onPressCell,
  onEndReached,
}: MatrixProps): ReactElement {
  const { describeExpiry } = useExpiry();

  function renderCard({ item: row }: { item: MatrixRow }): ReactElement {
    return (
      <View className="pb-3">
        <RowGroup>
          <ListRow
            title={row.name}
            subtitle={row.jobTitle}
            leading={<Avatar name={row.name} />}
            onPress={() => onPressRow(row)}
          />
          {row.cells?.map((cell) => (
            <Pressable
              key={cell.courseKey}
              role="button"
              onPress={() => onPressCell(row, cell)}
              className="min-h-12 flex-row items-center gap-3 px-3.5 py-2 active:bg-control"
            >
              <View className="flex-1">
                <Text variant="caption">{cell.courseName}</Text>
                {cell.status !== null && (
                  <Text variant="small" color="muted">
                    {describeExpiry(cell.expiresOn)}
                  </Text>
                )}
              </View>
              <CertificationBadge status={cell.status ?? "missing"} />
            </Pressable>
          ))}
        </RowGroup>
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderCard}
      keyExtractor={(row) => row.id}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
    />
  );
}
