/** Fails if src/lib/api/generated differs from what server/openapi.json generates. */
import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const GENERATED_DIRECTORY = "src/lib/api/generated";

const outputDirectory = mkdtempSync(join(tmpdir(), "kumquat-api-"));
try {
  execFileSync("npx", ["openapi-ts", "--silent", "--output", outputDirectory], {
    stdio: "inherit",
  });
  const diff = spawnSync(
    "git",
    ["diff", "--no-index", "--stat", GENERATED_DIRECTORY, outputDirectory],
    {
      stdio: "inherit",
    },
  );
  if (diff.status !== 0) {
    console.error(`${GENERATED_DIRECTORY} is stale. Run "npm run generate:api".`);
    process.exitCode = 1;
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
