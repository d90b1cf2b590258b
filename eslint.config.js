const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

const SCREENS = ["./src/components/screens", "./src/components/overlays"];

/** Each zone forbids the files in `target` to import the files in `from`. */
const IMPORT_ZONES = [
  {
    target: "./src",
    from: ["./dev", "./test", "./scripts", "./server"],
    message: "The production app must not depend on development, test or server code.",
  },
  {
    target: ["./src/app.tsx", "./src/routers", "./src/components", "./src/shared"],
    from: "./src/device",
    message: "Only entry points import device adapters. Use the injected device services.",
  },
  {
    target: ["./src/components", "./src/shared", "./src/device"],
    from: ["./src/routers", "./src/app.tsx"],
    message: "Imports point one way: routers, screens and overlays, widgets, ui, shared.",
  },
  {
    target: ["./src/components/widgets", "./src/components/ui"],
    from: SCREENS,
    message: "Widgets and ui components must not import screens or overlays.",
  },
  {
    target: "./src/components/ui",
    from: ["./src/components/widgets", "./src/shared/api", "./src/shared/stores"],
    message: "Components in ui/ take props only: no widgets and no data access.",
  },
  {
    target: "./src/shared",
    from: "./src/components",
    message: "Modules in shared/ must not import components.",
  },
];

const ICON_INDEX_IMPORTS = ["lucide-react-native", "lucide-react-native/icons"].map((name) => ({
  name,
  allowTypeImports: true,
  message: "The index bundles every icon. Import lucide-react-native/icons/<name>.",
}));

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "build/",
    "ios/",
    "android/",
    "playwright-report/",
    "test-results/",
    "**/.expo/",
    "**/*.generated.*",
  ]),
  expoConfig,
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-restricted-imports": ["error", { paths: ICON_INDEX_IMPORTS }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // TypeScript already checks these, and the rules are slow because they parse every package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["**/*.test.{ts,tsx}"],
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    // These implement asynchronous interfaces, where `async` turns a synchronous throw into a rejection.
    files: ["src/device/**", "dev/fakes/**", "test/doubles/**"],
    rules: { "@typescript-eslint/require-await": "off" },
  },
  {
    // These run in Node, where Expo does not inline `process.env`. Playwright fixtures start with `{}`.
    files: ["dev/scripts/**", "test/e2e/**"],
    rules: {
      "expo/no-dynamic-env-var": "off",
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ["src/shared/domain/**"],
    rules: { "no-restricted-imports": ["error", "react", "react-native"] },
  },
  {
    files: ["**/*.test.{ts,tsx}"],
    // `expect(service.method)` passes a mock function without calling it.
    rules: { "@typescript-eslint/unbound-method": "off" },
  },
]);
