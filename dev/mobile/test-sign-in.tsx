import { createStore, useStore } from "@potright/mobile/lib/store";
import type { IdentityProvider } from "@potright/mobile/services/identity-provider";
import { Button, Column, Dialog } from "@potright/ui";

import { TEST_USERS } from "../test-users";
import type { IssueIdentityToken } from "./dev-backend";

type TestUser = (typeof TEST_USERS)[number];
type SelectUser = (user: TestUser | null) => void;

/** An identity provider that shows TestUserDialog instead of the platform's sign-in sheet. */
export function createTestSignIn(issueIdentityToken: IssueIdentityToken) {
  const requestStore = createStore<SelectUser | null>(null);

  const identityProvider: IdentityProvider = {
    name: "generic",
    async requestCredential(nonce) {
      const user = await new Promise<TestUser | null>((resolve) => requestStore.setState(resolve));
      requestStore.setState(null);
      return (
        user && {
          identityToken: await issueIdentityToken(user.subject, nonce),
          displayName: user.displayName,
        }
      );
    },
  };

  function TestUserDialog() {
    const selectUser = useStore(requestStore, (request) => request);
    if (!selectUser) return null;
    return (
      <Dialog onClose={() => selectUser(null)} title="Choose an account">
        <Column gap={8}>
          {TEST_USERS.map((user) => (
            <Button
              key={user.subject}
              label={user.displayName}
              onPress={() => selectUser(user)}
              variant="secondary"
            />
          ))}
        </Column>
      </Dialog>
    );
  }

  return { identityProvider, TestUserDialog };
}
