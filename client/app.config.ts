import type { ConfigContext } from "expo/config";

export default ({ config }: ConfigContext): ConfigContext["config"] => {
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
      hasAndroidMapKey: Boolean(androidGoogleMapsApiKey),
    },
  };
};
