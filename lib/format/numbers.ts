import { getActiveNumberLocale } from "~/lib/i18n";

export function formatNumber(value: number, maximumFractionDigits = 10): string {
  return value.toLocaleString(getActiveNumberLocale(), { maximumFractionDigits });
}

/** Only a perfect score shows as 100%. */
export function formatScore(score: number): string {
  return `${score < 100 ? Math.min(Math.round(score), 99) : 100}%`;
}
