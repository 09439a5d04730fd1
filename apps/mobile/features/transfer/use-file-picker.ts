import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../lib/use-async-action";
import type { PickedFile } from "../../platform/file-types";
import { pickFile } from "../../platform/pick-file";

/** Returns the function that opens the system's file picker. A cancelled pick does nothing. */
export function useFilePicker(onPick: (file: PickedFile) => void): () => void {
  const { t } = useTranslation();
  const [openPicker] = useAsyncAction(
    async () => {
      const file = await pickFile();
      if (file) onPick(file);
    },
    { fallbackMessage: t("transfer.import.unreadable") },
  );
  return openPicker;
}
