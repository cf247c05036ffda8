/** Checks what the release bundles contain, and prints their sizes. */
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

import { LICENSES_PATH, renderLicenses } from "./collect-licenses";
import { exportBundles } from "./export-bundles";

const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|benchmarks)\/|\.test\.tsx?$|\/react-native-web\//;

function formatSize(paths: string[]): string {
  const byteCount = paths.reduce((total, path) => total + statSync(path).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

const bundles = exportBundles();
assert.deepEqual(bundles.map(({ platform }) => platform).sort(), ["android", "ios"]);

for (const { platform, path, sources, assets } of bundles) {
  assert(path.endsWith(".hbc"), `${path} is not Hermes bytecode.`);
  assert(sources.includes("/index.tsx"), `${path} was not built from index.tsx.`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  // The fonts in use are embedded by the expo-font plugin, so any font among the assets is unused.
  assert.deepEqual(
    assets.filter(({ extension }) => extension === "ttf" || extension === "otf"),
    [],
  );

  const assetPaths = assets.map((asset) => asset.path);
  console.log(`${platform}: bytecode ${formatSize([path])}, assets ${formatSize(assetPaths)}`);
}

assert(
  readFileSync(LICENSES_PATH, "utf8") === renderLicenses(bundles),
  `${LICENSES_PATH} is stale. Run "npm run generate:licenses".`,
);
