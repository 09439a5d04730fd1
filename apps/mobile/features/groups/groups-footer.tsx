import { FooterBar, Row } from "@potright/ui";

import { SubscribeButton } from "../sharing/subscribe-button";
import { ImportButton } from "../transfer/import-buttons";

export function GroupsFooter() {
  return (
    <FooterBar>
      <Row flexWrap="wrap" gap={8}>
        <SubscribeButton />
        <ImportButton />
      </Row>
    </FooterBar>
  );
}
