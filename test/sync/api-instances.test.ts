import { expect, onTestFinished, test } from "vitest";

import { buildGroupImport } from "../api/helpers/builders";
import { startTestServer } from "../api/helpers/test-server";
import { createSubjectHttpBackend } from "./helpers/backend-targets";
import { createPhone } from "./helpers/phone";
import { saveResult } from "./helpers/scenario";

async function startInstanceWithPhone(subject, serverOptions = {}) {
  const server = await startTestServer(serverOptions);
  onTestFinished(() => server.stop());
  const phone = createPhone(createSubjectHttpBackend(server.url));
  onTestFinished(phone.killApp);
  await phone.launchApp();
  await phone.sessionManager.signIn({ identityToken: subject });
  return { phone, databaseUrl: server.databaseUrl };
}

test("results saved through one API instance reach a viewer on another within 5 seconds", async () => {
  const { phone: owner, databaseUrl } = await startInstanceWithPhone("owner");
  const { phone: viewer } = await startInstanceWithPhone("viewer", { databaseUrl });
  const groupId = await owner.engine.importAsNewGroup(buildGroupImport(0));
  await viewer.engine.subscribeToGroup(owner.group.sharing.shareCode);
  viewer.engine.watchGroup(groupId);

  // The first result may arrive with the pull that opens the socket. The others need its events.
  for (let saveIndex = 0; saveIndex < 3; saveIndex += 1) {
    const result = await saveResult(owner);
    await expect.poll(() => viewer.group.closedGames, { timeout: 5000 }).toContainEqual(result);
  }
});
