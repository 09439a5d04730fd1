import { afterAll, beforeEach, describe, expect, it } from "vitest";

import { signIn } from "./helpers/api-client";
import { addMember, createOwnedGroup, getShareCode, pullGroup } from "./helpers/group-calls";
import { startTestServer } from "./helpers/test-server";

const server = await startTestServer();
afterAll(server.stop);

let owner, group, member, shareCode, memberPath;
beforeEach(async () => {
  ({ owner, group } = await createOwnedGroup(server.url));
  member = await addMember(owner, group.id, "editor");
  shareCode = await getShareCode(owner, group.id);
  memberPath = `/groups/${group.id}/members/${member.user.id}`;
});

describe("subscribing", () => {
  it("adds a viewer, whatever the code's case and separators", async () => {
    const subscriber = await signIn(server.url);
    const typedCode = ` ${shareCode.slice(0, 4)}-${shareCode.slice(4)}`.toLowerCase();

    const subscription = await subscriber.fetchData("POST", "/subscribe", { shareCode: typedCode });

    expect(subscription).toEqual({ groupId: group.id, status: "subscribed" });
    expect((await pullGroup(subscriber, group.id)).role).toBe("viewer");
  });

  it("keeps the role of an existing member", async () => {
    const { status } = await member.fetchData("POST", "/subscribe", { shareCode });

    expect(status).toBe("already_subscribed");
    expect((await pullGroup(member, group.id)).role).toBe("editor");
  });

  it("tells the owner that the group is their own", async () => {
    expect((await owner.fetchData("POST", "/subscribe", { shareCode })).status).toBe("own_group");
  });

  it("brings a removed editor back as a viewer", async () => {
    await owner.fetchData("DELETE", memberPath);

    await member.fetchData("POST", "/subscribe", { shareCode });

    expect((await pullGroup(member, group.id)).role).toBe("viewer");
  });

  it("refuses a code that has been renewed", async () => {
    await owner.fetchData("POST", `/groups/${group.id}/share-code`);

    const { error } = await member.sendRequest("POST", "/subscribe", { shareCode });

    expect(error.code).toBe("share_code_not_found");
  });
});

describe("the member list", () => {
  it("starts with the owner", async () => {
    expect((await pullGroup(owner, group.id)).sharing.members).toMatchObject([
      { userId: owner.user.id, role: "owner" },
      { userId: member.user.id, role: "editor" },
    ]);
  });

  it("refuses a change of the owner's role", async () => {
    const { error } = await owner.sendRequest(
      "PATCH",
      `/groups/${group.id}/members/${owner.user.id}`,
      { canEdit: false },
    );

    expect(error.code).toBe("forbidden");
  });

  it("refuses a change for a user who is not a member", async () => {
    const outsider = await signIn(server.url);

    const { error } = await owner.sendRequest(
      "PATCH",
      `/groups/${group.id}/members/${outsider.user.id}`,
      { canEdit: true },
    );

    expect(error.code).toBe("member_not_found");
  });
});

it("tells a member's other device that they left", async () => {
  await member.fetchData("DELETE", memberPath);

  expect((await member.sendRequest("GET", `/groups/${group.id}`)).error.code).toBe("member_left");
});
