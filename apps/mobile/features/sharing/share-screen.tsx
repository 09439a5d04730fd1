import { EmptyState, ScrollColumn, Section, Text } from "@potright/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/screen";
import { getGroupPath } from "../../lib/navigation";
import { useCurrentGroup } from "../groups/current-group";
import { MemberCard } from "./member-card";
import { ShareCodeCard } from "./share-code-card";

export function ShareScreen() {
  const { t } = useTranslation();
  const { id, sharing } = useCurrentGroup();
  const subscribers = sharing?.members.filter((member) => member.role !== "owner") ?? [];
  return (
    <Screen parentPath={getGroupPath(id)} title={t("sharing.title")}>
      {sharing ? (
        <ScrollColumn>
          <ShareCodeCard groupId={id} shareCode={sharing.shareCode} />
          <Section title={t("sharing.members")}>
            {subscribers.length === 0 && <Text color="textMuted">{t("sharing.noMembers")}</Text>}
            {subscribers.map((member) => (
              <MemberCard groupId={id} key={member.userId} member={member} />
            ))}
          </Section>
        </ScrollColumn>
      ) : (
        <EmptyState
          description={t("sharing.unsyncedDescription")}
          icon={CloudOff}
          title={t("sharing.unsyncedTitle")}
        />
      )}
    </Screen>
  );
}
