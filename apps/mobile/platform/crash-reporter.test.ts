import * as Sentry from "@sentry/react-native";
import { beforeEach, describe, expect, it, vi } from "vitest";

import { createCrashReporter } from "./crash-reporter";
import { createCrashReporter as createWebCrashReporter } from "./crash-reporter.web";

// The React Native SDK cannot load in Node. The browser SDK has the same parser and event pipeline.
vi.mock("@sentry/react-native", async () => ({
  ...(await import("@sentry/browser")),
  reactNativeErrorHandlersIntegration: (options) => ({ name: "ErrorHandlers", options }),
}));
const Platform = vi.hoisted(() => ({ OS: "ios" }));
vi.mock("react-native", () => ({ Platform }));
vi.mock("expo-constants", () => ({ default: { expoConfig: { version: "1.2.3" } } }));

const SETTINGS = { sentryDsn: "https://key@sentry.invalid/1" };
const GROUP_ID = "0b9f6c1e-7a52-4d0c-9c3b-5e8f2a1d4b67";
const PRIVATE_TEXT = `Marguerite 1234.56 ${GROUP_ID}`;
const PRIVATE_VALUES = /Marguerite|1234\.56|0b9f6c1e/;
const WEB_BUNDLE_NAME = `index-${"a".repeat(32)}.js`;

const sendEnvelope = vi.fn(async () => ({}));
const createTransport = () => ({ send: sendEnvelope, flush: async () => true });

function createError(properties) {
  return Object.assign(new TypeError("failed"), properties);
}

async function waitForEnvelope() {
  await vi.waitFor(() => expect(sendEnvelope).toHaveBeenCalledOnce(), { timeout: 10_000 });
  return sendEnvelope.mock.calls[0][0];
}

async function waitForEvent() {
  const [_envelopeHeader, [[_itemHeader, event]]] = await waitForEnvelope();
  return event;
}

beforeEach(() => {
  sendEnvelope.mockReset();
  Sentry.getIsolationScope().clear();
  vi.stubGlobal("window", new EventTarget());
});

describe.each([
  {
    platform: "ios",
    createReporter: createCrashReporter,
    bundleName: "main.jsbundle",
    framePrefix: `address at /var/containers/Bundle/Application/${GROUP_ID}/Potright.app/`,
    expectedColumn: 41,
  },
  {
    platform: "android",
    createReporter: createCrashReporter,
    bundleName: "index.android.bundle",
    framePrefix: "address at ",
    expectedColumn: 41,
  },
  {
    platform: "web",
    createReporter: createWebCrashReporter,
    bundleName: WEB_BUNDLE_NAME,
    framePrefix: "https://potright.example/_expo/static/js/web/",
    expectedColumn: 40,
  },
])("$platform", ({ platform, createReporter, bundleName, framePrefix, expectedColumn }) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  it("sends only the allow-listed fields", async () => {
    const stack = `TypeError: failed\n    at GameRow (${framePrefix}${bundleName}:1:40)`;
    createReporter(SETTINGS, createTransport).reportCrash(createError({ stack }));

    const frame = {
      filename: `app:///${bundleName}`,
      function: "GameRow",
      lineno: 1,
      colno: expectedColumn,
    };
    expect(await waitForEvent()).toEqual({
      event_id: expect.any(String),
      timestamp: expect.any(Number),
      level: "error",
      platform: "javascript",
      environment: "production",
      release: "potright@1.2.3",
      dist: platform,
      exception: { values: [{ type: "TypeError", stacktrace: { frames: [frame] } }] },
      sdk: expect.objectContaining({ settings: { infer_ip: "never" } }),
    });
  });

  it.each([
    ["the message", new Error(PRIVATE_TEXT)],
    ["a multi-line message", new Error(`failed\n    at Marguerite (${GROUP_ID}:1234:56)`)],
    ["the error name", createError({ name: "Marguerite" })],
    ["the cause", createError({ cause: new Error(PRIVATE_TEXT) })],
    ["an error property", createError({ playerName: PRIVATE_TEXT })],
    [
      "a frame URL",
      createError({ stack: `\n    at https://potright.example/groups/${GROUP_ID}:1:1` }),
    ],
    ["a thrown string", PRIVATE_TEXT],
    ["a thrown object", { [GROUP_ID]: PRIVATE_TEXT, name: "Marguerite" }],
  ])("omits private data in %s", async (_description, error) => {
    createReporter(SETTINGS, createTransport).reportCrash(error);
    expect(JSON.stringify(await waitForEnvelope())).not.toMatch(PRIVATE_VALUES);
  });

  it("omits private data in Sentry's scope", async () => {
    const crashReporter = createReporter(SETTINGS, createTransport);
    Sentry.setUser({ id: GROUP_ID });
    Sentry.setTag("player", PRIVATE_TEXT);
    Sentry.setExtra("player", PRIVATE_TEXT);
    Sentry.setContext("group", { id: GROUP_ID });
    Sentry.addBreadcrumb({ message: PRIVATE_TEXT });
    crashReporter.reportCrash(createError());

    expect(JSON.stringify(await waitForEnvelope())).not.toMatch(PRIVATE_VALUES);
  });

  it("keeps reporting after a failed request", async () => {
    sendEnvelope.mockRejectedValueOnce(new Error("unreachable"));
    const crashReporter = createReporter(SETTINGS, createTransport);
    crashReporter.reportCrash(createError());
    await waitForEnvelope();
    crashReporter.reportCrash(createError());

    await vi.waitFor(() => expect(sendEnvelope).toHaveBeenCalledTimes(2));
  });

  it("does not initialize Sentry without a DSN", async () => {
    const previousClient = Sentry.getClient();
    createReporter({}, createTransport).reportCrash(createError());
    await vi.dynamicImportSettled();

    expect(Sentry.getClient()).toBe(previousClient);
  });
});

describe("uncaught errors", () => {
  it("are reported on the web", async () => {
    Platform.OS = "web";
    createWebCrashReporter(SETTINGS, createTransport);
    window.dispatchEvent(Object.assign(new Event("error"), { error: new RangeError("failed") }));

    expect((await waitForEvent()).exception.values[0].type).toBe("RangeError");
  });

  it("are handled in JavaScript on a phone, without the native SDK", () => {
    Platform.OS = "android";
    createCrashReporter(SETTINGS, createTransport);

    expect(Sentry.getClient().getOptions()).toMatchObject({
      enableNative: false,
      integrations: [{ name: "ErrorHandlers", options: { onunhandledrejection: false } }],
    });
  });
});
