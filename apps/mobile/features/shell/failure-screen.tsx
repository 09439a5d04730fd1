import { Button, Column, EmptyState } from "@potright/ui";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

interface FailureScreenProps {
  title: string;
  description: string;
  onRetry: () => Promise<void>;
}

export function FailureScreen({ title, description, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  return (
    <Column backgroundColor="background" flex={1} role="main">
      <EmptyState
        action={<Button label={t("common.tryAgain")} onPress={() => void onRetry()} />}
        description={description}
        icon={TriangleAlert}
        title={title}
      />
    </Column>
  );
}
