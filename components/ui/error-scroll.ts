import { createContext, use, useEffect, useRef, type RefObject } from "react";
import type { View } from "react-native";

/** Scrolls to the first `field` that it receives. Each submit attempt provides a new function. */
export const ErrorScrollContext = createContext<((field: View) => void) | null>(null);

/** Returns the ref of a field that its form scrolls to when a submit attempt leaves an `error`. */
export function useErrorScroll(error: string | undefined): RefObject<View | null> {
  const scrollToField = use(ErrorScrollContext);
  const fieldRef = useRef<View>(null);
  const hasError = Boolean(error);
  useEffect(() => {
    if (hasError && fieldRef.current) scrollToField?.(fieldRef.current);
  }, [hasError, scrollToField]);
  return fieldRef;
}
