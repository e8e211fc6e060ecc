import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "./text";

export interface Column<Item> {
  title: string;
  /** The column's share of the width; 1 by default. */
  flex?: number;
  /** A string is shown as the cell's text. */
  render: (item: Item) => ReactNode;
}

export function TableHeader<Item>({ columns }: { columns: Column<Item>[] }): ReactElement {
  return (
    // The outer fill hides the rows that scroll behind the round corners.
    <View className="bg-canvas">
      <View className="flex-row gap-4 rounded-t-2xl border border-border bg-canvas px-4 py-2.5">
        {columns.map(({ title, flex = 1 }) => (
          <Text key={title} variant="captionStrong" color="muted" style={{ flex }}>
            {title}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface TableRowProps<Item> {
  columns: Column<Item>[];
  item: Item;
  onPress?: () => void;
}

export function TableRow<Item>({ columns, item, onPress }: TableRowProps<Item>): ReactElement {
  return (
    <Pressable
      role={onPress && "button"}
      disabled={!onPress}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-4 px-4 py-2 active:bg-control web:hover:bg-control"
    >
      {columns.map(({ title, flex = 1, render }, index) => {
        const cell = render(item);
        return (
          <View key={title} style={{ flex }}>
            {typeof cell === "string" ? (
              <Text variant={index === 0 ? "captionStrong" : "caption"} numberOfLines={2}>
                {cell || "–"}
              </Text>
            ) : (
              cell
            )}
          </View>
        );
      })}
    </Pressable>
  );
}
