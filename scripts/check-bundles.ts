/** Exports the iOS and Android Hermes bundles from the production entry point, and checks their contents. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = "dist";
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|benchmarks)\/|\.test\.tsx?$|\/react-native-web\//;

type PlatformFiles = { bundle: string; assets: { path: string; ext: string }[] };

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), "utf8")) as Value;
}

function formatSize(paths: string[]): string {
  const byteCount = paths.reduce(
    (total, path) => total + statSync(join(OUTPUT_DIRECTORY, path)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  env: { ...process.env, APP_VARIANT: "release", EXPO_PUBLIC_API_URL: "https://api.example.com" },
  stdio: ["ignore", "ignore", "inherit"],
});

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformFiles> }>("metadata.json");

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert(bundle.endsWith(".hbc"), `${bundle} is not Hermes bytecode.`);
  assert(sources.includes("/index.tsx"), `${bundle} was not built from index.tsx.`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );

  const assetPaths = assets.map((asset) => asset.path);
  console.log(`${platform}: bytecode ${formatSize([bundle])}, assets ${formatSize(assetPaths)}`);
}
