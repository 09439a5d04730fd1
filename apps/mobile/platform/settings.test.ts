import { beforeEach, expect, it, vi } from "vitest";

import { readAppSettings } from "./settings";

const Platform = vi.hoisted(() => ({ OS: "ios" }));
vi.mock("react-native", () => ({ Platform }));

beforeEach(() => {
  Platform.OS = "ios";
  vi.stubEnv("EXPO_PUBLIC_API_URL", "");
  vi.stubEnv("EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID", "");
  vi.stubEnv("EXPO_PUBLIC_SENTRY_DSN", "");
});

it("reads every variable", () => {
  vi.stubEnv("EXPO_PUBLIC_API_URL", "https://api.example");
  vi.stubEnv("EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID", "client-id");
  vi.stubEnv("EXPO_PUBLIC_SENTRY_DSN", "https://key@sentry.example/1");

  expect(readAppSettings()).toEqual({
    apiUrl: "https://api.example",
    googleWebClientId: "client-id",
    sentryDsn: "https://key@sentry.example/1",
  });
});

it("removes a trailing slash from the API URL", () => {
  vi.stubEnv("EXPO_PUBLIC_API_URL", "http://localhost:3000/");
  expect(readAppSettings().apiUrl).toBe("http://localhost:3000");
});

it("needs no variable on the web, where the API URL defaults to the page's origin", () => {
  Platform.OS = "web";
  vi.stubGlobal("window", { location: { origin: "https://potright.example" } });
  expect(readAppSettings()).toEqual({ apiUrl: "https://potright.example" });
});

it("requires the API URL on a phone", () => {
  expect(readAppSettings).toThrow("EXPO_PUBLIC_API_URL is required");
});

it("lists every problem in one error", () => {
  vi.stubEnv("EXPO_PUBLIC_API_URL", "localhost:3000");
  vi.stubEnv("EXPO_PUBLIC_SENTRY_DSN", "not a URL");

  expect(readAppSettings).toThrow(
    "EXPO_PUBLIC_API_URL must be an http or https URL\n" +
      "EXPO_PUBLIC_SENTRY_DSN must be an http or https URL",
  );
});
