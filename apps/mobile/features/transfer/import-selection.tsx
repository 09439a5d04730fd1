import { type ReactNode, useState } from "react";

import { createRequiredContext } from "../../lib/required-context";
import type { PickedFile } from "../../platform/file-types";

/** The Import screen's input. As route parameters, it would let any link name a local file. */
interface ImportSelection {
  file?: PickedFile;
  /** The group whose menu opened the screen. "Replace group" then applies to it. */
  groupId?: string;
}

const [ImportSelectionContext, useImportSelection] =
  createRequiredContext<[ImportSelection, (selection: ImportSelection) => void]>(
    "ImportSelectionContext",
  );

export { useImportSelection };

export function ImportSelectionProvider({ children }: { children: ReactNode }) {
  const selectionState = useState<ImportSelection>({});
  return <ImportSelectionContext value={selectionState}>{children}</ImportSelectionContext>;
}
