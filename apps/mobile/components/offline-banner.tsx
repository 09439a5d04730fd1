import { useSyncStatus } from "@potright/client";
import { Banner } from "@potright/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

export function OfflineBanner() {
  const { t } = useTranslation();
  const { isOffline } = useSyncStatus();
  return isOffline ? <Banner icon={CloudOff} message={t("sync.offline")} /> : null;
}
