import { buildGroup } from "../api/helpers/builders";
import { fillAmounts, fillField, setUpEntry } from "./helpers/actions";

const mockRenders: string[] = [];

jest.mock("@potright/ui", () => {
  const ui = jest.requireActual("@potright/ui");
  const recordRenders = (Component, describeProps) => (props) => {
    mockRenders.push(describeProps(props));
    return <Component {...props} />;
  };
  return {
    ...ui,
    FormLayout: recordRenders(ui.FormLayout, () => "form"),
    NumberInput: recordRenders(ui.NumberInput, ({ label }) => label),
    Stepper: recordRenders(ui.Stepper, ({ label }) => label),
    DateTimeInput: recordRenders(ui.DateTimeInput, ({ label }) => label),
    PlayerChip: recordRenders(ui.PlayerChip, ({ name }) => `Rank of ${name}`),
  };
});

test("a keystroke among 20 players re-renders only its own row and the ranks that changed", async () => {
  const names = Array.from({ length: 20 }, (_, index) => `P${index + 1}`);
  await setUpEntry({ group: buildGroup(names) });
  await fillAmounts(
    "500",
    Object.fromEntries(names.map((name, index) => [name, String(10 * (index + 1))])),
  );

  mockRenders.length = 0;
  await fillField("Gain for P1", "25");
  expect(new Set(mockRenders)).toEqual(new Set(["Gain for P1", "Rank of P1", "Rank of P2"]));
});
