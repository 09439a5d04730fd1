import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
  closeOpenGame,
  fillAmounts,
  fillField,
  pressButton,
  setUpEntry,
  setUpGroup,
} from "./helpers/actions";

const HOUR_MS = 3_600_000;

/** Selects the UTC time `isoTime` in the platform's picker of the field `label`. */
async function pickValue(label: string, isoTime: string) {
  await pressButton(label);
  const picker =
    Platform.OS === "ios"
      ? screen.UNSAFE_getByType("DateTimePicker").props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, new Date(isoTime)));
  if (Platform.OS === "ios") await pressButton("Done");
}

test("the platform's pickers set the date, the time and the duration", async () => {
  const { readServerGames } = await setUpEntry();
  await pickValue("Date", "2026-12-24T12:00:00Z");
  await pickValue("Time", "2000-01-01T19:45:00Z");
  await pickValue("Duration", "2000-01-01T03:20:00Z");
  await pressButton("Save");
  expect(await readServerGames()).toMatchObject([
    { startedAt: expect.stringMatching(/^2026-12-24T19:45/), durationMin: 200 },
  ]);
});

test("the duration runs up to the close, also after a rebuy was noted", async () => {
  await setUpGroup();
  await pressButton("Start game");
  await pressButton("Note a rebuy");
  await fillField("Rebuy for Ann", "20");
  await pressButton("Done");
  jest.setSystemTime(Date.now() + 2.5 * HOUR_MS);
  await closeOpenGame();
  expect(screen.getByRole("button", { name: "Duration" })).toHaveTextContent("2 h 30 min");
});

test("a game left open for days asks about its duration", async () => {
  await setUpGroup();
  await pressButton("Start game");
  jest.setSystemTime(Date.now() + 72 * HOUR_MS);
  await closeOpenGame();
  expect(screen.getByText("How long did you play?")).toBeOnTheScreen();
  await pressButton("4 h");
  expect(screen.getByRole("button", { name: "Duration" })).toHaveTextContent("4 h");
});

test.each([
  ["keeps running after one early gain", "3", "2 h"],
  ["stops once the pot is distributed", "15", "0 min"],
])("the duration of a draft %s", async (_name, gain, expected) => {
  await setUpEntry();
  await fillAmounts("5", { Ann: gain });
  await pressButton("Back");
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  await closeOpenGame();
  expect(screen.getByRole("button", { name: "Duration" })).toHaveTextContent(expected);
});

test("a date in the future gets a warning", async () => {
  await setUpEntry();
  await pickValue("Date", "2072-01-01T12:00:00Z");
  expect(screen.getByText("This date is in the future")).toBeOnTheScreen();
});
