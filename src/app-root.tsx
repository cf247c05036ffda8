import { ExpoRoot } from "expo-router";

import { AppProviders } from "@/src/lib/components/app/app-providers";
import type { Services } from "@/src/lib/contexts/services-context";

const routes = require.context("./app");

/** The component that every entry point registers. */
export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
