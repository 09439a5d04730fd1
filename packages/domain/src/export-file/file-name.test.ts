import { expect, test } from "vitest";

import { createExportFileName } from "./file-name";

test.each([
  ["Würfel 1/2", "Würfel-1-2"],
  ['../..\\a:b*c?"<d>|#%', "a-b-c-d"],
  ["पोकर रात", "पोकर-रात"],
  ["Poker\u202Eexe", "Poker-exe"],
  ["♠️🎲", "Potright"],
])("the group %s gets a file name that starts with %s", (groupName, expected) => {
  expect(createExportFileName(groupName, "2027-01-08", "json")).toBe(`${expected}_2027-01-08.json`);
});
