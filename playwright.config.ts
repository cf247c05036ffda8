import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
  getTestDatabaseUrl,
} from "./e2e/support/environment";

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

/** `npm test` runs one of these, and `npm run screenshots` runs all. */
const screenProjects = ["en", "vi", "zh"].flatMap((uiLang) =>
  (["light", "dark"] as const).flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${uiLang}-${colorScheme}-${viewport.width}`,
      testDir: "e2e/screens",
      use: { uiLang, colorScheme, viewport },
    })),
  ),
);

export default defineConfig({
  projects: [{ name: "flows", testDir: "e2e", testIgnore: "screens/**" }, ...screenProjects],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "Asia/Ho_Chi_Minh",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: "bash e2e/support/start-server.sh",
      url: `${API_URL}/health`,
      env: {
        KUMQUAT_PORT: String(API_PORT),
        KUMQUAT_HOST: "127.0.0.1",
        KUMQUAT_DATABASE_URL: getTestDatabaseUrl(),
      },
      gracefulShutdown: { signal: "SIGTERM", timeout: 20_000 },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      command: `npm run export --workspace dev && serve --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT} dev/dist`,
      url: APP_URL,
      env: { EXPO_PUBLIC_API_URL: API_URL, NO_UPDATE_CHECK: "1" },
      reuseExistingServer: !process.env.CI,
      timeout: 400_000,
    },
  ],
});
