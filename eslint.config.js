const { existsSync, readdirSync } = require("node:fs");
const { join } = require("node:path");
const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");

const words = (text) => text.trim().split(/\s+/);
const readonly = (text) => Object.fromEntries(words(text).map((name) => [name, "readonly"]));

/** What each folder of src may import, besides itself. */
const LAYERS = {
  router: words("view components hook redux db device ceph assets"),
  view: words("router/routes.ts components hook redux db device ceph assets"),
  components: words("hook redux db device ceph assets"),
  hook: words("components redux db device ceph assets"),
  redux: words("db device ceph assets"),
  db: words("device ceph assets"),
  device: words("ceph assets"),
  ceph: words("assets"),
  assets: [],
};

const viewFolder = join(__dirname, "src/view");
const views = existsSync(viewFolder) ? readdirSync(viewFolder) : [];

const sharedCode = [
  "App.tsx",
  "src/device/*.*",
  ...Object.keys(LAYERS)
    .filter((layer) => layer !== "device")
    .map((layer) => `src/${layer}`),
];

const zones = [
  ...Object.entries(LAYERS).map(([layer, below]) => ({
    target: `src/${layer}`,
    from: "src",
    except: [layer, ...below],
    message: "Imports run one way: router → view → components, hook, redux → db, device → ceph.",
  })),
  ...views.map((view) => ({
    target: `src/view/${view}`,
    from: "src/view",
    except: [view],
    message: "A part that two screens share belongs in src/components.",
  })),
  {
    target: [...sharedCode, "index.web.tsx", "src/device/browser"],
    from: "src/device/phone",
    message: "Only index.tsx builds the phone's services. Use the Device that it hands in.",
  },
  {
    target: [...sharedCode, "index.tsx", "src/device/phone"],
    from: "src/device/browser",
    message: "Only index.web.tsx builds the browser's services. Use the Device that it hands in.",
  },
  {
    target: "src",
    from: ["App.tsx", "index.tsx", "index.web.tsx"],
    message: "App and the entry points import src, never the reverse.",
  },
  {
    target: ["src", "*.tsx"],
    from: ["test", "dev"],
    message: "The app must build with test/ and dev/ deleted.",
  },
];

const ALERT = {
  regex: "^react-native$",
  importNames: ["Alert"],
  message: "Alert does nothing in a browser. Use the app's dialog.",
};
const NETWORK = { regex: "^expo/fetch$", message: "Acetate makes no network calls." };
const DEVICE_MODULES = {
  regex: "^expo-(file-system|document-picker|sharing|print|crypto)(/|$)",
  message: "Only src/device uses this module. Use the Device that the entry point hands in.",
};
const ROUTE_VALUES = {
  regex: "/router/routes$",
  allowTypeImports: true,
  message: "A screen takes only types from the router.",
};
const FRAMEWORKS = {
  regex: "^(@?(react|expo)([-/]|$)|@?redux|@nozbe/|idb-keyval|better-sqlite3)",
  message: "src/ceph is plain TypeScript, with no React, Expo, Redux or database.",
};
const forbidImports = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });

const NETWORK_GLOBALS = words("fetch XMLHttpRequest WebSocket EventSource");
const PHONE_GLOBALS = words(`
  setTimeout clearTimeout setInterval clearInterval requestAnimationFrame cancelAnimationFrame
  requestIdleCallback cancelIdleCallback queueMicrotask performance structuredClone atob btoa
  TextEncoder TextDecoder URL URLSearchParams AbortController AbortSignal
  console require process __DEV__ ErrorUtils
`);

// Expo's preset declares every browser global, and so does the type checker.
const missingGlobals = expo
  .flatMap((config) => Object.keys(config.languageOptions?.globals ?? {}))
  .concat("Iterator", "Temporal")
  .filter((name) => !PHONE_GLOBALS.includes(name));

const forbiddenGlobals = [...new Set(missingGlobals)].map((name) => ({
  name,
  message: NETWORK_GLOBALS.includes(name)
    ? NETWORK.message
    : "Phones lack it. Code for browsers belongs in src/device/browser.",
}));

const forbiddenProperties = [
  ...words(`
    Object.groupBy Map.groupBy Array.fromAsync Uint8Array.fromBase64 Uint8Array.fromHex
    Intl.RelativeTimeFormat Intl.PluralRules Intl.ListFormat Intl.Segmenter Intl.DisplayNames
    Intl.DurationFormat Intl.Locale
  `)
    .map((name) => name.split("."))
    .map(([object, property]) => ({ object, property, message: "Hermes lacks it." })),
  ...words("toSorted toBase64 toHex setFromBase64 setFromHex").map((property) => ({
    property,
    message: "Hermes lacks it.",
  })),
  ...words("downloadFileAsync createDownloadTask createUploadTask upload").map((property) => ({
    property,
    message: NETWORK.message,
  })),
];

const forbiddenSyntax = [
  {
    selector:
      "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]",
    message: "Hermes lacks iterator helpers. Spread the iterator into an array first.",
  },
  {
    selector: "NewExpression[callee.name='TextDecoder'] > Literal[value!=/^utf-?8$/i]",
    message: "A phone's TextDecoder reads only UTF-8.",
  },
];

module.exports = defineConfig([
  { ignores: ["dist", "android", "ios", ".expo", "test-results"] },
  expo,
  prettier,
  {
    name: "the app",
    files: ["src/**/*.{ts,tsx}", "*.tsx"],
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
      ...forbidImports(ALERT, NETWORK, DEVICE_MODULES),
    },
  },
  {
    files: ["src/view/**/*.{ts,tsx}"],
    rules: forbidImports(ALERT, NETWORK, DEVICE_MODULES, ROUTE_VALUES),
  },
  { files: ["src/device/**/*.{ts,tsx}"], rules: forbidImports(ALERT, NETWORK) },
  { files: ["src/ceph/**/*.{ts,tsx}"], rules: forbidImports(FRAMEWORKS) },
  {
    name: "code that runs on phones",
    files: ["src/**/*.{ts,tsx}", "App.tsx", "index.tsx"],
    ignores: ["src/device/browser/**"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", { globals: forbiddenGlobals, checkGlobalObject: true }],
      "no-restricted-properties": ["error", ...forbiddenProperties],
      "no-restricted-syntax": ["error", ...forbiddenSyntax],
    },
  },
  {
    name: "Node",
    files: ["*.js", "test/**/*.js", "dev/**/*.js"],
    languageOptions: { globals: readonly("Buffer __dirname __filename") },
  },
  {
    name: "Jest",
    files: ["test/**/*.js"],
    ignores: ["test/browser/**"],
    languageOptions: {
      globals: readonly("describe it test expect jest beforeAll beforeEach afterAll afterEach"),
    },
  },
]);
