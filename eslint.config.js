const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const HERMES_MESSAGE = "Hermes does not implement this.";

/** Each layer of src/ may import only the layers after it. */
const LAYERS = [
  ["src/app"],
  ["src/lib/components"],
  ["src/lib/hooks"],
  ["src/lib/contexts"],
  ["src/lib/data"],
  ["src/lib/practice", "src/lib/scheduling", "src/lib/text-processing"],
  ["src/lib/api"],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "android", "ios", "src/lib/api/generated"]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc" },
          "newlines-between": "always",
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
        },
      ],
      // tsc reports these, and much faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["index.tsx", "src/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [{ target: ".", from: ["dev", "test", "e2e", "benchmarks"] }, ...layerZones] },
      ],
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Alert", "Text", "TextInput"],
          message: "Use the themed component from src/lib/components.",
        },
      ],
      "no-restricted-properties": [
        "error",
        ...["Segmenter", "RelativeTimeFormat", "ListFormat", "DisplayNames"].map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
        { object: "crypto", property: "randomUUID", message: HERMES_MESSAGE },
        { property: "toSorted", message: HERMES_MESSAGE },
        { property: "groupBy", message: HERMES_MESSAGE },
      ],
    },
  },
]);
