import type { ReportProgress } from "@potright/domain";

const PAINT_INTERVAL_MS = 100;

/** React commits by the first animation frame, and that frame is painted before the second. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}

/** Pauses the work for a paint at its first report, and then once per PAINT_INTERVAL_MS. */
export function createProgressReporter(onProgress: (fraction: number) => void): ReportProgress {
  let nextPaintMs = 0;
  return async (fraction) => {
    if (performance.now() < nextPaintMs) return;
    onProgress(fraction);
    await waitForPaint();
    nextPaintMs = performance.now() + PAINT_INTERVAL_MS;
  };
}
