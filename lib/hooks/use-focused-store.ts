import { useIsFocused } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

const RENDER_INTERVAL_MS = 250;

/** Calls `listener` at once after a first change, and once per interval during a burst. */
function subscribeThrottled(
  store: Pick<StoreApi<unknown>, "subscribe">,
  listener: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasChanged = false;

  function reportChange(): void {
    timer = hasChanged ? setTimeout(reportChange, RENDER_INTERVAL_MS) : undefined;
    if (hasChanged) listener();
    hasChanged = false;
  }

  const unsubscribe = store.subscribe(() => {
    hasChanged = true;
    if (timer === undefined) reportChange();
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/**
 * `useStore` for a store that changes often. Screens lower in the stack stay mounted, and must not
 * render for each autosave or upload; they catch up when they regain focus.
 */
export function useFocusedStore<State, Slice>(
  store: StoreApi<State>,
  select: (state: State) => Slice,
): Slice {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? subscribeThrottled(store, listener) : () => undefined),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
