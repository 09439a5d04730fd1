import { expect, test } from "vitest";

import { listReplaceTargets } from "./replace-targets";

function buildGroup(id, name, { role = "owner", playerCount = 3 } = {}) {
  return { id, name, role, players: Array(playerCount).fill({}) };
}

const fileGroup = buildGroup("source", "Tuesday");

function listSuggestedIds(groups) {
  return listReplaceTargets(groups, fileGroup)
    .filter(({ isSuggested }) => isSuggested)
    .map(({ group }) => group.id);
}

test("the group with the file's id is suggested over one with its name", () => {
  const groups = [buildGroup("copy", "Tuesday"), buildGroup("source", "Renamed")];
  expect(listSuggestedIds(groups)).toEqual(["source"]);
});

test("without an id match the group with the file's name is suggested", () => {
  const groups = [buildGroup("other", "Friday"), buildGroup("copy", "TUESDAY")];
  expect(listSuggestedIds(groups)).toEqual(["copy"]);
});

test("a group that the user does not own is not listed", () => {
  const groups = [buildGroup("source", "Tuesday", { role: "editor" })];
  expect(listReplaceTargets(groups, fileGroup)).toEqual([]);
});

test("the suggestion is first and groups with another player count are last", () => {
  const groups = [
    buildGroup("larger", "A", { playerCount: 4 }),
    buildGroup("other", "B"),
    fileGroup,
  ];
  const ids = listReplaceTargets(groups, fileGroup).map(({ group }) => group.id);
  expect(ids).toEqual(["source", "other", "larger"]);
});
