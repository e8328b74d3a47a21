const { withMainActivity } = require("expo/config-plugins");

const ANCHOR = "super.onCreate(";
const GUARD = `val fromHistory = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || fromHistory != 0) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
    `;

/**
 * When Android restores an app that a share once started, it hands over that
 * share again. This drops it, so that each share is received once.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = config =>
  withMainActivity(config, activity => {
    const { contents } = activity.modResults;
    if (!contents.includes(GUARD))
      activity.modResults.contents = contents.replace(ANCHOR, GUARD + ANCHOR);
    return activity;
  });
