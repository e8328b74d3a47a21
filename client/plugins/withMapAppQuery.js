const { withAndroidManifest } = require("expo/config-plugins");

const SCHEME = "google.navigation";

/**
 * Android 11 and later say whether Google Maps is installed only to an app
 * that declares the question.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = config =>
  withAndroidManifest(config, android => {
    const { manifest } = android.modResults;
    if (!JSON.stringify(manifest.queries ?? []).includes(SCHEME))
      manifest.queries = [
        ...(manifest.queries ?? []),
        {
          intent: [
            {
              action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
              data: [{ $: { "android:scheme": SCHEME } }],
            },
          ],
        },
      ];
    return android;
  });
