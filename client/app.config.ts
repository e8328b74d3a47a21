import type { ConfigContext } from "expo/config";

export default ({ config }: ConfigContext): ConfigContext["config"] => {
  const androidGoogleMapsApiKey =
    process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ["react-native-maps", { androidGoogleMapsApiKey }],
    ],
    extra: {
      ...config.extra,
      hasAndroidMapKey: Boolean(androidGoogleMapsApiKey),
    },
  };
};
