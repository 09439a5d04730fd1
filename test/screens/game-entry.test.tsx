import { fireEvent, screen, within } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { AccessibilityInfo, Platform, TextInput } from "react-native";

import { fillAmounts, fillField, pressButton, setSwitch, setUpEntry } from "./helpers/actions";
import { advanceTime } from "./helpers/device";

const getFooter = () => within(screen.getByTestId("game-entry-footer"));

describe("the footer", () => {
  test("shows how the pot is made up", async () => {
    await setUpEntry();
    await fillField("Bet per player", "20");
    await pressButton("Increase guests");
    await setSwitch("Rebuys", true);
    await pressButton("Add a rebuy for Guests");
    expect(getFooter().getByText("Pot 100 = 4 × 20 + 20 in rebuys")).toBeOnTheScreen();
  });

  test("is announced to screen readers", async () => {
    await setUpEntry();
    await fillAmounts("5", { Ann: "7" });
    await advanceTime(1000);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("8 to distribute");
  });

  test("gives the remainder to the focused player", async () => {
    await setUpEntry();
    await fillAmounts("5", { Ann: "4.10", Ben: "10" });
    fireEvent(screen.getByLabelText("Gain for Ben"), "focus");
    await pressButton("Rest to Ben");
    expect(screen.getByLabelText("Gain for Ben")).toHaveDisplayValue("10.90");
  });

  test("does not offer the remainder to a player when there are guests", async () => {
    await setUpEntry();
    await fillField("Bet per player", "5");
    await fillField("Guests", "1");
    fireEvent(screen.getByLabelText("Gain for Ben"), "focus");
    expect(screen.queryByText("Rest to Ben")).toBeNull();
  });
});

test("ranks follow the typed gains while the rows keep their order", async () => {
  await setUpEntry();
  await fillAmounts("5", { Ann: "1", Ben: "7", Cy: "7" });
  expect(screen.getAllByLabelText(/^Rank of/).map((badge) => badge.props["aria-label"])).toEqual([
    "Rank of Ann: 3",
    "Rank of Ben: 1",
    "Rank of Cy: 1",
  ]);
});

test("a gain is ignored while its player is absent and returns afterwards", async () => {
  await setUpEntry();
  await fillAmounts("5", { Ann: "7" });
  await setSwitch("Ann absent", true);
  expect(getFooter().getByText("10 to distribute")).toBeOnTheScreen();
  await setSwitch("Ann absent", false);
  expect(screen.getByLabelText("Gain for Ann")).toHaveDisplayValue("7");
});

test("a gain field opens the decimal pad with a Next key", async () => {
  await setUpEntry();
  expect(screen.getByLabelText("Gain for Ann").props).toMatchObject({
    inputMode: "decimal",
    returnKeyType: "next",
  });
});

test("focusing a gain selects its text", async () => {
  await setUpEntry();
  await fillField("Gain for Ann", "120");
  const field = screen.getByLabelText("Gain for Ann");
  fireEvent(field, "focus");
  expect([field.props.selectTextOnFocus, TextInput.prototype.setSelection.mock.calls]).toEqual(
    Platform.select({ ios: [true, []], android: [false, [[0, 3]]] }),
  );
});

test("a switch passes its name to the native view", async () => {
  await setUpEntry();
  expect(screen.getByLabelText("Ann absent")).toHaveProp("accessibilityLabel", "Ann absent");
});

describe("saving", () => {
  test("is blocked by an unreadable amount, which keeps its text", async () => {
    const { readServerGames } = await setUpEntry();
    await fillAmounts("5", { Ann: "1e3" });
    await pressButton("Save");
    expect(screen.getByText("Enter an amount, such as 20 or 7.50")).toBeOnTheScreen();
    expect(screen.getByLabelText("Gain for Ann")).toHaveDisplayValue("1e3");
    expect(notificationAsync).toHaveBeenLastCalledWith("error");
    expect(await readServerGames()).toMatchObject([{ state: "open" }]);
  });

  test("is not blocked by an absent player's unreadable amount", async () => {
    const { readServerGames } = await setUpEntry();
    await fillAmounts("5", { Ann: "abc" });
    await setSwitch("Ann absent", true);
    await pressButton("Save");
    expect(await readServerGames()).toMatchObject([{ state: "closed" }]);
  });

  test("is blocked when nobody is present", async () => {
    const { readServerGames } = await setUpEntry();
    for (const name of ["Ann", "Ben", "Cy"]) await setSwitch(`${name} absent`, true);
    await pressButton("Save");
    expect(getFooter().getByText("At least one player must be present")).toBeOnTheScreen();
    expect(await readServerGames()).toMatchObject([{ state: "open" }]);
  });

  test("includes the text typed just before the tap", async () => {
    await setUpEntry();
    await fillField("Bet per player", "5");
    fireEvent.changeText(screen.getByLabelText("Gain for Ann"), "15");
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await advanceTime();
    expect(screen.getByText("Ann won 10")).toBeOnTheScreen();
  });

  test("writes once on a double tap", async () => {
    const { ownerCalls, groupId } = await setUpEntry();
    const readVersion = async () => (await ownerCalls.pullGroup(groupId, null)).group.version;
    const versionBefore = await readVersion();
    const saveButton = screen.getByRole("button", { name: "Save" });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(await readVersion()).toBe(versionBefore + 1);
  });

  test("plays a haptic", async () => {
    await setUpEntry();
    notificationAsync.mockClear();
    await pressButton("Save");
    expect(notificationAsync.mock.calls).toEqual([["success"]]);
  });

  test("keeps the form and says so when the storage fails", async () => {
    const { device } = await setUpEntry();
    await fillAmounts("5", { Ann: "15" });
    jest.spyOn(device.storage, "setItem").mockRejectedValue(new Error("Storage is full"));
    await pressButton("Save");
    expect(screen.getByText(/Couldn’t save on this device/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Gain for Ann")).toHaveDisplayValue("15");
  });

  test("a grouped entry shows its count and does not multiply the bet", async () => {
    await setUpEntry();
    await fillField("Games played", "3");
    await fillAmounts("5", { Ann: "15" });
    await pressButton("Save");
    expect(screen.getByTestId("game-row")).toHaveTextContent(/Ann won 10.*3 games$/);
  });
});
