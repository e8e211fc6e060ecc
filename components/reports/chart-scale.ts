const TARGET_STEP_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];

/** Evenly spaced round values that include zero and every one of `values`. */
export function computeTicks(values: number[]): number[] {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values) || (min === 0 ? 1 : 0);
  const minStep = values.every(Number.isInteger) ? 1 : 0;
  const roughStep = Math.max((max - min) / TARGET_STEP_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = (STEP_FACTORS.find((factor) => factor * magnitude >= roughStep) ?? 10) * magnitude;
  const first = Math.floor(min / step);
  const length = Math.ceil(max / step) - first + 1;
  return Array.from({ length }, (_, index) => Number(((first + index) * step).toPrecision(12)));
}
