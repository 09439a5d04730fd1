import { useSessionManager, useSessionState } from "@potright/client";
import type { CreateSessionRequest } from "@potright/domain";
import { Column, Notice, ScrollColumn, Text } from "@potright/ui";
import Info from "lucide-react-native/icons/info";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import logo from "../../assets/logo.png";
import { useAsyncAction } from "../../lib/use-async-action";
import { useServices } from "../../services/app-services";
import { SignInButton } from "./sign-in-button";

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { identityProvider } = useServices();
  const sessionManager = useSessionManager();
  const session = useSessionState();

  const [signIn, isSigningIn] = useAsyncAction(
    async (redirectCredential?: CreateSessionRequest) => {
      const credential =
        redirectCredential ??
        (await identityProvider.requestCredential(await sessionManager.createNonce()));
      if (credential) await sessionManager.signIn(credential);
    },
    { fallbackMessage: t("account.signInFailed") },
  );

  const completeRedirect = useEffectEvent(() => {
    const credential = identityProvider.takeRedirectCredential?.();
    if (credential) signIn(credential);
  });
  useEffect(() => completeRedirect(), []);

  return (
    <Column flex={1} paddingTop={insets.top} role="main">
      <ScrollColumn>
        <Column alignItems="center" flexGrow={1} gap={8} justifyContent="center">
          <Image
            alt=""
            aria-hidden
            source={logo}
            style={{ height: 96, marginBottom: 16, width: 96 }}
          />
          <Text aria-level={1} role="heading" variant="pageTitle">
            {t("common.appName")}
          </Text>
          <Text color="textMuted" maxWidth={270} textAlign="center">
            {t("account.tagline")}
          </Text>
        </Column>
        {session.status === "signedOut" && session.isExpired && (
          <Notice icon={Info} message={t("account.sessionExpired")} tone="accent" />
        )}
        <SignInButton isBusy={isSigningIn} onPress={() => signIn()} />
        <Text color="textMuted" textAlign="center" variant="caption">
          {t("account.signInPrivacy")}
        </Text>
      </ScrollColumn>
    </Column>
  );
}
