import { useEffect, useRef, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";

import { useFillEnvironment } from "./fill-context";

/** Scrolls the form to its children when `isActive` becomes true. */
export function ScrollTarget({
  isActive,
  children,
}: PropsWithChildren<{ isActive: boolean }>): ReactElement {
  const { scrollToView } = useFillEnvironment();
  const view = useRef<View>(null);

  useEffect(() => {
    if (!isActive) return;
    // The scroll view learns the new page's height one frame later.
    const frame = requestAnimationFrame(() => view.current && scrollToView(view.current));
    return () => cancelAnimationFrame(frame);
  }, [isActive, scrollToView]);

  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
