import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";
import { afterAll, expect, test } from "vitest";

const KEY_ENTRY = "com.google.android.geo.API_KEY";
const MANIFEST = "android/app/src/main/AndroidManifest.xml";

/** Prebuilds a copy, since prebuild also edits package.json. */
function prebuild(settings = {}) {
  mkdirSync(".cache", { recursive: true });
  const cwd = mkdtempSync(resolve(".cache/prebuild-"));
  afterAll(() => rmSync(cwd, { recursive: true }));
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
    GOOGLE_MAPS_ANDROID_KEY: "",
    SENTRY_AUTH_TOKEN: "",
    ...settings,
  };
  const expo = (args, later = {}) =>
    execFileSync(resolve("node_modules/.bin/expo"), args, {
      cwd,
      env: { ...env, ...later },
      stdio: "pipe",
    });
  expo(["prebuild", "--no-install"]);
  return {
    read: file => readFileSync(join(cwd, file), "utf8"),
    /** What a build with these settings would embed, with no new prebuild. */
    configWith: later =>
      JSON.parse(expo(["config", "--json", "--type", "public"], later)),
  };
}

const { read, configWith } = prebuild();
const { read: readConfigured, configWith: configuredWith } = prebuild({
  GOOGLE_MAPS_ANDROID_KEY: "a-test-key",
  SENTRY_AUTH_TOKEN: "a-test-token",
});

test("storage is raised and stays in the phones' backups; no key is invented", () => {
  expect(read("android/gradle.properties")).toContain(
    "AsyncStorage_db_size_in_MB=200",
  );
  expect(read(MANIFEST)).toContain('android:allowBackup="true"');
  expect(read(MANIFEST)).not.toMatch(/fullBackupContent|dataExtractionRules/);
  expect(read(MANIFEST)).not.toContain(KEY_ENTRY);
  expect(read("ios/SavedPlaces/Info.plist")).toMatch(
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/,
  );
});

test("both phones take shares, and may ask whether Google Maps is installed", () => {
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
  expect(
    read("android/app/src/main/java/app/savedplaces/planner/MainActivity.kt"),
  ).toMatch(
    /onCreate\(savedInstanceState: Bundle\?\)[\s\S]*LAUNCHED_FROM_HISTORY[\s\S]*super\.onCreate/,
  );
  const app = read("ios/SavedPlaces/Info.plist");
  expect(app).toContain("<string>savedplaces</string>");
  expect(app).toMatch(
    /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>comgooglemaps/,
  );
  const extension = "ios/expo-sharing-extension";
  // A dictionary here would hide the app from a share that also holds another kind of item.
  expect(read(`${extension}/Info.plist`)).toMatch(
    /ActivationRule<\/key>\s*<string>SUBQUERY\(extensionItems.*public\.url.*public\.text/,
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

test("both phones take files of places, shared or opened", () => {
  const filters = read(MANIFEST).split("<intent-filter");
  for (const action of ["SEND", "VIEW"])
    expect(
      filters.find(
        filter =>
          filter.includes(`.${action}"`) && filter.includes("application/zip"),
      ),
    ).toMatch(/gpx\+xml[\s\S]*kml\+xml[\s\S]*text\/csv/);
  const app = read("ios/SavedPlaces/Info.plist");
  expect(app).toMatch(
    /LSItemContentTypes[\s\S]*public\.zip-archive[\s\S]*com\.topografix\.gpx/,
  );
  expect(app).toMatch(/UTImportedTypeDeclarations[\s\S]*<string>kmz</);
  expect(app).toMatch(/OpeningDocumentsInPlace<\/key>\s*<false/);
  expect(read("ios/expo-sharing-extension/Info.plist")).toContain(
    "public.zip-archive",
  );
});

test("Android's map key reaches the manifest", () => {
  expect(readConfigured(MANIFEST)).toContain(
    `"${KEY_ENTRY}" android:value="a-test-key"`,
  );
});

test("the app draws Android's map only if the manifest has the key, whatever is set later", () => {
  expect(
    configWith({ GOOGLE_MAPS_ANDROID_KEY: "too-late" }).extra,
  ).toMatchObject({
    hasAndroidMapKey: false,
  });
  expect(configuredWith({ GOOGLE_MAPS_ANDROID_KEY: "" }).extra).toMatchObject({
    hasAndroidMapKey: true,
  });
});

test("iOS starts in a scene, and links still reach React Native", () => {
  expect(read("ios/SavedPlaces/Info.plist")).toMatch(
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
  const delegate = read("ios/SavedPlaces/AppDelegate.swift");
  expect(delegate).toContain("ExpoReactNativeFactoryProvider");
  expect(delegate).not.toContain("startReactNative");
  expect(delegate).toContain("RCTLinkingManager.application(app, open: url");
});

test("neither phone mirrors the layout for a right-to-left language", () => {
  expect(read("ios/SavedPlaces/Info.plist")).toMatch(
    /ExpoLocalization_supportsRTL<\/key>\s*<false/,
  );
  expect(read("android/app/src/main/res/values/strings.xml")).toMatch(
    /ExpoLocalization_supportsRTL"[^>]*>false</,
  );
});

test("only a build that is given a Sentry token uploads source maps", () => {
  for (const file of [
    "android/app/build.gradle",
    "ios/SavedPlaces.xcodeproj/project.pbxproj",
  ]) {
    expect(read(file)).not.toContain("sentry");
    expect(readConfigured(file)).toContain("@sentry/react-native");
  }
});

test("the privacy manifest links diagnostics, not location, and tracks nothing", () => {
  const manifest = read("ios/SavedPlaces/PrivacyInfo.xcprivacy").replace(
    /\s/g,
    "",
  );
  const linked = [
    ...manifest.matchAll(
      /DataType(\w+)<\/string><key>NSPrivacyCollectedDataTypeLinked<\/key><(\w+)/g,
    ),
  ];
  expect(
    Object.fromEntries(linked.map(([, kind, value]) => [kind, value])),
  ).toEqual({
    CrashData: "true",
    PerformanceData: "true",
    OtherDiagnosticData: "true",
    UserID: "true",
    PreciseLocation: "false",
  });
  expect(manifest).toContain("NSPrivacyTracking</key><false");
  expect(manifest).not.toContain("Tracking</key><true");
});

test("no permission is asked for that the app does not use", () => {
  const asked = [
    ...read(MANIFEST).matchAll(
      /<uses-permission android:name="android.permission.(\w+)"(?![^>]*"remove")/g,
    ),
  ];
  expect(asked.map(([, name]) => name).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "VIBRATE",
  ]);
  expect(
    read("ios/SavedPlaces/Info.plist").match(/NS\w+UsageDescription/g),
  ).toEqual(["NSLocationWhenInUseUsageDescription"]);
});
