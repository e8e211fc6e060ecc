import { getLocales } from "expo-localization";

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

export function getDecimalSeparator(): string {
  return getLocales()[0].decimalSeparator ?? ".";
}

/**
 * Reads a number with either decimal separator. Returns null for other text, and for `1,500` or
 * `1.500` when that separator is not `decimalSeparator` and could therefore group thousands.
 */
export function parseNumber(text: string, decimalSeparator?: string): number | null {
  const trimmed = text.trim();
  if (!DECIMAL_PATTERN.test(trimmed)) return null;
  const mayGroupThousands = THOUSANDS_PATTERN.test(trimmed);
  // The device's separator is read only when needed, because that is a native call.
  if (mayGroupThousands && !trimmed.includes(decimalSeparator ?? getDecimalSeparator()))
    return null;
  return Number(trimmed.replace(",", "."));
}

/** The inverse of `parseNumber`. */
export function formatNumberInput(value: number | null | undefined): string {
  if (value === null || value === undefined) return "";
  return value
    .toLocaleString("en-US", { useGrouping: false, maximumFractionDigits: 20 })
    .replace(".", getDecimalSeparator());
}
