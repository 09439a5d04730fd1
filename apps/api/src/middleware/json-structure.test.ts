import { expect, it } from "vitest";

import { checkJsonStructure } from "./json-structure";

const nestArrays = (depth) => "[".repeat(depth) + "]".repeat(depth);

it("accepts 16 levels of nesting", () => {
  expect(() => checkJsonStructure(nestArrays(16))).not.toThrow();
});

it("refuses 17 levels of nesting", () => {
  expect(() => checkJsonStructure(nestArrays(17))).toThrow("invalid_request");
});

it("ignores brackets in a string, also after an escaped quote", () => {
  expect(() => checkJsonStructure(JSON.stringify({ name: `"${"[".repeat(30)}` }))).not.toThrow();
});

it("ends a string after an escaped backslash", () => {
  expect(() => checkJsonStructure(`["\\\\",${nestArrays(17)}]`)).toThrow("invalid_request");
});

it("refuses too many values that are spread over short arrays", () => {
  const text = JSON.stringify(Array(2100).fill(Array(1000).fill(0)));

  expect(() => checkJsonStructure(text)).toThrow("payload_too_large");
});
