import { Column, Header, IconButton } from "@potright/ui";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { navigateBack } from "../lib/navigation";
import { OfflineBanner } from "./offline-banner";

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows a back button, which leads here when there is no history. */
  parentPath?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The frame of every signed-in screen: header, offline banner and body. */
export function Screen({ title, subtitle, parentPath, actions, children }: ScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const backButton = parentPath && (
    <IconButton
      icon={ChevronLeft}
      label={t("common.back")}
      onPress={() => navigateBack(parentPath)}
    />
  );
  return (
    <Column
      flex={1}
      paddingLeft={insets.left}
      paddingRight={insets.right}
      paddingTop={insets.top}
      role="main"
    >
      <Header actions={actions} backButton={backButton} subtitle={subtitle} title={title} />
      <OfflineBanner />
      {children}
    </Column>
  );
}
