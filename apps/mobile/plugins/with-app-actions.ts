import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from "expo/config-plugins";

const START_GAME_ACTIVITY = "app.potright.voiceshortcuts.StartGameActivity";

/** Adds Android's static "New game" shortcut and binds it to the assistant. It holds no user data. */
const withAppActions: ConfigPlugin<{ applicationId: string }> = (config, { applicationId }) =>
  withShortcutsMetadata(withShortcutsResource(config, applicationId));

const withShortcutsMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    Object.assign(mainActivity, {
      "meta-data": [
        { $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" } },
      ],
    });
    return modConfig;
  });

const withShortcutsResource: ConfigPlugin<string> = (config, applicationId) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const xmlDirectory = join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(join(xmlDirectory, "shortcuts.xml"), createShortcutsXml(applicationId));
      return modConfig;
    },
  ]);

/**
 * Generated because a resource file needs the literal application id. The strings are resources of
 * modules/voice-shortcuts. A request for any other feature uses the fallback intent, which only
 * opens the app.
 */
function createShortcutsXml(applicationId: string): string {
  const formatTarget = (activityClass: string) =>
    `android:action="android.intent.action.VIEW" android:targetPackage="${applicationId}" android:targetClass="${activityClass}"`;

  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent ${formatTarget(START_GAME_ACTIVITY)}>
      <parameter
        android:name="feature"
        android:key="feature"
        android:required="true"
        app:shortcutMatchRequired="true" />
    </intent>
    <intent ${formatTarget(`${applicationId}.MainActivity`)} />
  </capability>
  <shortcut
    android:shortcutId="new_game"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/shortcut_new_game">
    <intent ${formatTarget(START_GAME_ACTIVITY)} />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_new_game_synonyms" />
    </capability-binding>
  </shortcut>
</shortcuts>
`;
}

export default withAppActions;
