import { describe, expect, it } from "vitest";

import appConfig from "../../apps/mobile/app.config";
import { parseStartLink } from "../../apps/mobile/features/voice/start-link";
import {
  findCaptures,
  findSyntaxErrors,
  NATIVE_SOURCE_PATHS,
  parseNativeSource,
  parseSource,
  readSource,
} from "./native-sources";

const adapter = parseSource("platform/voice-shortcuts.ts");
const swiftModule = parseNativeSource("VoiceShortcuts.swift");
const kotlinModule = parseNativeSource("VoiceShortcutsModule.kt");
const swiftIntent = parseNativeSource("StartGameIntent.swift");

/** Maps each function name to its parameter types. `pattern` captures the name and the parameters. */
function getSignatures(node, pattern) {
  const typeScriptTypes = { String: "string", Bool: "boolean", Boolean: "boolean" };
  return Object.fromEntries(
    Array.from(node.text().matchAll(pattern), ([, name, parameters]) => [
      name,
      findCaptures(parameters, /: (\w+)/g).map((type) => typeScriptTypes[type] ?? type),
    ]),
  );
}

describe.each(NATIVE_SOURCE_PATHS)("%s", (path) => {
  it("parses without syntax errors", () => {
    expect(findSyntaxErrors(parseSource(path))).toEqual([]);
  });

  it("fails to parse without its last brace", () => {
    const truncatedSource = readSource(path).replace(/\}\s*$/, "");
    expect(findSyntaxErrors(parseSource(path, truncatedSource))).not.toEqual([]);
  });
});

describe("module interface", () => {
  const nativeInterface = adapter.find({ rule: { kind: "interface_declaration" } });

  it.each([
    ["Swift", swiftModule],
    ["Kotlin", kotlinModule],
  ])("%s declares the module name that TypeScript requires", (_language, nativeModule) => {
    const [moduleName] = findCaptures(adapter.text(), /NativeModule<\w+>\("(\w+)"\)/g);
    expect(findCaptures(nativeModule.text(), /\bName\("(\w+)"\)/g)).toEqual([moduleName]);
  });

  it("Swift implements the required functions", () => {
    const signatures = getSignatures(swiftModule, /AsyncFunction\("(\w+)"\) \{ \((.*)\)/g);

    expect(Object.keys(signatures)).toEqual(["register", "remove"]);
    expect(signatures).toEqual(getSignatures(nativeInterface, /(\w+): \((.*)\) =>/g));
  });

  it("Kotlin implements the required and the optional functions", () => {
    const signatures = getSignatures(kotlinModule, /AsyncFunction\("(\w+)"\) \{ (.*) ->/g);

    expect(Object.keys(signatures)).toEqual(["register", "remove", "requestPin"]);
    expect(signatures).toEqual(getSignatures(nativeInterface, /(\w+)\??: \((.*)\) =>/g));
  });
});

describe("start link", () => {
  const groupId = "0b9f6c1e-7a52-4d0c-9c3b-5e8f2a1d4b67";
  const nonce = "f3a1c2d4-5b6e-4f70-8a9b-0c1d2e3f4a5b";
  const issuedAtMs = 1_800_000_000_000;

  it.each([
    {
      language: "Swift",
      sourceText: swiftIntent.text(),
      originPattern: /components\.(?:scheme|host) = "(.+)"/g,
      parameterPattern: /URLQueryItem\(name: "(\w+)", value: (.+)\)/g,
      valuesByExpression: {
        "group?.id": groupId,
        "UUID().uuidString.lowercased()": nonce,
        "String(issuedAtMs)": issuedAtMs,
      },
    },
    {
      language: "Kotlin",
      sourceText: parseNativeSource("StartGameActivity.kt").text(),
      originPattern: /\.(?:scheme|authority)\("(.+?)"\)/g,
      parameterPattern: /appendQueryParameter\("(\w+)", (.+)\)/g,
      valuesByExpression: {
        groupId,
        "UUID.randomUUID().toString()": nonce,
        "System.currentTimeMillis().toString()": issuedAtMs,
      },
    },
  ])(
    "$language builds the link that TypeScript parses",
    ({ sourceText, originPattern, parameterPattern, valuesByExpression }) => {
      const [scheme, host] = findCaptures(sourceText, originPattern);
      const query = Array.from(
        sourceText.matchAll(parameterPattern),
        ([, name, expression]) => `${name}=${valuesByExpression[expression]}`,
      ).join("&");

      expect(scheme).toBe(appConfig.scheme);
      expect(parseStartLink(`${scheme}://${host}?${query}`)).toEqual({
        kind: "start",
        groupId,
        invocation: { nonce, issuedAtMs },
      });
    },
  );
});

describe("Swift inline module", () => {
  it("imports ExpoModulesCore once, with the internal modifier", () => {
    const imports = NATIVE_SOURCE_PATHS.flatMap((path) =>
      findCaptures(readSource(path), /^(.*import ExpoModulesCore)$/gm),
    );
    expect(imports).toEqual(["internal import ExpoModulesCore"]);
  });

  it("declares a non-public class with the name of its file", () => {
    const declaration = swiftModule.find({ rule: { kind: "class_declaration" } });
    expect(declaration.text()).toMatch(/^final class VoiceShortcuts: Module \{/);
  });

  it("keeps the names that saved shortcuts refer to", () => {
    expect(swiftIntent.text()).toContain("struct StartGameIntent: AppIntent");
    expect(findCaptures(swiftIntent.text(), /@Parameter.*\s+var (\w+)/g)).toEqual(["group"]);
  });
});

describe("App Shortcuts", () => {
  const provider = parseNativeSource("GameShortcuts.swift");
  const phraseList = provider.find({ rule: { kind: "array_literal" } });
  const phrases = findCaptures(phraseList.text(), /"(.+)"/g);
  const countParameters = (phrase) => findCaptures(phrase, /\\\.\$(\w+)/g).length;

  it.each(phrases)("%s contains the application name", (phrase) => {
    expect(phrase).toContain("\\(.applicationName)");
  });

  it("has phrases with no parameter and with one, and none with more", () => {
    expect(new Set(phrases.map(countParameters))).toEqual(new Set([0, 1]));
  });

  it("starts with the phrase that needs no registered group", () => {
    expect(phrases[0]).toBe("Start a game in \\(.applicationName)");
  });

  it("declares one shortcut in result builder style", () => {
    const statements = provider.find({ rule: { kind: "statements" } }).children();
    expect(statements.map((statement) => statement.text())).toEqual([
      expect.stringMatching(/^AppShortcut\(/),
    ]);
  });
});
