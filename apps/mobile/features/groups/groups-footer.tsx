import { FooterBar, Row } from "@potright/ui";

import { SubscribeButton } from "../sharing/subscribe-button";

export function GroupsFooter() {
  return (
    <FooterBar>
      <Row flexWrap="wrap" gap={8}>
        <SubscribeButton />
      </Row>
    </FooterBar>
  );
}
