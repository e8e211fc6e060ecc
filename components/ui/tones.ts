import type { TextColor } from "./text";

export type Tone = "neutral" | "primary" | "success" | "warning" | "danger";

/** A tinted background with the colour that is legible on it. */
export const TONES: Record<Tone, { background: string; color: TextColor }> = {
  neutral: { background: "bg-control", color: "muted" },
  primary: { background: "bg-primary-tint", color: "primary" },
  success: { background: "bg-success-tint", color: "success" },
  warning: { background: "bg-warning-tint", color: "warning" },
  danger: { background: "bg-danger-tint", color: "danger" },
};
