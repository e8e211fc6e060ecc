import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

const CLOCK_INTERVAL_MS = 30_000;

/** Epoch milliseconds, renewed so that an open screen notices a due time or midnight passing. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, CLOCK_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
