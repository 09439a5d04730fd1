import type { GroupStats } from "@potright/domain";
import { CARD_RADIUS, Row, Text } from "@potright/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../lib/formats";
import { describeEntryCount, formatNumber } from "./stats-text";

function GroupFigure({ label, value, note }: { label: string; value: string; note?: string }) {
  return (
    <View accessible style={{ maxWidth: "100%" }}>
      <Text color="onFillMuted" variant="caption">
        {label}
      </Text>
      <Text color="onFill" tabular variant="figure">
        {value}
      </Text>
      {note && (
        <Text color="onFillMuted" variant="caption">
          {note}
        </Text>
      )}
    </View>
  );
}

export function GroupStatsCard({ stats }: { stats: GroupStats }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { gameCount, totalBet, averageGuestCount } = stats;
  return (
    <Row
      alignItems="flex-start"
      backgroundColor="navy"
      borderRadius={CARD_RADIUS}
      flexWrap="wrap"
      gap={12}
      justifyContent="space-between"
      padding={16}
      testID="group-stats"
    >
      <GroupFigure
        label={t("standings.stats.games")}
        note={describeEntryCount(t, formats, stats)}
        value={formatNumber(formats, gameCount)}
      />
      <GroupFigure label={t("standings.stats.totalBet")} value={formats.formatAmount(totalBet)} />
      <GroupFigure
        label={t("standings.stats.averageGuests")}
        value={formatNumber(formats, averageGuestCount)}
      />
    </Row>
  );
}
