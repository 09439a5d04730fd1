import { buildBalanceTable } from "@potright/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";

import {
  buildClosedGame,
  buildGameWrite,
  buildGroup,
  buildOpenGame,
} from "../api/helpers/builders";
import { openTab, pressButton, setUpGroup } from "./helpers/actions";
import { advanceTime } from "./helpers/device";

jest.mock("@potright/domain", () => {
  const domain = jest.requireActual("@potright/domain");
  return { ...domain, buildBalanceTable: jest.fn(domain.buildBalanceTable) };
});

const GROUP = buildGroup();
const GAMES = [
  buildClosedGame(GROUP, { startedAt: "2025-06-06T20:00:00+02:00", gamesPlayed: 3 }),
  buildClosedGame(GROUP, { startedAt: "2026-03-06T20:00:00+01:00", gains: [400], guestCount: 1 }),
];

async function setUpTab(tabName, games = GAMES) {
  const context = await setUpGroup({ group: GROUP, games });
  await openTab(tabName);
  return context;
}

async function selectOption(name) {
  fireEvent.press(screen.getByRole("radio", { name }));
  await advanceTime();
}

async function addGameElsewhere({ ownerCalls, groupId }) {
  const { group } = await ownerCalls.pullGroup(groupId, null);
  await ownerCalls.writeGame(groupId, buildGameWrite(buildClosedGame(group)));
  await advanceTime();
}

function setFontScale(fontScale) {
  act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } }));
}

test.each([
  ["Scoreboard", "No games yet"],
  ["Charts", "Not enough games"],
  ["Stats", "No games yet"],
])("%s does not count an open game", async (tabName, expected) => {
  await setUpTab(tabName, [buildOpenGame()]);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("the scoreboard's totals follow the group's order and end with the guests", async () => {
  await setUpTab("Scoreboard");
  const totals = screen.getAllByLabelText(/^Total for /);
  ["Ann: −6", "Ben: 2", "Cy: 3", "Guests: 1"].forEach((expected, index) => {
    expect(totals[index]).toHaveAccessibleName(`Total for ${expected}`);
  });
});

test("a scoreboard cell is labelled with its player", async () => {
  await setUpTab("Scoreboard");
  expect(screen.getByLabelText("Ann: −5")).toHaveTextContent("−5");
});

test("scoreboard rows grow with the system's text size", async () => {
  await setUpTab("Scoreboard");
  const getRowHeight = () =>
    StyleSheet.flatten(screen.getAllByTestId("scoreboard-row")[0].props.style).height;
  setFontScale(1);
  const defaultHeight = getRowHeight();
  setFontScale(2);
  expect(getRowHeight()).toBe(2 * defaultHeight);
});

test("lines of the same colour differ by dash pattern", async () => {
  await setUpTab("Charts");
  const playerLines = screen.getAllByTestId("chart-line").slice(0, GROUP.players.length);
  const dashPatterns = playerLines.map((line) => String(line.props.strokeDasharray));
  expect(new Set(dashPatterns).size).toBe(GROUP.players.length);
});

test("a single year is drawn as points", async () => {
  await setUpTab("Charts", [buildClosedGame(GROUP), buildClosedGame(GROUP)]);
  await selectOption("Per year");
  expect(screen.getAllByTestId("chart-dots")).toHaveLength(GROUP.players.length);
});

test("the legend reads out the values of the previous game", async () => {
  await setUpTab("Charts");
  await pressButton("Previous game");
  expect(screen.getByRole("checkbox", { name: "Ann: −5" })).toBeOnTheScreen();
});

test("stats show games and entries where they differ", async () => {
  await setUpTab("Stats");
  expect(screen.getAllByTestId("player-stats")[0]).toHaveAccessibleName(
    "Cy, Rank 1, Total 3, 4 games attended in 2 entries, Wins 2, Average 1.50, Best 3, Worst 0",
  );
});

test("the filter returns to all years when the selected year loses its last game", async () => {
  const { ownerCalls, groupId } = await setUpTab("Stats");
  await pressButton("Year: All years");
  await selectOption("2025");
  expect(screen.getByRole("button", { name: "Year: 2025" })).toBeOnTheScreen();

  const { records } = await ownerCalls.pullGroup(groupId, null);
  const { game, writeId } = records.find((record) => record.game.startedAt.startsWith("2025"));
  await ownerCalls.writeGame(
    groupId,
    buildGameWrite({ id: game.id, state: "deleted" }, { baseWriteId: writeId }),
  );
  await advanceTime();
  expect(screen.getByRole("button", { name: "Year: All years" })).toBeOnTheScreen();
});

test.each(["Scoreboard", "Charts", "Stats"])(
  "a hidden %s tab is recomputed only when it is shown again",
  async (tabName) => {
    const context = await setUpTab(tabName);
    await openTab("Games");
    buildBalanceTable.mockClear();
    await addGameElsewhere(context);
    expect(buildBalanceTable).not.toHaveBeenCalled();
    await openTab(tabName);
    expect(buildBalanceTable).toHaveBeenCalledTimes(1);
  },
);
