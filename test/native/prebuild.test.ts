import { execFile } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { AndroidConfig, IOSConfig, XML } from "expo/config-plugins";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { version } from "../../apps/mobile/package.json";
import { APP_DIRECTORY, findCaptures, parseNativeSource, readSource } from "./native-sources";

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "modules", "native", "plugins"];
const MODULE_DIRECTORY = "modules/voice-shortcuts/android";
const SHORTCUTS_PATH = "android/app/src/main/res/xml/shortcuts.xml";

// Prebuild runs on a copy, because it writes to the project directory.
let projectDirectory;

async function runCommand(commandLine, environment = {}) {
  const [command, ...commandArguments] = commandLine.split(" ");
  const { stdout } = await promisify(execFile)(
    join(projectDirectory, "node_modules/.bin", command),
    commandArguments,
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
    },
  );
  return stdout;
}

async function runAutolinking(command, platform) {
  return JSON.parse(await runCommand(`expo-modules-autolinking ${command} -p ${platform} --json`));
}

function readProjectFile(path) {
  return readFileSync(join(projectDirectory, path), "utf8");
}

beforeAll(async () => {
  projectDirectory = mkdtempSync(join(tmpdir(), "potright-prebuild-"));
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(APP_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(APP_DIRECTORY, "../../node_modules"), join(projectDirectory, "node_modules"));
  await runCommand("expo prebuild --no-install");
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("iOS project", () => {
  const readInfoPlist = () => readProjectFile("ios/Potright/Info.plist");

  it("compiles the Swift directory in the app target", () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const groups = project.hash.project.objects.PBXFileSystemSynchronizedRootGroup;
    const { target } = project.getTarget("com.apple.product-type.application");

    const paths = target.fileSystemSynchronizedGroups.map(({ value }) => groups[value].path);
    expect(paths).toEqual(["../native/voice-ios"]);
  });

  it("registers the Swift module", async () => {
    await runCommand(
      "expo-modules-autolinking generate-modules-provider --target ios/ExpoModulesProvider.swift " +
        "--target-name Potright --podfile-properties-file-path ios/Podfile.properties.json",
    );
    expect(readProjectFile("ios/ExpoModulesProvider.swift")).toContain("VoiceShortcuts.self");
  });

  it("has an app delegate that forwards the intent's URL to React Native", () => {
    expect(readProjectFile("ios/Potright/AppDelegate.swift")).toContain(
      "RCTLinkingManager.application(app, open: url, options: options)",
    );
  });

  it("registers the URL scheme", () => {
    expect(readInfoPlist()).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>potright</);
  });

  it("has the version of package.json", () => {
    const versionPattern = /CFBundleShortVersionString<\/key>\s*<string>([^<]+)/g;
    expect(findCaptures(readInfoPlist(), versionPattern)).toEqual([version]);
  });

  it("uses the scene life cycle", () => {
    expect(readInfoPlist()).toContain("UIApplicationSceneManifest");
  });

  it("requests no permission and no background mode", () => {
    expect(readInfoPlist()).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });

  it("has Sign in with Apple as its only entitlement", () => {
    const entitlements = readProjectFile("ios/Potright/Potright.entitlements");
    expect(findCaptures(entitlements, /<key>(.+)<\/key>/g)).toEqual([
      "com.apple.developer.applesignin",
    ]);
  });

  it("does not link Google sign-in", async () => {
    const { dependencies } = await runAutolinking("react-native-config", "ios");

    expect(dependencies).toHaveProperty("expo");
    expect(Object.keys(dependencies).filter((name) => /google|nitro/.test(name))).toEqual([]);
  });
});

