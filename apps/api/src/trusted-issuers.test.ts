import { expect, it } from "vitest";

import { createTrustedIssuers } from "./trusted-issuers";

it("enables no provider without an audience", () => {
  expect(createTrustedIssuers({ apple: [], google: [] })).toEqual([]);
});

it("enables a provider with its own audiences only", () => {
  expect(createTrustedIssuers({ apple: ["com.example.app"], google: [] })).toMatchObject([
    { provider: "apple", issuers: ["https://appleid.apple.com"], audiences: ["com.example.app"] },
  ]);
});
