import { type ReactNode, useMemo, useState } from "react";

import { createRequiredContext } from "../../lib/required-context";

interface YearSelection {
  /** Null selects all years. */
  selectedYear: number | null;
  setSelectedYear: (year: number | null) => void;
}

const [SelectedYearContext, useSelectedYear] =
  createRequiredContext<YearSelection>("SelectedYearContext");

export { useSelectedYear };

/** Holds the year filter that the Charts and Stats tabs share. */
export function SelectedYearProvider({ children }: { children: ReactNode }) {
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const selection = useMemo(() => ({ selectedYear, setSelectedYear }), [selectedYear]);
  return <SelectedYearContext value={selection}>{children}</SelectedYearContext>;
}
