import { describe, expect, it } from "vitest";

import { createWebStartLink, isStartLink, parseStartLink } from "./start-link";

const GROUP_ID = "0b9f6c1e-7a52-4d0c-9c3b-5e8f2a1d4b67";
const NONCE = "f3a1c2d4-5b6e-4f70-8a9b-0c1d2e3f4a5b";
const QUERY = `group=${GROUP_ID}&n=${NONCE}&t=1800000000000`;
const INVOCATION = { nonce: NONCE, issuedAtMs: 1_800_000_000_000 };
const EXPECTED_LINK = { kind: "start", groupId: GROUP_ID, invocation: INVOCATION };

const START_URLS = [
  `potright://start-game?${QUERY}`,
  `potright:///start-game?${QUERY}`,
  `potright://start-game/?${QUERY}`,
  `https://potright.example/start-game?${QUERY}`,
  `http://localhost:8081/start-game?${QUERY}#fragment`,
  `/start-game?${QUERY}`,
];
const OTHER_URLS = [
  "",
  "/",
  "potright://",
  `potright://groups/${GROUP_ID}`,
  `potright://start-games?${QUERY}`,
  `potright://start-game/other?${QUERY}`,
  `other://start-game?${QUERY}`,
  `https://start-game?${QUERY}`,
  `https://potright.example/groups/start-game?${QUERY}`,
  "https://potright.example/?next=/start-game",
];

describe("isStartLink", () => {
  it.each(START_URLS)("accepts %s", (url) => {
    expect(isStartLink(url)).toBe(true);
  });

  it.each(OTHER_URLS)("rejects %j", (url) => {
    expect(isStartLink(url)).toBe(false);
  });

  it("accepts a start link with a malformed query", () => {
    expect(isStartLink("potright://start-game?group=%")).toBe(true);
  });
});

describe("parseStartLink", () => {
  it.each(START_URLS)("parses %s", (url) => {
    expect(parseStartLink(url)).toEqual(EXPECTED_LINK);
  });

  it.each(OTHER_URLS)("returns null for %j", (url) => {
    expect(parseStartLink(url)).toBeNull();
  });

  it("lower-cases the ids", () => {
    const url = `/start-game?group=${GROUP_ID.toUpperCase()}&n=${NONCE.toUpperCase()}&t=1800000000000`;
    expect(parseStartLink(url)).toEqual(EXPECTED_LINK);
  });

  it("ignores unknown parameters", () => {
    expect(parseStartLink(`/start-game?source=assistant&${QUERY}`)).toEqual(EXPECTED_LINK);
  });

  it("returns a null groupId without the group parameter", () => {
    const link = parseStartLink(`potright://start-game?n=${NONCE}&t=1800000000000`);
    expect(link).toEqual({ ...EXPECTED_LINK, groupId: null });
  });

  it("returns a null invocation without the n parameter", () => {
    const link = parseStartLink(`potright://start-game?group=${GROUP_ID}&t=1800000000000`);
    expect(link).toEqual({ ...EXPECTED_LINK, invocation: null });
  });

  it("accepts a link without a query", () => {
    const link = parseStartLink("potright://start-game");
    expect(link).toEqual({ kind: "start", groupId: null, invocation: null });
  });

  it.each([
    ["an empty group", "group="],
    ["a group that is not a UUID", "group=../account"],
    ["an invalid percent escape", "group=%E0%A4%A"],
    ["a repeated group", `${QUERY}&group=${NONCE}`],
    ["a nonce that is not a UUID", "n=1&t=1800000000000"],
    ["a nonce without a timestamp", `n=${NONCE}`],
    ["an empty timestamp", `n=${NONCE}&t=`],
    ["a negative timestamp", `n=${NONCE}&t=-1`],
    ["a timestamp with an exponent", `n=${NONCE}&t=1e12`],
    ["a timestamp above the safe integer range", `n=${NONCE}&t=${"9".repeat(16)}`],
    ["an oversized query", `${QUERY}&padding=${"x".repeat(2048)}`],
  ])("reports %s as malformed", (_description, query) => {
    expect(parseStartLink(`potright://start-game?${query}`)).toEqual({ kind: "malformed" });
  });
});

describe("createWebStartLink", () => {
  it("creates a link with the group and no nonce", () => {
    expect(createWebStartLink("https://potright.example", GROUP_ID)).toBe(
      `https://potright.example/start-game?group=${GROUP_ID}`,
    );
  });
});
