import { useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from "react";
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent } from "react-native";

import { ErrorScrollContext } from "./error-scroll";

// Keeps a line of error text below the focused input in view.
const INPUT_CLEARANCE = 32;

/** The scrolling part of a sheet. Rules above and below it show that there is more to see. */
export function SheetBody({
  submitCount,
  children,
}: PropsWithChildren<{ submitCount: number }>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const scrolledSubmitCount = useRef(0);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > visibleHeight + 1;

  const scrollToField = useCallback(
    (field: View) => {
      if (scrolledSubmitCount.current === submitCount || !contentRef.current) return;
      scrolledSubmitCount.current = submitCount;
      field.measureLayout(contentRef.current, (_, y) => scrollRef.current?.scrollTo({ y: y - 8 }));
    },
    [submitCount],
  );

  /** The keyboard shrinks the sheet, and only Android then scrolls to the focused input. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setVisibleHeight(layout.height);
    if (Platform.OS !== "ios" || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, top, _width, height) => {
        const y = Math.min(top, top + height + INPUT_CLEARANCE - layout.height);
        if (y > scrollOffset.current) scrollRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  return (
    <View className={`shrink border-y ${isOverflowing ? "border-border" : "border-transparent"}`}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        className="grow-0"
      >
        <View ref={contentRef} collapsable={false} className="gap-4 px-4 py-2">
          <ErrorScrollContext value={scrollToField}>{children}</ErrorScrollContext>
        </View>
      </ScrollView>
    </View>
  );
}
