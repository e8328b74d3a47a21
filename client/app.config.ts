import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { ConfigContext } from "expo/config";

/**
 * Each Android build reads this config anew, but only prebuild writes the key
 * into the manifest. So the manifest says whether the map can be drawn.
 */
function manifestHasMapKey(projectRoot: string): boolean {
  const path = join(projectRoot, "android/app/src/main/AndroidManifest.xml");
  return (
    existsSync(path) &&
    readFileSync(path, "utf8").includes("com.google.android.geo.API_KEY")
  );
}

export default ({
  config,
  projectRoot,
}: ConfigContext): ConfigContext["config"] => {
  const androidGoogleMapsApiKey =
    process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ["react-native-maps", { androidGoogleMapsApiKey }],
      // It makes release builds upload source maps, and fail if they cannot.
      ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
    ],
    extra: {
      ...config.extra,
      hasAndroidMapKey: manifestHasMapKey(projectRoot),
    },
  };
};
