const js = require("@eslint/js");
const react = require("eslint-plugin-react");
const reactHooks = require("eslint-plugin-react-hooks");
const reactNative = require("eslint-plugin-react-native");
const globals = require("globals");

const APP = ["index.js", "App.js", "{screens,components,hooks,theme,utils,sync,rules}/**/*.js"];

const PHONE_GLOBALS = Object.fromEntries(
  ["AbortController", "URL", "clearInterval", "clearTimeout", "setInterval", "setTimeout"].map(
    (name) => [name, "readonly"],
  ),
);

// Each of these works in a browser and fails on a phone, or the reverse.
const BROWSER_ONLY_PROPERTIES = [
  { property: "absoluteFillObject", message: "React Native has dropped it: use absoluteFill." },
  ...["toSorted", "toWellFormed", "groupBy", "withResolvers"].map((property) => ({
    property,
    message: "Hermes lacks it.",
  })),
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"].map((property) => ({
    object: "Intl",
    property,
    message: "Hermes lacks it.",
  })),
  { property: "isInternetReachable", message: "It is false wherever the probe is off." },
  { property: "launchScanner", message: "It needs Google Play services." },
];

const UNSAFE_IMPORTS = [
  { name: "react-native", importNames: ["Alert"], message: "Use DialogSheet." },
  { name: "@expo/vector-icons", message: "It bundles every font: use components/Icon.js." },
  { name: "date-fns", message: "Metro bundles all of it: import date-fns/<function>." },
];

/** Imports run one way: screens → hooks → sync → rules, and server → rules. */
const mayNotImport = (files, folders, packages = "node:.*|@env") => ({
  files,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        paths: UNSAFE_IMPORTS,
        patterns: [
          {
            regex: `^(\\.\\.?/)+(${["dev", "test", "scripts", ...folders].join("|")})/`,
            message: "This import runs the wrong way.",
          },
          { regex: `^(${packages})$`, message: "This layer must run without it." },
        ],
      },
    ],
  },
});

const UI = ["screens", "components", "hooks", "theme"];
const PLATFORM = "node:.*|@env|react.*|@react.*|expo.*";

module.exports = [
  { ignores: ["**/dist/", "**/.cache/", "**/.expo/", "android/", "ios/"] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { react, "react-hooks": reactHooks, "react-native": reactNative },
    settings: { react: { version: "detect" } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat["jsx-runtime"].rules,
      "react/prop-types": "off",
      eqeqeq: "error",
      "prefer-const": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      // Scanners send control characters, and we look for them on purpose.
      "no-control-regex": "off",
    },
  },
  {
    files: APP,
    languageOptions: { globals: PHONE_GLOBALS },
    rules: {
      ...reactHooks.configs.flat.recommended.rules,
      "react-native/no-color-literals": "error",
      "react-native/no-raw-text": "error",
      "react-native/no-unused-styles": "error",
      "no-restricted-properties": ["error", ...BROWSER_ONLY_PROPERTIES],
    },
  },
  mayNotImport(["index.js"], ["server"], "node:.*"),
  mayNotImport(["App.js", "screens/**"], ["server", "sync"]),
  mayNotImport(["components/**"], ["server", "sync", "screens"]),
  mayNotImport(["hooks/**"], ["server", "screens", "components"]),
  mayNotImport(["utils/**", "theme/**"], ["server", ...UI]),
  mayNotImport(["sync/**"], ["server", "utils", ...UI], PLATFORM),
  mayNotImport(["rules/**"], ["server", "utils", "sync", ...UI], PLATFORM),
  mayNotImport(["server/**/*.js"], ["utils", "sync", ...UI], "react.*|expo.*"),
  {
    files: ["*.config.*", "{server,dev,test,scripts}/**/*.{js,cjs}"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["dev/index.js", "dev/browser/**", "test/{browser,support}/**", "scripts/**"],
    languageOptions: { globals: { ...globals.browser, __DEV__: "readonly" } },
  },
  { files: ["test/screens/**"], languageOptions: { globals: globals.jest } },
];
