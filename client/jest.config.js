const TRANSFORMED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "@gorhom",
  "lucide-react-native",
  "jotai",
  "uuid",
  "supercluster",
  "kdbush",
  "@rapideditor",
  "@sentry",
  "@exodus",
  "htmlparser2",
  "entities",
  "dom",
];

const project = platform => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "\\.(otf|ttf)$": "<rootDir>/test/fontFile.js",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setupPhone.js"],
  };
};

module.exports = {
  projects: ["ios", "android"].map(project),
  testTimeout: 300_000,
  // React Navigation logs from its timers after each test.
  silent: true,
};
