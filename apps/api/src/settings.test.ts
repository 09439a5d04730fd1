import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";

import { expect, it } from "vitest";

import { parseSettings } from "./settings";

const exampleVariables = parseEnv(
  readFileSync(new URL("../.env.example", import.meta.url), "utf8"),
);
const { DATABASE_URL } = exampleVariables;

it("trusts no proxy, origin or provider by default", () => {
  expect(parseSettings({ DATABASE_URL }).value).toMatchObject({
    TRUSTED_PROXY_COUNT: 0,
    ALLOWED_ORIGINS: [],
    APPLE_CLIENT_IDS: [],
    GOOGLE_CLIENT_IDS: [],
  });
});

it("reads .env.example as the defaults", () => {
  expect(parseSettings(exampleVariables)).toEqual(parseSettings({ DATABASE_URL }));
});

it("splits a comma-separated list", () => {
  const { value } = parseSettings({ DATABASE_URL, APPLE_CLIENT_IDS: "first, second," });

  expect(value.APPLE_CLIENT_IDS).toEqual(["first", "second"]);
});

it.each(["mysql://user:secret@host/name", "postgres://user:secret#1@host/name"])(
  "refuses the database URL %s without repeating it",
  (url) => {
    expect(parseSettings({ DATABASE_URL: url }).error).toEqual([
      "DATABASE_URL must be a URL such as postgres://user:password@host:5432/name",
    ]);
  },
);
