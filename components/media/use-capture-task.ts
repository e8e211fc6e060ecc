import { useState } from "react";

interface CaptureTask {
  isRunning: boolean;
  hasFailed: boolean;
  /** Never rejects: a failure, such as a full disk, sets `hasFailed`. */
  runTask: (task: () => Promise<void>) => Promise<void>;
}

export function useCaptureTask(): CaptureTask {
  const [status, setStatus] = useState<"idle" | "running" | "failed">("idle");
  return {
    isRunning: status === "running",
    hasFailed: status === "failed",
    async runTask(task) {
      setStatus("running");
      await task().then(
        () => setStatus("idle"),
        () => setStatus("failed"),
      );
    },
  };
}
