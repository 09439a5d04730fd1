import { useSyncEngine } from "@potright/client";
import { canEditGames, canManageGroup } from "@potright/domain";
import { Button, Column, Dialog, IconButton, MenuItem } from "@potright/ui";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import Upload from "lucide-react-native/icons/upload";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Confirmation } from "../../components/confirmation";
import { getGroupPath } from "../../lib/navigation";
import { ExportChoices } from "../transfer/export-choices";
import { ImportMenuItem } from "../transfer/import-buttons";
import { SHORTCUT_ICON, SHORTCUT_PLATFORM } from "../voice/shortcut-platform";
import { ShortcutSetup } from "../voice/shortcut-suggestion";
import { useCurrentGroup } from "./current-group";

type MenuStep = "items" | "shortcut" | "export" | "delete" | "leave";

function MenuItems({ onStep, onClose }: { onStep: (step: MenuStep) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const { id, role } = useCurrentGroup();

  function openScreen(subpath: string) {
    onClose();
    router.push(`${getGroupPath(id)}/${subpath}`);
  }

  return (
    <>
      <Column>
        {canManageGroup(role) && (
          <>
            <MenuItem icon={Pencil} label={t("groups.edit")} onPress={() => openScreen("edit")} />
            <MenuItem
              icon={UserPlus}
              label={t("sharing.share")}
              onPress={() => openScreen("share")}
            />
          </>
        )}
        {canEditGames(role) && (
          <>
            <MenuItem
              icon={CalendarPlus}
              label={t("games.addPast")}
              onPress={() => openScreen("games/new")}
            />
            <MenuItem
              icon={SHORTCUT_ICON}
              label={t(`voice.${SHORTCUT_PLATFORM}.title`)}
              onPress={() => onStep("shortcut")}
            />
          </>
        )}
        <MenuItem
          icon={Upload}
          label={t("transfer.export.title")}
          onPress={() => onStep("export")}
        />
        {canManageGroup(role) && <ImportMenuItem onClose={onClose} />}
        {canManageGroup(role) ? (
          <MenuItem
            icon={Trash}
            isDestructive
            label={t("groups.delete")}
            onPress={() => onStep("delete")}
          />
        ) : (
          <MenuItem
            icon={LogOut}
            isDestructive
            label={t("groups.leave")}
            onPress={() => onStep("leave")}
          />
        )}
      </Column>
      <Button label={t("common.cancel")} onPress={onClose} variant="neutral" />
    </>
  );
}

function GroupMenuDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { id, name } = useCurrentGroup();
  const [step, setStep] = useState<MenuStep>("items");
  const titles = {
    items: name,
    shortcut: t(`voice.${SHORTCUT_PLATFORM}.title`),
    export: t("transfer.export.title"),
    delete: t("groups.deleteTitle"),
    leave: t("groups.leaveTitle"),
  };
  return (
    <Dialog onClose={onClose} title={titles[step]}>
      {step === "items" && <MenuItems onClose={onClose} onStep={setStep} />}
      {step === "shortcut" && <ShortcutSetup onClose={onClose} />}
      {step === "export" && <ExportChoices onClose={onClose} />}
      {step === "delete" && (
        <Confirmation
          confirmLabel={t("common.delete")}
          message={t("groups.deleteMessage", { name })}
          onClose={onClose}
          onConfirm={() => engine.deleteGroup(id)}
        />
      )}
      {step === "leave" && (
        <Confirmation
          confirmLabel={t("groups.leave")}
          message={t("groups.leaveMessage", { name })}
          onClose={onClose}
          onConfirm={() => engine.leaveGroup(id)}
        />
      )}
    </Dialog>
  );
}

export function GroupMenuButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t("groups.menu")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <GroupMenuDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
