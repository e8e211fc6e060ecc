import { startTransition, useEffect, useState } from "react";

/**
 * How many of `totalCount` items to render: `batchSize` at first, then a batch more after each
 * paint, so that a long list opens at once. The count always reaches past `requiredIndex`.
 */
export function useIncrementalCount(
  totalCount: number,
  batchSize: number,
  requiredIndex = -1,
): number {
  const [reachedCount, setReachedCount] = useState(0);
  const count = Math.max(reachedCount, requiredIndex + 1 + batchSize);
  // Once the list is complete, an added item appears without delay.
  if (count >= totalCount && reachedCount !== Infinity) setReachedCount(Infinity);

  useEffect(() => {
    if (count >= totalCount) return;
    const frame = requestAnimationFrame(() =>
      startTransition(() => setReachedCount(count + batchSize)),
    );
    return () => cancelAnimationFrame(frame);
  }, [batchSize, count, totalCount]);

  return count;
}
