/** A browser's vibration is a coarse buzz, so the web plays none. */

export function playSelectionHaptic(): void {}

export function playOutcomeHaptic(_outcome: "success" | "error"): void {}
