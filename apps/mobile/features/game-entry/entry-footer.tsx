import { toCents } from "@potright/domain";
import {
  Button,
  Column,
  FIXED_CONTROL_MAX_FONT_SCALE,
  FooterBar,
  Icon,
  MIN_TOUCH_SIZE,
  Row,
  Text,
  useAnnouncement,
} from "@potright/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Coins from "lucide-react-native/icons/coins";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../lib/formats";
import { useStore } from "../../lib/store";
import { playHaptic } from "../../platform/haptics";
import { describePot } from "../game-result/result-text";
import { useEntryForm, useLiveResult } from "./entry-form-provider";
import { getFooterStatus } from "./footer-status";

const STATUS_STYLES = {
  invalid: { color: "negative", icon: CircleAlert },
  error: { color: "negative", icon: TriangleAlert },
  guests: { color: "accent", icon: Users },
  pending: { color: "warning", icon: Coins },
  balanced: { color: "positive", icon: CircleCheck },
} as const;

function RemainderStatus() {
  const { t } = useTranslation();
  const { kind, message, detail } = getFooterStatus(
    t,
    useFormats(),
    useLiveResult((liveResult) => liveResult),
  );
  const { color, icon } = STATUS_STYLES[kind];

  useAnnouncement(detail ? `${message}, ${detail}` : message);
  useEffect(() => {
    if (kind === "error") playHaptic("warning");
  }, [kind]);

  return (
    <Row flex={1} gap={8} role="status">
      <Icon color={color} size={22} source={icon} />
      <Column flex={1}>
        <Text
          color={color}
          maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
          tabular
          variant={kind === "invalid" ? "strong" : "heading"}
        >
          {message}
        </Text>
        {detail && (
          <Text maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE} tabular variant="label">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function PotSummary() {
  const { t } = useTranslation();
  const formats = useFormats();
  const description = useLiveResult(({ amounts, result }) =>
    describePot(t, formats, amounts, result),
  );
  return (
    <Text
      color="textMuted"
      flex={1}
      maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
      tabular
      variant="caption"
    >
      {description}
    </Text>
  );
}

/** Adds the remainder to the gain of the focused player. */
function GiveRemainderButton() {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormats();
  const { form, focusedPlayerStore } = useEntryForm();
  const player = useStore(focusedPlayerStore, (focusedPlayer) => focusedPlayer);
  const balancingGain = useLiveResult(({ amounts, result, hasInvalidField }) => {
    const entry = result.entries.find(({ playerId, absent }) => playerId === player?.id && !absent);
    if (!entry || hasInvalidField || amounts.guestCount > 0 || result.remainder <= 0) return null;
    return toCents(entry.gain + result.remainder);
  });
  if (!player || balancingGain === null) return null;

  return (
    <Column maxWidth="50%">
      <Button
        isCompact
        label={t("entry.giveRest", { name: player.name })}
        onPress={() =>
          form.setValue(`entries.${player.id}.gain`, formatAmountInput(balancingGain), {
            shouldValidate: true,
          })
        }
        variant="secondary"
      />
    </Column>
  );
}

export function EntryFooter({ saveButton }: { saveButton: ReactNode }) {
  return (
    <FooterBar testID="game-entry-footer">
      <Row gap={8} marginBottom={6} marginTop={-4} minHeight={MIN_TOUCH_SIZE}>
        <PotSummary />
        <GiveRemainderButton />
      </Row>
      <Row gap={8}>
        <RemainderStatus />
        <Column minWidth={88}>{saveButton}</Column>
      </Row>
    </FooterBar>
  );
}
