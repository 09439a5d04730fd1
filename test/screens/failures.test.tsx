import { createCrashReporter } from "@potright/mobile/platform/crash-reporter";
import { screen } from "@testing-library/react-native";

import { buildClosedGame, buildGroup } from "../api/helpers/builders";
import { pressButton, selectMenuItem, setUpGroup, signInWithGroup } from "./helpers/actions";
import { advanceTime, restartApp } from "./helpers/device";

jest.mock("@potright/mobile/features/game-result/payment-list", () => ({
  PaymentList: (props) => {
    throw new TypeError(`Cannot render ${JSON.stringify(props)}`);
  },
}));

const group = buildGroup(["Annabelle", "Benedikt", "Cyprian"]);

/** Opens the share screen and then a result, whose render throws. */
async function crashResultScreen() {
  const envelopes: unknown[] = [];
  const context = await setUpGroup({
    group,
    games: [buildClosedGame(group, { gains: [987_654_321, 0, 0] })],
  });
  context.device.crashReporter = createCrashReporter(
    { sentryDsn: "https://key@sentry.invalid/1" },
    () => ({
      send: async (envelope) => {
        envelopes.push(envelope);
        return {};
      },
      flush: async () => true,
    }),
  );
  await selectMenuItem("Share");
  await pressButton("Back");

  const consoleSpy = jest.spyOn(console, "error").mockImplementation(() => {});
  await pressButton(/won/);
  await advanceTime(5000);
  consoleSpy.mockRestore();
  return { ...context, report: JSON.stringify(envelopes) };
}

test("a crash report holds no name, amount, share code or id", async () => {
  const { report, groupId, userId, ownerCalls } = await crashResultScreen();
  const pull = await ownerCalls.pullGroup(groupId, null);
  const privateValues = [
    group.name,
    groupId,
    userId,
    pull.sharing.shareCode,
    "987654321",
    "9,876,543",
    ...pull.group.players.flatMap(({ id, name }) => [id, name]),
  ];

  expect(report).toContain("TypeError");
  expect(privateValues.filter((value) => report.includes(value))).toEqual([]);
});

test("the error boundary offers a retry that brings the app back", async () => {
  await crashResultScreen();
  await pressButton("Try again");
  expect(screen.getByText(group.name)).toBeOnTheScreen();
});

test("an unreadable token store offers a retry instead of signing out", async () => {
  const { device, groupName } = await signInWithGroup();
  jest
    .spyOn(device.tokenStore, "readToken")
    .mockRejectedValueOnce(new Error("The keychain is locked"));
  await restartApp(device);
  await pressButton("Try again");
  expect(screen.getByText(groupName)).toBeOnTheScreen();
});

test("an expired session leads to the sign-in screen", async () => {
  const { device } = await signInWithGroup();
  device.server.state.userIdsByToken.clear();
  await advanceTime(10_000);
  expect(screen.getByText(/^Your sign-in has expired/)).toBeOnTheScreen();
});
