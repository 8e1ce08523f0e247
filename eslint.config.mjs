import { readdirSync } from "node:fs";

import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import importX from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import reactNativeA11y from "eslint-plugin-react-native-a11y";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = [
  "**/*.test.{ts,tsx,mjs}",
  "**/test/**",
  "apps/e2e/cluster/**",
  "apps/e2e/release/**",
  "apps/e2e/tests/**",
  "apps/e2e/screenshots/**",
];

/** The directories of apps/mobile/src, highest first. A layer never imports a higher one. */
const LAYERS = [
  ["navigation"],
  ["features"],
  ["client", "ui", "platform"],
  ["api", "theme", "lib"],
];

/** The directories of apps/mobile/src/features. A feature imports only those listed after it. */
const FEATURE_ORDER = [
  // Screens that compose other features.
  ...["home", "sessionScreen"],
  // Views across sessions or item kinds.
  ...[
    "myTasks",
    "teamOverview",
    "search",
    "profile",
    "calendar",
    "trash",
    "invitations",
    "transfers",
  ],
  // One resource each.
  ...["auth", "tasks", "checklists", "files", "sessions", "sharing", "accounts", "notifications"],
  "chat",
  // Parts that other features share.
  ...["links", "items", "people"],
];

const toSourcePath = (directory) => `./apps/mobile/src/${directory}`;

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: `Imports run one way: ${LAYERS.map((names) => names.join(", ")).join(" → ")}.`,
}));

const FEATURE_ZONES = readdirSync(new URL(toSourcePath("features"), import.meta.url), {
  withFileTypes: true,
})
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => {
    const index = FEATURE_ORDER.indexOf(name);
    if (index < 0) throw new Error(`Add features/${name} to FEATURE_ORDER in eslint.config.mjs.`);
    return {
      target: toSourcePath(`features/${name}`),
      from: toSourcePath("features"),
      except: FEATURE_ORDER.slice(index).map((feature) => `./${feature}`),
      message: `features/${name} imports only the features after it in FEATURE_ORDER.`,
    };
  });

const LUCIDE_INDEX = {
  name: "lucide-react-native",
  message: "The index bundles every icon. Import lucide-react-native/icons/<name>.",
  allowTypeImports: true,
};
const DATE_FNS_INDEX = {
  name: "date-fns",
  message: "The index bundles every function. Import date-fns/<name>.",
  allowTypeImports: true,
};
const FLASH_LIST = {
  name: "@shopify/flash-list",
  message: "FlashList throws on a late layout event. Use ui/RecyclerList.",
  allowTypeImports: true,
};

const API_WRITE = {
  selector:
    "MemberExpression[property.name=/^(post|patch|put|delete)$/]" +
    ":matches([object.name='api'], [object.property.name='api'], [object.callee.name='createApi'])",
  message: "Each write is a function in client/mutations.",
};
const API_REFERENCE = {
  selector: "Identifier[name=/^(api|createApi)$/]",
  message: "A component reads through a hook in a .ts file and writes through client/mutations.",
};

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/test-results/",
    "**/playwright-report/",
    "apps/api/",
    "apps/mobile/{ios,android}/",
    "apps/mobile/src/api/generated/",
  ]),
  {
    name: "all code",
    extends: [js.configs.recommended, typescript.configs.recommended],
    linterOptions: { reportUnusedDisableDirectives: "error" },
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx", ".mjs"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/ignore": ["node_modules"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-duplicates": "error",
    },
  },
  {
    name: "Node scripts and configuration",
    files: ["**/*.{js,cjs,mjs}"],
    languageOptions: { globals: globals.node },
  },
  {
    name: "CommonJS",
    files: ["**/*.{js,cjs}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    name: "type-checked source",
    files: [
      "apps/mobile/index.ts",
      "apps/mobile/{src,dev}/**/*.{ts,tsx}",
      "apps/e2e/**/*.ts",
      "benchmarks/**/*.ts",
      "scripts/**/*.mjs",
    ],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/no-floating-promises": "error",
      // react-hook-form's handleSubmit and query refetch functions are passed as event props.
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    name: "app",
    files: ["apps/mobile/**/*.{ts,tsx}"],
    plugins: {
      "react-hooks": reactHooks,
      "react-native": reactNative,
      "react-native-a11y": reactNativeA11y,
    },
    rules: {
      ...reactNativeA11y.configs.all.rules,
      // A hint is for the few controls whose label does not tell the result.
      "react-native-a11y/has-accessibility-hint": "off",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-native/no-color-literals": "error",
      "react-native/no-inline-styles": "error",
      "react-native/no-raw-text": ["error", { skip: ["Animated.Text"] }],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { paths: [LUCIDE_INDEX, DATE_FNS_INDEX, FLASH_LIST] },
      ],
    },
  },
  {
    name: "app layers",
    files: ["apps/mobile/index.ts", "apps/mobile/src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import-x/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [
            ...LAYER_ZONES,
            ...FEATURE_ZONES,
            {
              target: "./apps/mobile",
              from: ["./apps/mobile/dev", "./apps/mobile/test", toSourcePath("test")],
              message: "Release code must not import dev or test code.",
            },
          ],
        },
      ],
    },
  },
  {
    name: "writes only in client",
    files: ["apps/mobile/src/**/*.ts"],
    ignores: ["apps/mobile/src/client/**", ...TEST_FILES],
    rules: { "no-restricted-syntax": ["error", API_WRITE] },
  },
  {
    name: "no API in components",
    files: ["apps/mobile/src/**/*.tsx"],
    ignores: TEST_FILES,
    rules: { "no-restricted-syntax": ["error", API_REFERENCE] },
  },
  {
    name: "data layer",
    files: ["apps/mobile/src/{api,client}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "react-native|^expo|^@react-navigation/|^\\.\\./(\\.\\./)*(ui|platform)(/|$)",
              message: "src/api and src/client also run in Node, so they cannot load React Native.",
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
  {
    name: "tests",
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // jest.mock factories are hoisted above imports, so they load modules with require().
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
