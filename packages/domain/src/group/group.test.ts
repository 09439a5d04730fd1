import { describe, expect, onTestFinished, test, vi } from "vitest";

import { buildId } from "../test/game-builders";
import { playersSchema } from "./group";
import { applyGroupEdit, diffGroups } from "./group-edit";
import { playerNameSchema } from "./names";
import { pickPlayerColor, PLAYER_COLORS } from "./player-colors";
import { generateShareCode, shareCodeSchema } from "./share-code";

const buildPlayers = (names) =>
  names.map((name, index) => ({ id: buildId(index), name, color: "#1E7FE0" }));
const getMessages = (result) => result.error?.issues.map((issue) => issue.message);

describe("names", () => {
  test.each([
    ["Ann", " ann "],
    ["Zoë", "Zoe\u0308"],
    ["Strauß", "STRAUSS"],
    ["Ａｎｎ", "Ann"],
  ])("%j and %j collide", (...names) => {
    expect(getMessages(playersSchema.safeParse(buildPlayers(names)))).toEqual(["nameTaken"]);
  });

  test("the length counts characters, not UTF-16 units", () => {
    expect(playerNameSchema.safeParse("🃏".repeat(30)).success).toBe(true);
  });

  test.each([
    ["a".repeat(31), "playerNameTooLong"],
    ["  ", "nameRequired"],
    ["\u200B", "nameRequired"],
    ["A\u0000n", "nameInvalid"],
    ["Ann\uD83C", "nameInvalid"],
  ])("%j is refused with %s", (name, message) => {
    expect(getMessages(playerNameSchema.safeParse(name))).toEqual([message]);
  });
});

describe("edits", () => {
  const group = { id: buildId(99), name: "Tuesday", players: buildPlayers(["Ann", "Ben", "Cy"]) };
  const [ann, ben, cy] = group.players;

  test("a diff holds only the changed fields", () => {
    expect(diffGroups(group, { ...group, players: [ann, { ...ben, color: "#000" }, cy] })).toEqual({
      players: [{ id: ben.id, color: "#000" }],
    });
  });

  test("an unchanged group has no diff", () => {
    expect(diffGroups(group, structuredClone(group))).toBeNull();
  });

  test("applying a diff reproduces swapped names and a new order", () => {
    const expected = {
      ...group,
      name: "Friday",
      players: [cy, { ...ann, name: "Ben" }, { ...ben, name: "Ann" }],
    };
    expect(applyGroupEdit(group, diffGroups(group, expected))).toEqual({
      ok: true,
      value: expected,
    });
  });

  test.each([
    [{ playerOrder: [ann.id, ben.id] }, "player_set_mismatch"],
    [{ playerOrder: [ann.id, ben.id, ben.id] }, "player_set_mismatch"],
    [{ players: [{ id: buildId(7), name: "Di" }] }, "player_set_mismatch"],
    [{ players: [{ id: ann.id, name: "ben" }] }, "player_name_taken"],
  ])("the edit %j is refused with %s", (edit, code) => {
    expect(applyGroupEdit(group, edit)).toMatchObject({ ok: false, error: { code } });
  });
});

describe("colours", () => {
  const palette = PLAYER_COLORS.map((color) => color.hex);

  test("an unused colour is picked first", () => {
    expect(pickPlayerColor([palette[0].toLowerCase(), palette[2]])).toBe(palette[1]);
  });

  test("colours repeat in order after the twelfth player", () => {
    expect(pickPlayerColor([...palette, palette[0]])).toBe(palette[1]);
  });
});

describe("share codes", () => {
  test("case, spaces and dashes are ignored", () => {
    expect(shareCodeSchema.parse(" abcd – ef-23 ")).toBe("ABCDEF23");
  });

  test("a very long code is refused without being normalized", () => {
    const normalize = vi.spyOn(String.prototype, "normalize");
    onTestFinished(() => normalize.mockRestore());

    const result = shareCodeSchema.safeParse(`a${"\u0301\u0323".repeat(1000)}`);

    expect(normalize).not.toHaveBeenCalled();
    expect(getMessages(result)).toEqual(["shareCodeMalformed"]);
  });

  test("no generated character is a look-alike", () => {
    const codes = Array.from({ length: 40 }, (_, index) =>
      generateShareCode((length) => index % length),
    );
    expect(codes.join("")).toMatch(/^[^01OIL]{320}$/);
  });
});
