/** Receives the completed fraction, 0 to 1. Work pauses until it resolves, so a screen can paint. */
export type ReportProgress = (fraction: number) => Promise<void>;

const ITEMS_PER_REPORT = 100;

export function isReportDue(itemIndex: number): boolean {
  return itemIndex % ITEMS_PER_REPORT === 0;
}
