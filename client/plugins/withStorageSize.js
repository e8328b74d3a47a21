const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";
// The default is 6. A Replace holds the old data, the new and the restore point,
// up to 50 MB each.
const SIZE_MB = "200";

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = config =>
  withGradleProperties(config, gradle => {
    gradle.modResults = [
      ...gradle.modResults.filter(
        entry => entry.type !== "property" || entry.key !== KEY,
      ),
      { type: "property", key: KEY, value: SIZE_MB },
    ];
    return gradle;
  });
