const SHIPPED_UNTRANSPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@gorhom",
  "@hugeicons",
  "@plist",
  "pako",
  "uuid",
  "standard-navigation",
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist/"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/jestMocks.js"],
  transformIgnorePatterns: [`node_modules/(?!(${SHIPPED_UNTRANSPILED.join("|")}))`],
});

const DEVICE_ENTRIES = "<rootDir>/test/device/**/*.test.jsx";

export default {
  testTimeout: 60_000,
  // The default leaves a core idle, which on two is half the machine.
  maxWorkers: "100%",
  projects: [
    project("ios", ["<rootDir>/test/app/**/*.test.jsx", DEVICE_ENTRIES]),
    project("android", [DEVICE_ENTRIES]),
  ],
};
