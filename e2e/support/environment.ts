import { execSync } from "node:child_process";

const DEV_DATABASE_URL = process.env.KUMQUAT_DATABASE_URL || "postgresql://localhost/kumquat_dev";

export const API_PORT = Number(process.env.E2E_PORT ?? 8400);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

/** Returns the address of the tests' own database, on the same server as the dev database. */
export function getTestDatabaseUrl(): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/kumquat_e2e_${API_PORT}`;
  return url.href;
}

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ||
    execSync("command -v chromium || command -v chromium-browser", { encoding: "utf8" }).trim()
  );
}
