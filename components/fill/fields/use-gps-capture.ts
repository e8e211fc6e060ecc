import { useEffect, useRef, useState } from "react";

import { watchLocation } from "~/lib/device/location";
import type { Position } from "~/lib/device/location-listener";
import { MAX_GPS_ACCURACY_METRES, type GpsFix } from "~/lib/forms/value-rules";

const TARGET_ACCURACY_METRES = 20;
const SEARCH_TIMEOUT_MS = 15_000;

interface GpsState {
  status: "idle" | "locating" | "weak" | "denied" | "unavailable";
  /** The best accuracy of the latest search. */
  accuracyM?: number;
}

interface GpsCapture extends GpsState {
  startSearch: () => void;
  stopSearch: () => void;
}

/** Reports each better fix within the limit at once, so that leaving the page keeps the best. */
export function useGpsCapture(onFix: (fix: GpsFix) => void): GpsCapture {
  const [state, setState] = useState<GpsState>({ status: "idle" });
  const search = useRef<AbortController>(null);
  const latestOnFix = useRef(onFix);
  useEffect(() => {
    latestOnFix.current = onFix;
  });
  useEffect(() => () => search.current?.abort(), []);

  function startSearch(): void {
    search.current?.abort();
    const controller = new AbortController();
    search.current = controller;
    let bestAccuracyM = Infinity;

    function finishSearch(status: GpsState["status"]): void {
      if (controller.signal.aborted) return;
      controller.abort();
      setState({ status, accuracyM: bestAccuracyM });
    }

    function handleTimeout(): void {
      if (bestAccuracyM === Infinity) finishSearch("unavailable");
      else finishSearch(bestAccuracyM > MAX_GPS_ACCURACY_METRES ? "weak" : "idle");
    }

    function onStart(): void {
      const timer = setTimeout(handleTimeout, SEARCH_TIMEOUT_MS);
      controller.signal.addEventListener("abort", () => clearTimeout(timer));
    }

    function onPosition(position: Position): void {
      if (position.accuracyM >= bestAccuracyM) return;
      bestAccuracyM = position.accuracyM;
      setState({ status: "locating", accuracyM: bestAccuracyM });
      if (bestAccuracyM > MAX_GPS_ACCURACY_METRES) return;
      latestOnFix.current({ ...position, at: new Date().toISOString() });
      if (bestAccuracyM <= TARGET_ACCURACY_METRES) finishSearch("idle");
    }

    setState({ status: "locating" });
    watchLocation({ onStart, onPosition, onFailure: finishSearch }, controller.signal).catch(() =>
      finishSearch("unavailable"),
    );
  }

  function stopSearch(): void {
    search.current?.abort();
    setState({ status: "idle" });
  }

  return { ...state, startSearch, stopSearch };
}
