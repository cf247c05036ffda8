import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = "dist";

type Metadata = {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
};

export type Bundle = {
  platform: string;
  path: string;
  /** The bundled modules, as paths from the repository root with a leading slash. */
  sources: string[];
  assets: { path: string; extension: string }[];
};

/** Exports the iOS and Android release bundles from the production entry point. */
export function exportBundles(): Bundle[] {
  execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
    env: { ...process.env, APP_VARIANT: "release", EXPO_PUBLIC_API_URL: "https://api.example.com" },
    stdio: ["ignore", "ignore", "inherit"],
  });

  return Object.entries(readOutputJson<Metadata>("metadata.json").fileMetadata).map(
    ([platform, { bundle, assets }]) => ({
      platform,
      path: join(OUTPUT_DIRECTORY, bundle),
      sources: readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources,
      assets: assets.map(({ path, ext }) => ({
        path: join(OUTPUT_DIRECTORY, path),
        extension: ext,
      })),
    }),
  );
}

function readOutputJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), "utf8")) as Value;
}
