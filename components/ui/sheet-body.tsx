import { useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { ErrorScrollContext } from "./error-scroll";

/** The scrolling part of a sheet. Rules above and below it show that there is more to see. */
export function SheetBody({
  submitCount,
  children,
}: PropsWithChildren<{ submitCount: number }>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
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

  return (
    <View className={`shrink border-y ${isOverflowing ? "border-border" : "border-transparent"}`}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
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
