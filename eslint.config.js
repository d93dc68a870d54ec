import { builtinModules } from "node:module";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const NODE = { regex: `^(node:|(${builtinModules.join("|")})$)`, message: "Devices have no Node." };
const DESKTOP = { regex: "(^|/)(tools|test|e2e|bench)/", message: "This stays out of the app." };
const UI_LIBRARIES = {
  regex: "^(@/|react|@react|expo|@expo|zustand)",
  message: "The engine is pure, and uses relative imports so that plain Node runs it.",
};
const layers = (...names) => ({
  regex: `^(@/src/|(\\.\\./)+)(${names.join("|")})(/|$)`,
  message: "Imports point one way: screens, stores, services, engine.",
});
const forbid = (files, ...patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns: [NODE, DESKTOP, ...patterns] }] },
});

const SCREENS = ["app", "components", "context", "hooks"];
const ABOVE_ENGINE = [...SCREENS, "store", "services"];

export default [
  { ignores: ["dist/", "ios/", "android/", ".expo/"] },
  ...expo,
  {
    settings: {
      "import/resolver": {
        node: { extensions: [".js", ".jsx", ".native.js", ".native.jsx", ".web.js", ".web.jsx"] },
      },
    },
    rules: {
      // The bundler, Jest and Node each resolve every import; the plugin knows neither `@/` nor `exports`.
      "import/no-unresolved": "off",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["tools/**", "test/**", "e2e/**", "bench/**", "plugins/**", "*.config.*"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**/*.jsx"], languageOptions: { globals: globals.jest } },
  { files: ["src/**", "modules/**"], rules: { "no-console": "error" } },
  forbid(["src/**", "modules/**", "constants/**"]),
  forbid(["src/store/**"], layers(...SCREENS)),
  forbid(["src/services/**"], layers(...SCREENS, "store")),
  forbid(["src/session/**"], UI_LIBRARIES, layers(...ABOVE_ENGINE)),
  forbid(["src/protocol/**"], UI_LIBRARIES, layers(...ABOVE_ENGINE, "session", "input")),
  forbid(["src/input/**"], UI_LIBRARIES, layers(...ABOVE_ENGINE, "session", "protocol")),
  forbid(["src/utils/**"], UI_LIBRARIES, layers(...ABOVE_ENGINE, "session", "protocol", "input")),
  {
    files: ["tools/practice-mac/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "/(src/(protocol|input|session)|node-port)/",
              message: "The practice Mac shares no wire code with the client.",
            },
          ],
        },
      ],
    },
  },
];
