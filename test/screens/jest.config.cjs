const path = require("node:path");

const UNTRANSPILED_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@sentry/react-native",
  "@tamagui",
  "d3-array",
  "internmap",
  "lucide-react-native",
  "standard-navigation",
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: path.resolve(__dirname, "../.."),
  roots: ["<rootDir>/test/screens"],
  testMatch: ["**/*.test.tsx"],
  transform: {
    "\\.[jt]sx?$": createTransformer(platform),
    "\\.mjs$": createTransformer(platform),
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/screens/helpers/setup.ts"],
});

function createTransformer(platform) {
  return [
    "babel-jest",
    { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
  ];
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a file also pays for transforming the routes.
  testTimeout: 180_000,
};