describe("Android project", () => {
  const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const getManifestPath = (directory) => join(directory, "src/main/AndroidManifest.xml");
  const readXml = (path) => XML.readXMLAsync({ path });
  let appManifest;
  let expoProjects;
  let reactNativeLibraries;
  let startGameActivity;
  let shortcuts;

  beforeAll(async () => {
    appManifest = await readXml(getManifestPath(join(projectDirectory, "android/app")));
    const { modules } = await runAutolinking("resolve", "android");
    expoProjects = modules.flatMap((module) => module.projects);
    reactNativeLibraries = (await runAutolinking("react-native-config", "android")).dependencies;
    const { manifest } = await readXml(getManifestPath(join(projectDirectory, MODULE_DIRECTORY)));
    startGameActivity = manifest.application[0].activity[0].$;
    shortcuts = (await readXml(join(projectDirectory, SHORTCUTS_PATH))).shortcuts;
  });

  function getKotlinClassName(fileName) {
    const sourceText = parseNativeSource(fileName).text();
    return findCaptures(sourceText, /^(?:package|class) ([\w.]+)/gm).join(".");
  }

  it("registers the Kotlin module", () => {
    const classNames = expoProjects.flatMap(({ modules }) =>
      modules.map((module) => module.classifier),
    );
    expect(classNames).toContain(getKotlinClassName("VoiceShortcutsModule.kt"));
  });

  it("links Google sign-in", () => {
    expect(reactNativeLibraries).toHaveProperty("react-native-nitro-google-signin");
  });

  it("registers the URL scheme", () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(appManifest)).toEqual(["potright"]);
  });

  it("requests only the permissions in use, including those of linked libraries", async () => {
    const libraryManifestPaths = [
      ...expoProjects,
      ...Object.values(reactNativeLibraries).map((library) => library.platforms.android),
    ].map(({ sourceDir }) => getManifestPath(sourceDir));
    const libraryManifests = await Promise.all(
      libraryManifestPaths.filter(existsSync).map(readXml),
    );

    const permissions = [appManifest, ...libraryManifests].flatMap(
      ({ manifest }) => manifest["uses-permission"] ?? [],
    );
    const mergedNames = new Set(permissions.map(({ $ }) => $["android:name"]));
    for (const { $ } of permissions) {
      if ($["tools:node"] === "remove") mergedNames.delete($["android:name"]);
    }

    expect(mergedNames).toEqual(
      new Set([
        "android.permission.ACCESS_NETWORK_STATE",
        "android.permission.INTERNET",
        "android.permission.VIBRATE",
      ]),
    );
  });

  it("excludes the token from backups and device transfers", () => {
    expect(getMainApplicationOrThrow(appManifest).$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
  });

  it("raises the AsyncStorage size limit", () => {
    expect(readProjectFile("android/gradle.properties")).toMatch(
      /^AsyncStorage_db_size_in_MB=1024$/m,
    );
  });

  it("declares StartGameActivity as invisible and in a task of its own", () => {
    expect(startGameActivity).toEqual({
      "android:name": getKotlinClassName("StartGameActivity.kt"),
      "android:excludeFromRecents": "true",
      "android:exported": "true",
      "android:noHistory": "true",
      "android:taskAffinity": "",
      "android:theme": "@android:style/Theme.NoDisplay",
    });
  });

  it("attaches shortcuts.xml to the main activity", () => {
    expect(getMainActivityOrThrow(appManifest)["meta-data"]).toEqual([
      { $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" } },
    ]);
  });

  it("targets StartGameActivity with the static shortcut", () => {
    const buildScript = readProjectFile("android/app/build.gradle");

    expect(shortcuts.shortcut[0].intent[0].$).toMatchObject({
      "android:targetPackage": findCaptures(buildScript, /applicationId '(.+)'/g)[0],
      "android:targetClass": startGameActivity["android:name"],
    });
  });

  it("starts a game only for an assistant request that matches the shortcut", () => {
    const [startIntent, fallbackIntent] = shortcuts.capability[0].intent;

    expect(startIntent.$["android:targetClass"]).toBe(startGameActivity["android:name"]);
    expect(startIntent.parameter[0].$["app:shortcutMatchRequired"]).toBe("true");
    expect(fallbackIntent.$["android:targetClass"]).toMatch(/\.MainActivity$/);
  });

  it("defines exactly the string resources in use", () => {
    const usedNames = [
      ...findCaptures(readProjectFile(SHORTCUTS_PATH), /@(?:string|array)\/(\w+)/g),
      ...findCaptures(parseNativeSource("VoiceShortcutsModule.kt").text(), /R\.string\.(\w+)/g),
    ];
    const resources = readSource(`${MODULE_DIRECTORY}/src/main/res/values/strings.xml`);

    expect(new Set(findCaptures(resources, /name="(\w+)"/g))).toEqual(new Set(usedNames));
  });

  it("omits the App Actions plugin when ANDROID_APP_ACTIONS is false", async () => {
    const config = await runCommand("expo config --json", { ANDROID_APP_ACTIONS: "false" });

    expect(config).toContain("with-async-storage-size");
    expect(config).not.toContain("with-app-actions");
  });
});
