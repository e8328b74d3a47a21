import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";
import { expect, onTestFinished, test } from "vitest";

const KEY_ENTRY = "com.google.android.geo.API_KEY";
const MANIFEST = "android/app/src/main/AndroidManifest.xml";

/** Prebuilds a copy, since prebuild also edits package.json. */
function prebuild(key) {
  mkdirSync(".cache", { recursive: true });
  const cwd = mkdtempSync(resolve(".cache/prebuild-"));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  for (const name of [
    "app.json",
    "app.config.ts",
    "package.json",
    "plugins",
    "assets",
  ])
    cpSync(join("client", name), join(cwd, name), { recursive: true });
  const env = {
    ...process.env,
    CI: "1",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    GOOGLE_MAPS_ANDROID_KEY: key,
  };
  execFileSync(
    resolve("node_modules/.bin/expo"),
    ["prebuild", "--no-install"],
    { cwd, env, stdio: "pipe" },
  );
  return file => readFileSync(join(cwd, file), "utf8");
}

test("storage is raised and stays in the phones' backups; no key is invented", () => {
  const read = prebuild("");
  expect(read("android/gradle.properties")).toContain(
    "AsyncStorage_db_size_in_MB=150",
  );
  expect(read(MANIFEST)).toContain('android:allowBackup="true"');
  expect(read(MANIFEST)).not.toMatch(/fullBackupContent|dataExtractionRules/);
  expect(read(MANIFEST)).not.toContain(KEY_ENTRY);
  expect(read("ios/SavedPlaces/Info.plist")).toMatch(
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/,
  );
});

test("both phones take shares, and may ask whether Google Maps is installed", () => {
  const read = prebuild("");
  expect(read(MANIFEST)).toMatch(
    /action\.SEND"\/>[\s\S]{0,200}mimeType="text\/plain"/,
  );
  expect(read(MANIFEST)).toContain('android:scheme="savedplaces"');
  expect(read(MANIFEST)).toMatch(
    /<queries>\s*<intent>\s*<action[^>]*VIEW"\/>\s*<data android:scheme="google.navigation"/,
  );
  expect(read("android/app/src/main/res/values/strings.xml")).toMatch(
    /share_into_scheme"[^>]*>savedplaces</,
  );
  const app = read("ios/SavedPlaces/Info.plist");
  expect(app).toContain("<string>savedplaces</string>");
  expect(app).toMatch(
    /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>comgooglemaps/,
  );
  const extension = "ios/expo-sharing-extension";
  expect(read(`${extension}/Info.plist`)).toMatch(
    /SupportsText[\s\S]*SupportsWebURLWithMaxCount/,
  );
  expect(read("ios/SavedPlaces.xcodeproj/project.pbxproj")).toContain(
    "ShareIntoViewController.swift",
  );
  for (const file of [
    "ios/SavedPlaces/SavedPlaces.entitlements",
    `${extension}/expo-sharing-extension.entitlements`,
  ])
    expect(read(file)).toContain("group.app.savedplaces.planner");
});

test("Android's map key reaches the manifest", () => {
  expect(prebuild("a-test-key")(MANIFEST)).toContain(
    `"${KEY_ENTRY}" android:value="a-test-key"`,
  );
});
