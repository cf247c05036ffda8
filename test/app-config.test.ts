import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

const PERMISSION_TEXT_KEYS = ["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"];

/** Returns the config after every plugin has run. */
function resolveConfig(environment) {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, EXPO_NO_DOTENV: "1", APP_VARIANT: "release", ...environment },
    stdio: "pipe",
  });
  return JSON.parse(output);
}

describe("the release config", () => {
  let config;
  let nativeFiles;

  beforeAll(() => {
    config = resolveConfig({ EXPO_PUBLIC_API_URL: "https://api.example.com/" });
    nativeFiles = config._internal.modResults;
  });

  it("passes the API address to the app without a trailing slash", () => {
    expect(config.extra.apiUrl).toBe("https://api.example.com");
  });

  it("requests only the Android permissions in use", () => {
    const permissions = nativeFiles.android.manifest.manifest["uses-permission"]
      .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
      .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));

    expect(permissions.sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  it("asks iOS for the camera and photos only", () => {
    const keys = Object.keys(nativeFiles.ios.infoPlist).filter((key) =>
      key.endsWith("UsageDescription"),
    );

    expect(keys.sort()).toEqual(PERMISSION_TEXT_KEYS);
  });

  it.each(["en", "vi", "zh-Hans"])("has the permission texts in %s", (locale) => {
    const texts = JSON.parse(readFileSync(config.locales[locale], "utf8")).ios;

    expect(Object.keys(texts)).toEqual(PERMISSION_TEXT_KEYS);
  });

  it("needs no iOS entitlement or background mode", () => {
    expect(nativeFiles.ios.entitlements).toEqual({});
    expect(nativeFiles.ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it("raises AsyncStorage's capacity on Android", () => {
    expect(nativeFiles.android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "512",
    });
  });

  it.each(["", "http://api.example.com"])("refuses the API address %j", (apiUrl) => {
    expect(() => resolveConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow("requires an https://");
  });
});

it("gives the development variant identifiers of its own", () => {
  expect(resolveConfig({ APP_VARIANT: "development" })).toMatchObject({
    ios: { bundleIdentifier: "app.kumquat.dictionary.dev" },
    android: { package: "app.kumquat.dictionary.dev" },
  });
});
