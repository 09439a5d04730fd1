import type { ClosedGame, Payment, Player } from "@potright/domain";
import { Card, Icon, PlayerChip, Row, Section, Text } from "@potright/ui";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../lib/formats";
import { getParty } from "../../lib/parties";
import { getOrderedPayments } from "./ordered-payments";
import { describePayment } from "./result-text";

function PaymentRow({ players, payment }: { players: readonly Player[]; payment: Payment }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormats();
  const payer = getParty(t, players, payment.payerId);
  const payee = getParty(t, players, payment.payeeId);
  return (
    <Row gap={10} testID="payment-row">
      <Row gap={2}>
        <PlayerChip color={payer.color} name={payer.name} size={24} />
        <Icon color="textMuted" size={14} source={ArrowRight} />
        <PlayerChip color={payee.color} name={payee.name} size={24} />
      </Row>
      <Row columnGap={8} flex={1} flexWrap="wrap" justifyContent="flex-end">
        <Text flexBasis={100} flexGrow={1}>
          {describePayment(t, players, payment)}
        </Text>
        <Text tabular variant="rowTitle">
          {formatAmount(payment.amount)}
        </Text>
      </Row>
    </Row>
  );
}

/** Renders nothing for a flagged game. */
export function PaymentList({ players, game }: { players: readonly Player[]; game: ClosedGame }) {
  const { t } = useTranslation();
  // The search is exponential in the number of parties, so it runs after the screen's first frame.
  const deferredGame = useDeferredValue<ClosedGame | null>(game, null);
  const payments = useMemo(
    () => deferredGame && getOrderedPayments(players, deferredGame),
    [players, deferredGame],
  );
  if (!payments || deferredGame !== game) return null;

  return (
    <Section title={t("games.result.payments")}>
      <Card gap={14}>
        {payments.length === 0 && <Text color="textMuted">{t("games.result.noPayments")}</Text>}
        {payments.map((payment) => (
          <PaymentRow key={payment.payerId + payment.payeeId} payment={payment} players={players} />
        ))}
      </Card>
    </Section>
  );
}
