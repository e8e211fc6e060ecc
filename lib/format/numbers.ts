export function formatNumber(value: number): string {
  return value.toLocaleString(undefined, { maximumFractionDigits: 10 });
}

/** Only a perfect score shows as 100%. */
export function formatScore(score: number): string {
  return `${score < 100 ? Math.min(Math.round(score), 99) : 100}%`;
}
