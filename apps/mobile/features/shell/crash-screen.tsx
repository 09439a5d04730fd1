import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../services/app-services";
import { FailureScreen } from "./failure-screen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportCrash(error), [crashReporter, error]);
  return (
    <FailureScreen
      description={t("errors.crashDescription")}
      onRetry={retry}
      title={t("errors.crashTitle")}
    />
  );
}
