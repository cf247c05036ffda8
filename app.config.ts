import type { ConfigContext, ExpoConfig } from "expo/config";

/** Completes app.json from the environment: `EXPO_PUBLIC_API_URL` and `APP_VARIANT`. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const isDevelopment = process.env.APP_VARIANT === "development";
  const variant = isDevelopment ? createDevelopmentVariant(config) : config;
  return { ...variant, extra: { ...config.extra, apiUrl: readApiUrl(isDevelopment) } };
}

function readApiUrl(isDevelopment: boolean): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");
  if (isDevelopment) {
    return apiUrl ?? "http://localhost:8000";
  }
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(
      `A release build requires an https:// EXPO_PUBLIC_API_URL, but it is ${apiUrl ?? "not set"}. ` +
        "For a development build, set APP_VARIANT=development.",
    );
  }
  return apiUrl;
}

/** Has its own identifiers, so that it installs beside the release. */
function createDevelopmentVariant(config: Partial<ExpoConfig>): Partial<ExpoConfig> {
  return {
    ...config,
    name: `${config.name} Dev`,
    scheme: `${config.scheme}-dev`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android?.package}.dev` },
  };
}
