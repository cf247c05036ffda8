import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import type { Bundle } from "./export-bundles";

export const LICENSES_PATH = "assets/licenses.json";

type Manifest = {
  name: string;
  license: string;
  homepage?: string;
  dependencies?: Record<string, string>;
};

/** Returns the content of `LICENSES_PATH`: every bundled package, and every direct dependency. */
export function renderLicenses(bundles: Bundle[]): string {
  const bundledDirectories = bundles
    .flatMap((bundle) => bundle.sources)
    .flatMap(
      (source) => /^\/((?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+)\//.exec(source)?.[1] ?? [],
    );
  const dependencyDirectories = Object.keys(readManifest(".").dependencies ?? {}).map(
    (name) => `node_modules/${name}`,
  );
  const directories = [...new Set([...bundledDirectories, ...dependencyDirectories])].sort();

  const licensesByName = new Map(
    directories.map(readLicense).map((license) => [license.name, license]),
  );
  const licenses = [...licensesByName.keys()].sort().map((name) => licensesByName.get(name));
  return `${JSON.stringify(licenses, null, 2)}\n`;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, "package.json"), "utf8")) as Manifest;
}

function readLicense(directory: string): { name: string; license: string; text: string } {
  const { name, license, homepage = "" } = readManifest(directory);
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter((file) => file.isFile() && /^(licen[cs]e|notice|third.party)/i.test(file.name))
    .map((file) => readFileSync(join(directory, file.name), "utf8").trim());
  return { name, license, text: texts.join("\n\n") || `${license}\n${homepage}`.trim() };
}
