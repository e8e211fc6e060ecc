import * as Haptics from "expo-haptics";

/** Feedback is optional, and a device without a motor can reject the call. */
function ignoreFailure(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreFailure);
}

export function playOutcomeHaptic(outcome: "success" | "error"): void {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(outcome === "success" ? Success : Error).catch(ignoreFailure);
}
