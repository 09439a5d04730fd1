import { Button, CONTROL_HEIGHT, CONTROL_RADIUS } from "@potright/ui";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";

import { useServices } from "../../services/app-services";

export function SignInButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { name } = useServices().identityProvider;
  const isDark = useColorScheme() === "dark";
  if (name !== "apple" || isBusy)
    return <Button isBusy={isBusy} label={t(`account.signIn.${name}`)} onPress={onPress} />;

  // App Review expects Apple's own button.
  return (
    <AppleAuthenticationButton
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      cornerRadius={CONTROL_RADIUS}
      onPress={onPress}
      style={{ height: CONTROL_HEIGHT }}
    />
  );
}
