import { Button, MenuItem } from "@potright/ui";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";

import { useCurrentGroup } from "../groups/current-group";
import { useImportSelection } from "./import-selection";
import { useFilePicker } from "./use-file-picker";

const IMPORT_PATH = "/import";

export function ImportButton() {
  const { t } = useTranslation();
  const [, setSelection] = useImportSelection();
  const openPicker = useFilePicker((file) => {
    setSelection({ file });
    router.navigate(IMPORT_PATH);
  });
  return (
    <Button
      fillsRow
      icon={Download}
      label={t("transfer.import.title")}
      onPress={openPicker}
      variant="secondary"
    />
  );
}

/** Leaves the picker to the Import screen, because iOS cannot present it while the menu closes. */
export function ImportMenuItem({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { id } = useCurrentGroup();
  const [, setSelection] = useImportSelection();

  function openImportScreen() {
    onClose();
    setSelection({ groupId: id });
    router.navigate(IMPORT_PATH);
  }

  return <MenuItem icon={Download} label={t("transfer.import.title")} onPress={openImportScreen} />;
}
