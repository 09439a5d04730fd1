import { expect, it } from "vitest";

import { findJsonStructureError } from "./json-structure";

const nestArrays = (depth) => "[".repeat(depth) + "]".repeat(depth);

it("accepts 16 levels of nesting", () => {
  expect(findJsonStructureError(nestArrays(16))).toBeNull();
});

it("refuses 17 levels of nesting", () => {
  expect(findJsonStructureError(nestArrays(17))).toBe("tooDeep");
});

it("ignores brackets in a string, also after an escaped quote", () => {
  expect(findJsonStructureError(JSON.stringify({ name: `"${"[".repeat(30)}` }))).toBeNull();
});

it("ends a string after an escaped backslash", () => {
  expect(findJsonStructureError(`["\\\\",${nestArrays(17)}]`)).toBe("tooDeep");
});

it("refuses too many values that are spread over short arrays", () => {
  const text = JSON.stringify(Array(2100).fill(Array(1000).fill(0)));

  expect(findJsonStructureError(text)).toBe("tooManyValues");
});
